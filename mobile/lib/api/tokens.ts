import type { Session } from '@art-jobs/contract/accounts/schemas';
import { commonErrors } from '@art-jobs/contract/errors';
import { expireSession, followStoredSession, saveSession } from '@/lib/session/lifecycle';
import { useSession } from '@/stores/session';
import { ApiError, isApiError } from './ApiError';
import { send } from './http';

const EXPIRY_MARGIN_MS = 60_000;

let renewal: Promise<void> | undefined;

function requireSession(): Session {
  const { session } = useSession.getState();
  if (session) return session;
  throw new ApiError(401, {
    code: 'unauthenticated',
    message: commonErrors.unauthenticated.message,
  });
}

async function renew(staleToken: string): Promise<void> {
  // Another browser tab may have rotated the tokens already.
  await followStoredSession();
  const { accessToken, refreshToken } = requireSession();
  if (accessToken !== staleToken) return;

  const isUnchanged = (): boolean => useSession.getState().session?.refreshToken === refreshToken;
  try {
    const next = await send<Session>({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    if (isUnchanged()) await saveSession(next);
  } catch (error) {
    // Only the server's refusal ends a session; a lost connection or an outage does not.
    const isRefused = isApiError(error) && [400, 401, 403].includes(error.status);
    if (!isRefused) throw error;
    if (isUnchanged()) await expireSession();
  }
}

/** A replacement for a token that the server refused. Simultaneous callers share one refresh. */
export async function renewAccessToken(staleToken: string): Promise<string> {
  if (requireSession().accessToken === staleToken) {
    renewal ??= renew(staleToken).finally(() => (renewal = undefined));
    await renewal;
  }
  return requireSession().accessToken;
}

function expiryOf(token: string): number {
  const payload = (token.split('.')[1] ?? '').replaceAll('-', '+').replaceAll('_', '/');
  // A token leaves out the padding that Hermes' atob has insisted on (facebook/hermes#1379).
  const claims = JSON.parse(atob(payload.padEnd(Math.ceil(payload.length / 4) * 4, '='))) as {
    exp: number;
  };
  return claims.exp * 1000;
}

/** A token with at least a minute to live, for a socket or an upload. */
export async function freshAccessToken(): Promise<string> {
  const { accessToken } = requireSession();
  const isFresh = expiryOf(accessToken) > Date.now() + EXPIRY_MARGIN_MS;
  return isFresh ? accessToken : renewAccessToken(accessToken);
}
