import { queryClient } from '@/lib/api/queryClient';
import { refreshMe } from '@/lib/session/profile';

/** After joining or leaving. What was cached for the former institution must not stay on the device. */
export async function membershipChanged(): Promise<void> {
  await refreshMe();
  void queryClient.resetQueries();
}
