import { createInstance, type TFunction } from 'i18next';
import { textsIn } from '../../mobile/lib/translations';
import type { Language } from './chromium';

/** The app's own words, by key. */
export function wordsIn(language: Language): TFunction {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: textsIn(language) } },
    initAsync: false,
  });
  return i18n.t;
}

const leavesOf = (texts: object): string[] =>
  Object.values(texts).flatMap((text) => (typeof text === 'string' ? text : leavesOf(text)));

export const allWords = leavesOf([textsIn('en'), textsIn('zh')]);
