import { randomUUID } from 'node:crypto';
import type { Session } from '@art-jobs/contract/accounts/schemas';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, lt, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/feature';
import { ApiError, found } from '../../platform/http/ApiError';
import type { Platform } from '../../platform/platform';
import { hashToken, randomToken, sign } from '../../platform/tokens';
import { issueAccessToken } from './accessTokens';
import { viewerOfSession } from './authenticate';
import { readProfile } from './profile';
import { sessions } from './tables';
import type { User } from './users';

const IDLE_DAYS = 60;

function holding(refreshToken: string): SQL | undefined {
  const tokenHash = hashToken(refreshToken);
  return or(eq(sessions.tokenHash, tokenHash), eq(sessions.previousTokenHash, tokenHash));
}

async function describeSession(
  platform: Platform,
  sessionId: string | undefined,
  refreshToken: string,
): Promise<Session> {
  const viewer = found(
    sessionId ? await viewerOfSession(platform, sessionId) : null,
    'unauthenticated',
  );
  return {
    accessToken: issueAccessToken(platform, viewer.userId, viewer.sessionId),
    refreshToken,
    profile: await readProfile(platform, viewer),
  };
}

export async function openSession(
  { db, clock }: Platform,
  userId: string,
): Promise<{ sessionId: string; refreshToken: string }> {
  const [sessionId, refreshToken] = [randomUUID(), randomToken()];
  const expiresAt = addDays(clock.now(), IDLE_DAYS).toISOString();
  await db
    .insert(sessions)
    .values({ id: sessionId, userId, tokenHash: hashToken(refreshToken), expiresAt });
  return { sessionId, refreshToken };
}

export async function startSession(
  platform: Platform,
  user: Pick<User, 'id' | 'suspendedAt'>,
): Promise<Session> {
  if (user.suspendedAt) throw new ApiError('account_suspended');
  const { sessionId, refreshToken } = await openSession(platform, user.id);
  return describeSession(platform, sessionId, refreshToken);
}

/** The successor is derived from the token, so a retry after a lost reply gets the same one. */
export async function refreshSession(platform: Platform, refreshToken: string): Promise<Session> {
  const now = platform.clock.now();
  const successor = sign(platform.secret, 'refresh', refreshToken);
  const [session] = await platform.db
    .update(sessions)
    .set({
      tokenHash: hashToken(successor),
      previousTokenHash: hashToken(refreshToken),
      expiresAt: addDays(now, IDLE_DAYS).toISOString(),
    })
    .where(and(holding(refreshToken), gt(sessions.expiresAt, now.toISOString())))
    .returning({ id: sessions.id });
  return describeSession(platform, session?.id, successor);
}

/** A command run beside the server has no sockets of its own to close. */
export type SessionContext = Platform & Partial<Pick<Context, 'realtime'>>;

async function endSessionsWhere(
  { db, realtime }: SessionContext,
  condition: SQL | undefined,
): Promise<void> {
  const ended = await db.delete(sessions).where(condition).returning({ id: sessions.id });
  realtime?.endSessions(ended.map(({ id }) => id));
}

export function signOut(context: Context, refreshToken: string): Promise<void> {
  return endSessionsWhere(context, holding(refreshToken));
}

/** Ends a user's HTTP access and sockets at once. Call it outside any transaction. */
export function endUserSessions(
  context: SessionContext,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  return endSessionsWhere(
    context,
    and(eq(sessions.userId, userId), keptSessionId ? ne(sessions.id, keptSessionId) : undefined),
  );
}

export function endExpiredSessions(context: Context): Promise<void> {
  return endSessionsWhere(context, lt(sessions.expiresAt, context.clock.now().toISOString()));
}

/** Closes this process's sockets whose session ended while word of it could not arrive. */
export async function closeOrphanedSockets({ db, realtime }: Context): Promise<void> {
  const connected = [...realtime.io.sockets.sockets.values()].map(
    (socket) => socket.data.sessionId,
  );
  if (connected.length === 0) return;
  const { rows } = await db.execute<{ id: string }>(sql`
    select connected.id from unnest(${sql.param(connected)}::uuid[]) as connected(id)
    where not exists (select from ${sessions} where ${sessions.id} = connected.id)`);
  realtime.endSessions(rows.map(({ id }) => id));
}
