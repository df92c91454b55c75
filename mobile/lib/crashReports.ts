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

/** Reports an error's kind and stack. Its message stays behind: it can quote a URL or user's text. */
export function reportCrash(error: Error): void {
  if (!usePreferences.getState().crashReports) return;
  const report = new Error(error.name);
  report.stack = error.stack?.replace(error.message, '');
  reporter?.record(report);
}
