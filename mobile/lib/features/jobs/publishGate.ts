import { useMe } from '@/stores/session';

export type PublishObstacle = 'pending' | 'rejected' | 'suspended';

/** Why the user's institution cannot open a job, if it cannot. */
export function usePublishObstacle(): PublishObstacle | undefined {
  const institution = useMe().membership?.institution;
  if (institution?.suspended) return 'suspended';
  return institution?.verifyState === 'approved' ? undefined : institution?.verifyState;
}
