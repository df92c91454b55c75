import { activityLevel } from '@art-jobs/contract/jobs/activity';
import { matchScore } from '@art-jobs/contract/jobs/match';
import type { JobCard } from '@art-jobs/contract/jobs/schemas';
import type { Discipline } from '@art-jobs/contract/vocabulary';
import type { Viewer } from '../../platform/http/viewer';
import { isoTime } from '../../platform/isoTime';
import type { Platform } from '../../platform/platform';
import { cardsByIdQuery, type CardRow } from './cardsQuery';

/** What is left of a withheld job in a list that someone keeps, such as her applications. */
const withheld = {
  state: 'closed',
  description: '',
  requirements: '',
  address: '',
  payNote: '',
  recruiter: null,
} as const;

export interface CardReading {
  card: JobCard;
  /** From this viewer; the institution's members and admins still read it in full. */
  isWithheld: boolean;
}

export function toCard(row: CardRow, viewer: Viewer | null, now: Date, scoredAt = now): JobCard {
  const card: JobCard = {
    id: row.id,
    institutionId: row.institution_id,
    postedBy: row.posted_by,
    title: row.title,
    discipline: row.discipline,
    type: row.type,
    city: row.city,
    salaryMin: row.salary_min,
    salaryMax: row.salary_max,
    description: row.description,
    requirements: row.requirements,
    headcount: row.headcount,
    address: row.address,
    payNote: row.pay_note,
    state: row.state,
    createdAt: isoTime(row.created_ms),
    updatedAt: isoTime(row.updated_ms),
    publishedAt: row.publishedMs === null ? null : isoTime(row.publishedMs),
    institution: {
      id: row.institution_id,
      name: row.institution_name,
      city: row.institution_city,
      disciplines: row.institution_disciplines.split(' ') as Discipline[],
      verifyState: row.verify_state,
    },
    verified: row.verified,
    recruiter:
      viewer && row.recruiter_name !== null
        ? {
            displayName: row.recruiter_name,
            title: row.recruiter_title,
            lastActive: activityLevel(new Date(row.last_active_ms), now),
            replyRate: row.reply_rate,
            replyMinutes: row.reply_minutes,
          }
        : null,
    match: null,
    application: row.application,
    saved: row.saved,
    blocked: row.blocked,
    own: row.institution_id === viewer?.membership?.institutionId,
  };
  if (viewer?.seeker) card.match = matchScore(viewer.seeker, card, scoredAt);
  return card;
}

export async function readCardsWithStanding(
  { pool, clock }: Platform,
  viewer: Viewer | null,
  ids: string[],
): Promise<CardReading[]> {
  if (ids.length === 0) return [];
  const values = [ids, viewer?.userId, viewer?.membership?.institutionId];
  const { rows } = await pool.query<CardRow>({ ...cardsByIdQuery, values });
  const now = clock.now();
  return rows.map((row) => {
    const card = toCard(row, viewer, now);
    const isWithheld = row.moderated && !card.own && viewer?.role !== 'admin';
    return { card: isWithheld ? { ...card, ...withheld } : card, isWithheld };
  });
}

/** In the order of `ids`, without the drafts of other institutions. */
export async function readJobCards(
  platform: Platform,
  viewer: Viewer | null,
  ids: string[],
): Promise<JobCard[]> {
  return (await readCardsWithStanding(platform, viewer, ids)).map(({ card }) => card);
}
