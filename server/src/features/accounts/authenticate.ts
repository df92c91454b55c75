import { subHours } from 'date-fns/subHours';
import { eq } from 'drizzle-orm';
import { ApiError } from '../../platform/http/ApiError';
import type { Authenticate } from '../../platform/http/apiRouter';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { sessionIdOf } from './accessTokens';
import { users } from './tables';

// Every request runs this, so it is one prepared statement.
const viewerQuery = {
  name: 'viewer',
  text: `
    select u.id as "userId", s.id as "sessionId", u.role, u.last_active_at < $3 as "isIdle",
      (select json_build_object('discipline', k.discipline, 'city', k.city,
          'salaryMin', k.salary_min, 'salaryMax', k.salary_max)
        from seekers k where k.user_id = u.id) as seeker,
      (select json_build_object('institutionId', i.id, 'isOwner', m.is_owner,
          'isVerified', i.verify_state = 'approved' and i.suspended_at is null,
          'isSuspended', i.suspended_at is not null)
        from members m join institutions i on i.id = m.institution_id where m.user_id = u.id) as membership
    from sessions s join users u on u.id = s.user_id
    where s.id = $1 and s.expires_at > $2 and u.suspended_at is null and u.deleted_at is null`,
};

/** Null once the session has ended or its user is suspended or deleted. */
export async function viewerOfSession(
  { pool, db, clock }: Platform,
  sessionId: string,
): Promise<Viewer | null> {
  const now = clock.now();
  const values = [sessionId, now.toISOString(), subHours(now, 1).toISOString()];
  const [row] = (await pool.query<Viewer & { isIdle: boolean }>({ ...viewerQuery, values })).rows;
  if (!row) return null;
  const { isIdle, ...viewer } = row;
  if (isIdle)
    await db
      .update(users)
      .set({ lastActiveAt: now.toISOString() })
      .where(eq(users.id, viewer.userId));
  return viewer;
}

export function createAuthenticator(platform: Platform): Authenticate {
  return async (accessToken) => {
    const sessionId = sessionIdOf(platform, accessToken);
    const viewer = sessionId && (await viewerOfSession(platform, sessionId));
    if (!viewer) throw new ApiError('unauthenticated');
    return viewer;
  };
}
