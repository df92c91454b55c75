import type { Parsed } from '@art-jobs/contract/api';
import type { Session } from '@art-jobs/contract/accounts/schemas';
import { limits } from '@art-jobs/contract/limits';
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/feature';
import { ApiError, found, invalid } from '../../platform/http/ApiError';
import { createThrottle } from '../../platform/http/throttle';
import type { Viewer } from '../../platform/http/viewer';
import { randomToken } from '../../platform/tokens';
import { redeemLink, revokeLinks } from './oneTimeLinks';
import { updateUser } from './profile';
import { endUserSessions, signOut, startSession, type SessionContext } from './sessions';
import { users } from './tables';
import { createUser, findUserByEmail } from './users';

/** Normalised, as keyboards differ in how they encode the same characters. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Sets the password, and ends the user's reset links and other sessions. */
export async function replacePassword(
  context: SessionContext,
  userId: string,
  password: string,
  keptSessionId?: string,
): Promise<void> {
  await updateUser(context.db, userId, { passwordHash: await hashPassword(password) });
  await revokeLinks(context.db, userId);
  await endUserSessions(context, userId, keptSessionId);
}

export interface PasswordService {
  register(input: Parsed<'POST /auth/register', 'body'>, address: string): Promise<Session>;
  signIn(input: Parsed<'POST /auth/login', 'body'>, address: string): Promise<Session>;
  change(viewer: Viewer, input: Parsed<'PUT /me/password', 'body'>, address: string): Promise<void>;
  reset(input: Parsed<'POST /auth/reset', 'body'>): Promise<Session>;
}

export function createPasswordService(context: Context): PasswordService {
  const { db, clock } = context;
  const checks = createThrottle(context, 'password-checks', limits.passwordChecksPerAddress);
  const failures = createThrottle(
    context,
    'failed-passwords',
    limits.failedPasswords,
    'too_many_passwords',
  );
  let decoyHash: Promise<string> | undefined;

  /** A try is counted first and refunded if right, so parallel guesses cannot outrun the limit. */
  async function isRight(
    account: string,
    address: string,
    password: string,
    passwordHash?: string | null,
  ): Promise<boolean> {
    await checks.take(address);
    const key = `${account} ${address}`;
    await failures.take(key);
    // An unknown account takes as long to refuse as a wrong password.
    const expected = passwordHash ?? (await (decoyHash ??= hashPassword(randomToken())));
    const matches = await verify(expected, password.normalize('NFKC'));
    if (matches) await failures.refund(key);
    return matches;
  }

  async function readUser(userId: string): Promise<typeof users.$inferSelect> {
    const [user] = await db.select().from(users).where(eq(users.id, userId));
    return found(user);
  }

  return {
    async register({ password, ...account }, address) {
      await checks.take(address);
      const passwordHash = await hashPassword(password);
      return startSession(context, await createUser(db, clock.now(), { ...account, passwordHash }));
    },
    async signIn({ email, password }, address) {
      const user = await findUserByEmail(db, email);
      const matches = await isRight(email, address, password, user?.passwordHash);
      if (!user || !matches) throw new ApiError('wrong_credentials');
      const session = await startSession(context, user);
      // A change made during the slow check ended the other sessions before this one existed.
      if ((await readUser(user.id)).passwordHash === user.passwordHash) return session;
      await signOut(context, session.refreshToken);
      throw new ApiError('wrong_credentials');
    },
    async change(viewer, { currentPassword, newPassword }, address) {
      const { email, passwordHash } = await readUser(viewer.userId);
      if (!email) throw new ApiError('no_password');
      if (!(await isRight(email, address, currentPassword, passwordHash))) {
        throw invalid({ currentPassword: { code: 'wrongPassword' } });
      }
      await replacePassword(context, viewer.userId, newPassword, viewer.sessionId);
    },
    async reset({ token, password }) {
      const link = await redeemLink(db, clock.now(), 'passwordReset', token);
      const user = await readUser(found(link.userId, 'link_expired'));
      if (user.deletedAt) throw new ApiError('link_expired');
      await replacePassword(context, user.id, password);
      return startSession(context, user);
    },
  };
}
