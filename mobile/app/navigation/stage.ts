import type { Profile } from '@art-jobs/contract/accounts/schemas';
import { stackRoutes, type StackName } from '../routes';
import type { Audience } from '../routes/routeTable';

/** A `newcomer` is signed in, and has yet to finish onboarding or submit a verification. */
export type Stage = 'guest' | 'newcomer' | 'member';

export function stageOf(me: Profile | undefined): Stage {
  if (!me) return 'guest';
  const isNew = (me.role === 'seeker' && !me.seeker) || (me.role === 'employer' && !me.membership);
  return isNew ? 'newcomer' : 'member';
}

const stagesOf: Record<Audience, Stage[]> = {
  anyone: ['guest', 'newcomer', 'member'],
  guest: ['guest'],
  account: ['newcomer', 'member'],
  member: ['member'],
};

export function mayOpen(name: StackName, stage: Stage): boolean {
  return stagesOf[stackRoutes[name].audience ?? 'member'].includes(stage);
}
