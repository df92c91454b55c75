import { and, eq, or, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { found } from '../../platform/http/ApiError';
import type { Viewer } from '../../platform/http/viewer';
import { isVerifiedInstitution } from '../institutions/standing';
import { institutions } from '../institutions/tables';
import type { Onlooker } from '../visibility/visibility';
import { consultantRequests as requests } from './tables';

/** The consultant as a member of the request's institution. The caller checks her right to be. */
export async function onlookerInside(
  db: Queryable,
  { userId, role }: Viewer,
  requestId: string,
  condition?: SQL,
): Promise<Onlooker> {
  const [membership] = await db
    .select({ institutionId: institutions.id, isVerified: isVerifiedInstitution })
    .from(requests)
    .innerJoin(institutions, eq(institutions.id, requests.institutionId))
    .where(and(eq(requests.id, requestId), condition));
  return { userId, role, membership: found(membership) };
}

/**
 * Inside a request that is open or hers to finish, a consultant looks as a member of its
 * institution would. Anyone else, and a consultant outside a request, looks as herself.
 */
export async function onlookerFor(
  db: Queryable,
  viewer: Viewer,
  requestId?: string,
): Promise<Onlooker> {
  if (requestId === undefined || viewer.role !== 'consultant') return viewer;
  const isHers = and(eq(requests.state, 'inProgress'), eq(requests.consultantId, viewer.userId));
  return onlookerInside(db, viewer, requestId, or(eq(requests.state, 'open'), isHers));
}
