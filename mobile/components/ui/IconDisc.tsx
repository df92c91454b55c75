import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { tones, type Tone } from './tones';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'primary', size = 36 }: IconDiscProps): ReactElement {
  return (
    <View
      className={clsx('items-center justify-center rounded-full', tones[tone].fill)}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={tones[tone].text} />
    </View>
  );
}
