import type {
  InstitutionUnderReview,
  ReviewQueueQuery,
} from '@art-jobs/contract/institutions/schemas';
import type { Page } from '@art-jobs/contract/paging';
import { and, asc, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { found } from '../../platform/http/ApiError';
import { pastCursor, toPage } from '../../platform/http/cursor';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { users } from '../accounts/tables';
import { describeInstitution } from './read';
import { institutionMatches } from './search';
import { institutions, members, shownSubmissions, submissions } from './tables';

const codeHolder = sql<InstitutionUnderReview['codeHolder']>`(
  select json_build_object('name', holder.name, 'suspended', holder.suspended_at is not null)
  from held_credit_codes held join institutions holder on holder.id = held.institution_id
  where held.credit_code = submissions.credit_code and holder.id <> submissions.institution_id
    and (holder.suspended_at is not null
      or (holder.dissolved_at is null and holder.credit_code = held.credit_code))
  order by holder.suspended_at limit 1)`;

async function readForReview(
  platform: Platform,
  admin: Viewer,
  condition: SQL | undefined,
  limit: number,
  direction = asc,
): Promise<InstitutionUnderReview[]> {
  const rows = await platform.db
    .select({
      institution: institutions,
      submission: submissions,
      owner: { userId: members.userId, displayName: users.displayName, title: members.title },
      codeHolder,
    })
    .from(submissions)
    .innerJoin(institutions, eq(institutions.id, submissions.institutionId))
    .innerJoin(members, and(eq(members.institutionId, institutions.id), eq(members.isOwner, true)))
    .innerJoin(users, eq(users.id, members.userId))
    .where(condition)
    .orderBy(direction(submissions.submittedAt), direction(submissions.institutionId))
    .limit(limit);
  return rows.map((row) => ({
    ...describeInstitution(platform, admin, row),
    owner: row.owner,
    codeHolder: row.codeHolder,
  }));
}

async function rememberShown(
  { db }: Platform,
  admin: Viewer,
  shown: InstitutionUnderReview[],
): Promise<void> {
  const rows = shown
    .filter(({ submission }) => submission.state === 'pending')
    .map(({ id, submission }) => ({
      adminId: admin.userId,
      institutionId: id,
      version: submission.version,
    }));
  if (rows.length === 0) return;
  await db
    .insert(shownSubmissions)
    .values(rows)
    .onConflictDoUpdate({
      target: [shownSubmissions.adminId, shownSubmissions.institutionId],
      set: { version: sql`excluded.version` },
    });
}

export async function listForReview(
  platform: Platform,
  admin: Viewer,
  { state, q, cursor, limit }: ReviewQueueQuery,
): Promise<Page<InstitutionUnderReview>> {
  const isQueue = state === 'pending';
  const inState = {
    pending: eq(submissions.state, 'pending'),
    rejected: eq(submissions.state, 'rejected'),
    approved: eq(institutions.verifyState, 'approved'),
    suspended: isNotNull(institutions.suspendedAt),
  }[state];
  const past = pastCursor(
    cursor,
    [submissions.submittedAt, submissions.institutionId],
    isQueue ? 'oldestFirst' : 'newestFirst',
  );
  const condition = and(inState, institutionMatches(q), past);
  const rows = await readForReview(platform, admin, condition, limit + 1, isQueue ? asc : desc);
  const page = toPage(rows, limit, ({ id, submission }) => [submission.submittedAt, id]);
  await rememberShown(platform, admin, page.items);
  return page;
}

export async function showForReview(
  platform: Platform,
  admin: Viewer,
  id: string,
): Promise<InstitutionUnderReview> {
  const rows = await readForReview(platform, admin, eq(institutions.id, id), 1);
  await rememberShown(platform, admin, rows);
  return found(rows[0]);
}
