import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/useColors';

/** Write a name out in full: the web font holds only the names that appear in the source. */
export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration, hidden from screen readers. It keeps its box while the font loads. */
export function Icon({ name, size = 20, color = 'muted' }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}
