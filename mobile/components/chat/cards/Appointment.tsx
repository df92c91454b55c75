import type { InviteState } from '@art-jobs/contract/chat/vocabulary';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { formatDateTime } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';

export const stateTones: Record<InviteState, Tone> = {
  pending: 'warning',
  accepted: 'success',
  declined: 'neutral',
  cancelled: 'neutral',
  replaced: 'neutral',
  expired: 'neutral',
};

interface AppointmentProps {
  at: string;
  place: string;
  state?: InviteState;
}

/** An interview's time, place and state. */
export function Appointment({ at, place, state }: AppointmentProps): ReactElement {
  const { t } = useTranslation();
  const isOff = state !== undefined && stateTones[state] === 'neutral';
  return (
    <View className="gap-1.5">
      <Text
        variant="heading"
        tone={isOff ? 'muted' : 'ink'}
        className={clsx(isOff && 'line-through')}
      >
        {formatDateTime(at)}
      </Text>
      <View className="flex-row gap-1">
        <View className="pt-0.5">
          <Icon name="location-outline" size={16} />
        </View>
        <Text tone="muted" selectable className="flex-1">
          {place}
        </Text>
      </View>
      {state && (
        <Badge
          label={t(`chat.invite.state.${state}`)}
          tone={stateTones[state]}
          className="self-start"
        />
      )}
    </View>
  );
}
