import { watchConnection } from '@/lib/api/online';
import { startCrashReports } from '@/lib/crashReports';
import { onChangeInOtherTab } from '@/lib/platform/otherTabs';
import { prepareHost } from '@/lib/platform/prepareHost';
import { followStoredSession, SESSION_NAME } from '@/lib/session/lifecycle';
import { loadPreferences } from '@/stores/preferences';

/** Reads what the device remembers. It needs no network, and unreadable storage starts signed out. */
export async function start(): Promise<void> {
  watchConnection();
  onChangeInOtherTab(SESSION_NAME, () => void followStoredSession());
  await Promise.allSettled([loadPreferences(), followStoredSession()]);
  startCrashReports();
  prepareHost();
}
