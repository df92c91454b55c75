/** Where crashes go. It passes on no URL, header or body, nor who the user is. */
export interface CrashReporter {
  setEnabled(enabled: boolean): void;
  record(error: Error): void;
}
