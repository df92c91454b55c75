import type { Parsed } from '@art-jobs/contract/api';
import type {
  ConsultantRequest,
  ConsultantRequestDetail,
} from '@art-jobs/contract/consultants/schemas';
import { isLiveRequest } from '@art-jobs/contract/consultants/states';
import type { Page, PageQuery } from '@art-jobs/contract/paging';
import { and, asc, desc, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import type { Context } from '../../platform/feature';
import { found } from '../../platform/http/ApiError';
import { pastCursor, toPage } from '../../platform/http/cursor';
import type { MemberViewer, Viewer } from '../../platform/http/viewer';
import { users } from '../accounts/tables';
import { isVerifiedInstitution } from '../institutions/standing';
import { institutions } from '../institutions/tables';
import { jobs } from '../jobs/tables';
import { readSeekerCards } from '../seekers/cards';
import { seekerVisibleTo, type Onlooker } from '../visibility/visibility';
import { onlookerInside } from './onlooker';
import { consultantRequests as requests } from './tables';

/** Which seekers a list may count depends on each row's institution, so a consultant's holds none. */
function shortlistSeenBy(onlooker: Onlooker): SQL<string[]> {
  return sql`array(
    select entry.seeker_id from shortlist_entries entry join seekers on seekers.user_id = entry.seeker_id
    where entry.request_id = ${requests.id} and ${seekerVisibleTo(onlooker)} order by entry.position)`;
}

function selectRequests(
  db: Queryable,
  onlooker: Onlooker,
  condition: SQL | undefined,
  limit: number,
  direction = desc,
): Promise<ConsultantRequest[]> {
  const { title, discipline, city, salaryMin, salaryMax, requirements } = jobs;
  return db
    .select({
      id: requests.id,
      jobId: requests.jobId,
      requestedBy: requests.requestedBy,
      note: requests.note,
      state: requests.state,
      consultantId: requests.consultantId,
      consultantName: users.displayName,
      shortlist: shortlistSeenBy(onlooker),
      institutionName: institutions.name,
      job: { title, discipline, city, salaryMin, salaryMax, requirements },
      createdAt: requests.createdAt,
    })
    .from(requests)
    .innerJoin(jobs, eq(jobs.id, requests.jobId))
    .innerJoin(institutions, eq(institutions.id, requests.institutionId))
    .leftJoin(users, and(eq(users.id, requests.consultantId), isNull(users.deletedAt)))
    .where(condition)
    .orderBy(direction(requests.createdAt), direction(requests.id))
    .limit(limit);
}

const positionOf = ({ createdAt, id }: ConsultantRequest): string[] => [createdAt, id];

export async function listOwnRequests(
  { db }: Context,
  viewer: MemberViewer,
  { cursor, limit }: PageQuery,
): Promise<Page<ConsultantRequest>> {
  const condition = and(
    eq(requests.institutionId, viewer.membership.institutionId),
    pastCursor(cursor, [requests.createdAt, requests.id]),
  );
  return toPage(await selectRequests(db, viewer, condition, limit + 1), limit, positionOf);
}

export async function listRequestQueue(
  { db }: Context,
  consultant: Viewer,
  { state, cursor, limit }: Parsed<'GET /consultant-requests/queue', 'query'>,
): Promise<Page<ConsultantRequest>> {
  const isLive = isLiveRequest(state);
  const condition = and(
    eq(requests.state, state),
    state === 'open' ? isVerifiedInstitution : eq(requests.consultantId, consultant.userId),
    pastCursor(cursor, [requests.createdAt, requests.id], isLive ? 'oldestFirst' : 'newestFirst'),
  );
  const rows = await selectRequests(db, consultant, condition, limit + 1, isLive ? asc : desc);
  return toPage(rows, limit, positionOf);
}

function isReadableBy({ userId, role, membership }: Viewer): SQL | undefined {
  if (role === 'consultant')
    return or(eq(requests.state, 'open'), eq(requests.consultantId, userId));
  return membership ? eq(requests.institutionId, membership.institutionId) : sql`false`;
}

export async function readRequest(
  context: Context,
  viewer: Viewer,
  id: string,
): Promise<ConsultantRequestDetail> {
  const { db } = context;
  const isConsultant = viewer.role === 'consultant';
  const onlooker = isConsultant ? await onlookerInside(db, viewer, id) : viewer;
  const [row] = await selectRequests(
    db,
    onlooker,
    and(eq(requests.id, id), isReadableBy(viewer)),
    1,
  );
  const request = found(row);
  if (isConsultant && !isLiveRequest(request.state)) return { ...request, seekers: [] };
  const reader = isConsultant
    ? { ...onlooker, sessionId: viewer.sessionId, requestId: id }
    : viewer;
  const cards = await readSeekerCards(context, reader, request.shortlist);
  return { ...request, seekers: request.shortlist.flatMap((userId) => cards.get(userId) ?? []) };
}
