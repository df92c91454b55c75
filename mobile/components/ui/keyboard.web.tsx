import type { ReactNode } from 'react';
import type { KeyboardFrameProps } from './keyboard';

// A browser makes room for its keyboard by itself.
const Unchanged = ({ children }: KeyboardFrameProps): ReactNode => children;

export { Unchanged as KeyboardShrink, Unchanged as KeyboardSticky };
export { ScrollView as KeyboardScroll } from 'react-native';
