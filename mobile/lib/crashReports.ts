import { usePreferences } from '@/stores/preferences';
import { openCrashlytics } from './platform/crashlytics';
import type { CrashReporter } from './platform/CrashReporter';

let reporter: CrashReporter | undefined;

export function startCrashReports(): void {
  reporter = openCrashlytics();
  const follow = (): void => reporter?.setEnabled(usePreferences.getState().crashReports);
  follow();
  usePreferences.subscribe(follow);
}

export function reportCrash(error: Error): void {
  if (usePreferences.getState().crashReports) reporter?.record(error);
}
