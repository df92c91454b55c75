/** The page that anyone can read without the app. */
export function publicJobPath(jobId: string): string {
  return `/j/${jobId}`;
}
