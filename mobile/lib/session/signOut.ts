import { confirm } from '@/components/ui/dialogs';
import { api } from '@/lib/api/api';
import { t } from '@/lib/i18n';
import { useSession } from '@/stores/session';
import { eraseSession } from './lifecycle';

interface SignOutHook {
  /** How many messages signing out would lose. */
  unsent?: () => number | Promise<number>;
  /** Runs while the token still works: unregister the device, delete queued files. */
  cleanUp?: () => unknown;
}

const CLEAN_UP_WAIT_MS = 2000;
const hooks = new Set<SignOutHook>();

/** Returns the function that removes the hook. */
export function onSignOut(hook: SignOutHook): () => void {
  hooks.add(hook);
  return () => void hooks.delete(hook);
}

/** Signs out without asking. A slow or absent server does not keep anyone signed in. */
export async function signOut(): Promise<void> {
  const cleanUps = Promise.allSettled([...hooks].map(async (hook) => hook.cleanUp?.()));
  await new Promise((resolve) => {
    const timer = setTimeout(resolve, CLEAN_UP_WAIT_MS);
    void cleanUps.then(resolve).finally(() => clearTimeout(timer));
  });
  const refreshToken = useSession.getState().session?.refreshToken;
  await eraseSession();
  if (refreshToken) api('POST /auth/logout', { body: { refreshToken } }).catch(() => undefined);
}

/** Signs out, asking first if that would lose messages. */
export async function requestSignOut(): Promise<void> {
  const counts = await Promise.all([...hooks].map(async (hook) => hook.unsent?.() ?? 0));
  const count = counts.reduce((sum, each) => sum + each, 0);
  const agreed =
    count === 0 ||
    (await confirm({
      title: t('account.unsentTitle', { count }),
      message: t('account.unsentMessage'),
      confirmLabel: t('account.signOutAnyway'),
      destructive: true,
    }));
  if (agreed) await signOut();
}
