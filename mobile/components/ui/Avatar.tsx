import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/media/Picture';
import { Text } from './Text';
import { tones } from './tones';

const tints = [tones.primary, tones.success, tones.caution, tones.warning];

interface AvatarProps {
  name: string;
  /** A media URL as the server gave it. Without one, the name's first character shows. */
  url?: string | null;
  size?: number;
  /** People are round and institutions square. */
  shape?: 'round' | 'square';
}

export function Avatar({ name, url, size = 44, shape = 'round' }: AvatarProps): ReactElement {
  const [initial = '?'] = name.trim();
  const { fill, text } = tints[(initial.codePointAt(0) ?? 0) % tints.length] ?? tones.primary;
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center overflow-hidden', fill)}
      style={{ width: size, height: size, borderRadius: size / (shape === 'round' ? 2 : 4) }}
    >
      <Text
        variant="label"
        tone={text}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
      {url ? <Picture url={url} /> : null}
    </View>
  );
}
