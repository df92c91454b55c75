import { getLocales } from 'expo-localization';

/** Such as `zh-Hans-CN`. */
export const deviceLocale = getLocales()[0].languageTag;
