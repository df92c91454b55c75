import { enableScreens } from 'react-native-screens';
import { currentLanguage, i18n } from '@/lib/i18n';

export function prepareHost(): void {
  // Otherwise the tabs that are out of sight can still be reached with the keyboard.
  enableScreens();
  const declareLanguage = (): void => {
    document.documentElement.lang = currentLanguage() === 'zh' ? 'zh-CN' : 'en';
  };
  declareLanguage();
  i18n.on('languageChanged', declareLanguage);
}
