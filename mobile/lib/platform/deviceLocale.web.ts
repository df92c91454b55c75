// expo-localization also works out number formats, which delays the first screen.
export const deviceLocale = navigator.language;
