/** Where crashes go. It is never given a URL, a header, a body or who the user is. */
export interface CrashReporter {
  setEnabled(enabled: boolean): void;
  record(error: Error): void;
}
