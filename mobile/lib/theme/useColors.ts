import { useColorScheme } from 'react-native';
import { palettes, type Palette } from './palette';

/** The current palette, for props that take a colour rather than a class. */
export function useColors(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
