// A browser makes room for its keyboard by itself.
export { Fragment as KeyboardShrink, Fragment as KeyboardSticky } from 'react';
export { ScrollView as KeyboardScroll } from 'react-native';
