import type { Profile, ProfileChange } from '@art-jobs/contract/accounts/schemas';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api/api';
import { queryClient } from '@/lib/api/queryClient';
import { useMe } from '@/stores/session';
import { saveProfile } from './lifecycle';

const queryKey = ['GET /me', 'session'];
export const REVIEW_POLL_MS = 20_000;

async function fetchProfile(signal?: AbortSignal): Promise<Profile> {
  const profile = await api('GET /me', {}, { signal });
  await saveProfile(profile);
  return profile;
}

/** Keeps `useMe()` current: at start, on return to the app, and while a review is awaited. */
export function useProfileSync(): void {
  const isUnderReview = useMe().membership?.institution.verifyState === 'pending';
  useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchProfile(signal),
    refetchInterval: isUnderReview && REVIEW_POLL_MS,
  });
}

/** Resolves once `useMe()` shows the result of a save, such as onboarding or verification. */
export async function refreshMe(): Promise<Profile> {
  await queryClient.cancelQueries({ queryKey });
  return fetchProfile();
}

export async function changeProfile(change: ProfileChange): Promise<void> {
  const profile = await api('PATCH /me', { body: change });
  // An answer that is still on its way would undo the change.
  await queryClient.cancelQueries({ queryKey });
  await saveProfile(profile);
  if (change.role) void queryClient.invalidateQueries({ refetchType: 'none' });
}
