import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { currentLanguage, useTranslation } from '@/lib/i18n';
import { setPreferences, type Language } from '@/stores/preferences';

/** Each in its own script, so that it can be found from the other language. */
export const languageNames: Record<Language, string> = { zh: '简体中文', en: 'English' };

export function LanguageButton(): ReactElement {
  useTranslation();
  const other = currentLanguage() === 'zh' ? 'en' : 'zh';
  return (
    <Button
      variant="ghost"
      size="small"
      icon="language"
      label={languageNames[other]}
      onPress={() => setPreferences({ language: other })}
    />
  );
}
