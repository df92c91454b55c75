import { createContext, use } from 'react';

/** Text follows the phone's setting up to twice its size, and in the fixed bars a little. */
export const TEXT_SCALE = { content: 2, bars: 1.3, none: 1 };

export const MaxTextScale = createContext(TEXT_SCALE.content);

/** Props for a `Text` or `TextInput`. A browser has no such prop, so the page states it as data. */
export function useTextScale(own = TEXT_SCALE.content): { maxFontSizeMultiplier: number } {
  const maxScale = Math.min(own, use(MaxTextScale));
  return { maxFontSizeMultiplier: maxScale, ...{ dataSet: { maxScale } } };
}
