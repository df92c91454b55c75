import type { ReactElement } from 'react';
import { useColors } from '@/lib/theme/useColors';
import type { IconName, IconProps } from './Icon';

const codePoints: Record<
  IconName,
  number
> = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json');
const fontUrl: string = require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');

document.fonts.add(new FontFace('ionicons', `url("${fontUrl}")`, { display: 'block' }));

/** One element. The library's component takes five, and draws again once its font has loaded. */
export function Icon({ name, size = 20, color = 'muted' }: IconProps): ReactElement {
  return (
    <span
      aria-hidden
      className="relative flex shrink-0 select-none items-center justify-center font-[ionicons] font-normal leading-none"
      style={{ width: size, height: size, fontSize: size, color: useColors()[color] }}
    >
      {String.fromCodePoint(codePoints[name])}
    </span>
  );
}
