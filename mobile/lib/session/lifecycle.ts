import type { Profile, Session } from '@art-jobs/contract/accounts/schemas';
import { persistCache } from '@/lib/api/persistedCache';
import { queryClient } from '@/lib/api/queryClient';
import { eraseKeptFiles } from '@/lib/platform/keptFiles';
import { deviceStorage, eraseAccountStorage, openAccountStorage } from '@/lib/platform/storage';
import { forgetDrafts, loadDrafts } from '@/stores/drafts';
import { currentUserId, useSession } from '@/stores/session';
import { setUnreadTotal } from '@/stores/unread';

export const SESSION_NAME = 'session';

let removeCache: (() => Promise<void>) | undefined;

/** Drops the account from memory. Its drafts and outbox stay on the device. */
async function leaveAccount(expired: Profile | null = null): Promise<void> {
  const removed = removeCache?.();
  removeCache = undefined;
  useSession.setState({ session: null, expired });
  queryClient.clear();
  forgetDrafts();
  setUnreadTotal(0);
  await removed;
}

/** Loads what the account left on this device before any screen can ask for it. */
async function enterAccount(session: Session): Promise<void> {
  const userId = session.profile.id;
  if (userId !== currentUserId()) {
    if (currentUserId()) await leaveAccount();
    openAccountStorage(userId);
    [removeCache] = await Promise.all([persistCache(userId), loadDrafts(userId)]);
  }
  useSession.setState({ session, expired: null });
}

/** Signs in, or takes the rotated tokens of the current account. */
export async function saveSession(session: Session): Promise<void> {
  await Promise.all([deviceStorage.set(SESSION_NAME, session), enterAccount(session)]);
}

/** Takes the account as a save returned it. */
export async function saveProfile(profile: Profile): Promise<void> {
  const { session } = useSession.getState();
  if (session?.profile.id !== profile.id) return;
  if (JSON.stringify(session.profile) !== JSON.stringify(profile)) {
    await saveSession({ ...session, profile });
  }
}

/** Adopts the session on the device: at start-up, and after another browser tab changed it. */
export async function followStoredSession(): Promise<void> {
  const stored = await deviceStorage.get<Session>(SESSION_NAME);
  if (stored) await enterAccount(stored);
  else if (currentUserId()) await leaveAccount();
}

/** The server ended the session. The same user finds her drafts and outbox when she returns. */
export async function expireSession(): Promise<void> {
  const profile = useSession.getState().session?.profile;
  await Promise.all([deviceStorage.remove(SESSION_NAME), leaveAccount(profile)]);
}

/** Leaves nothing of the account on this device. */
export async function eraseSession(): Promise<void> {
  const userId = currentUserId();
  if (!userId) return;
  await Promise.all([deviceStorage.remove(SESSION_NAME), leaveAccount()]);
  await Promise.all([eraseAccountStorage(userId), eraseKeptFiles(userId)]);
}
