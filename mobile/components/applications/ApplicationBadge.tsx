import type { ApplicationState, PublicRole } from '@art-jobs/contract/vocabulary';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import { t } from '@/lib/i18n';

export const applicationLooks: Record<ApplicationState, { tone: Tone; icon: IconName }> = {
  sent: { tone: 'primary', icon: 'paper-plane' },
  viewed: { tone: 'primary', icon: 'eye' },
  interview: { tone: 'warning', icon: 'calendar' },
  hired: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'neutral', icon: 'close-circle' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo' },
};

/** What a seeker has sent is new to the employer. */
export function applicationStateName(state: ApplicationState, side: PublicRole): string {
  return t(
    side === 'employer' && state === 'sent'
      ? 'applications.unopened'
      : `applications.state.${state}`,
  );
}

export function ApplicationBadge({
  state,
  side,
}: {
  state: ApplicationState;
  side: PublicRole;
}): ReactElement {
  const look =
    side === 'employer' && state === 'sent'
      ? ({ tone: 'danger' } as const)
      : applicationLooks[state];
  return <Badge {...look} label={applicationStateName(state, side)} />;
}
