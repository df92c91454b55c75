// Gestures, sheets and keyboard handling would double the first download, and a browser needs
// none at its root. A screen that drags brings its own GestureHandlerRootView.
export { Fragment as PhoneProviders } from 'react';
