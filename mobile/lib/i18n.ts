import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferences, type Language } from '@/stores/preferences';
import { deviceLocale } from './platform/deviceLocale';
import { textsIn, type Texts } from './translations';

export { useTranslation } from 'react-i18next';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export function currentLanguage(): Language {
  return usePreferences.getState().language ?? deviceLanguage;
}

const deviceLanguage: Language = deviceLocale.startsWith('zh') ? 'zh' : 'en';

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: currentLanguage(),
  resources: { en: { translation: textsIn('en') }, zh: { translation: textsIn('zh') } },
  interpolation: { escapeValue: false },
  initAsync: false,
});

usePreferences.subscribe(() => {
  if (i18n.language !== currentLanguage()) void i18n.changeLanguage(currentLanguage());
});

/** For code outside components. A component takes `t` from `useTranslation()`, to follow a switch. */
export const t = i18n.t;
