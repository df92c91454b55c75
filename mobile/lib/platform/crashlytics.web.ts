/** Crashlytics has no web SDK. */
export function openCrashlytics(): undefined {
  return undefined;
}
