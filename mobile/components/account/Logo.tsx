import { Image } from 'expo-image';
import type { ReactElement } from 'react';

const size = { width: 88, height: 88 };

export function Logo(): ReactElement {
  return <Image source={require('@/assets/logo.png')} accessibilityLabel="" style={size} />;
}
