import {
  sharedPortfolio,
  type CandidateProfile,
  type OwnPortfolio,
  type Portfolio,
  type SharedPortfolio,
} from '@art-jobs/contract/seekers/portfolio';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { found } from '../../platform/http/ApiError';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { users } from '../accounts/tables';
import { colleaguesTalkingTo } from '../chat/colleagues';
import { seekerVisibleTo } from '../visibility/visibility';
import { cardColumns, linksFor, readerFor, withAvatarUrl, type LinkTo } from './cards';
import { readExperiences } from './experiences';
import { opensByLink, sharedLinks } from './shareLinks';
import { seekers } from './tables';
import { readWorks } from './works';

async function readPortfolio(
  db: Queryable,
  whose: SQL | undefined,
  linkTo: LinkTo,
): Promise<Portfolio> {
  const [row] = await db
    .select({ ...cardColumns, bio: seekers.bio })
    .from(seekers)
    .innerJoin(users, eq(users.id, seekers.userId))
    .where(whose);
  const seeker = withAvatarUrl(found(row, 'profile_unavailable'), linkTo);
  const [experiences, works] = await Promise.all([
    readExperiences(db, seeker.userId),
    readWorks(db, seeker.userId, linkTo),
  ]);
  return { ...seeker, experiences, works };
}

export async function readOwnPortfolio(platform: Platform, viewer: Viewer): Promise<OwnPortfolio> {
  const isHers = eq(seekers.userId, viewer.userId);
  const [portfolio, [link]] = await Promise.all([
    readPortfolio(platform.db, isHers, linksFor(platform, viewer)),
    platform.db.select({ shareToken: seekers.shareToken }).from(seekers).where(isHers),
  ]);
  return { ...portfolio, ...found(link) };
}

export async function readCandidateProfile(
  platform: Platform,
  viewer: Viewer,
  seekerId: string,
  requestId?: string,
): Promise<CandidateProfile> {
  const reader = await readerFor(platform, viewer, requestId);
  const whose = and(eq(seekers.userId, seekerId), seekerVisibleTo(reader));
  const portfolio = await readPortfolio(platform.db, whose, linksFor(platform, reader));
  const { membership } = viewer;
  const talking = membership
    ? await colleaguesTalkingTo(platform.db, { ...viewer, membership }, seekerId)
    : [];
  return {
    ...portfolio,
    colleagues: talking.map(({ userId, displayName }) => ({ userId, displayName })),
  };
}

export async function readSharedPortfolio(
  platform: Platform,
  viewer: Viewer | null,
  token: string,
): Promise<SharedPortfolio> {
  const linkTo = sharedLinks(platform, token, viewer);
  // Parsing drops the fields that are for employers only.
  return sharedPortfolio.parse(
    await readPortfolio(platform.db, opensByLink(token, viewer), linkTo),
  );
}
