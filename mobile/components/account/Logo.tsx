import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';

/** A palette in a speech bubble. */
export function Logo(): ReactElement {
  return (
    <View className="h-20 w-20 items-center justify-center rounded-[26px] rounded-bl-md bg-primary">
      <Icon name="color-palette" size={46} color="on-primary" />
    </View>
  );
}
