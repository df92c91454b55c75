import type { ReactElement } from 'react';
import type { FormStatus } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import { Notice } from '../Notice';

/** Goes at the top of a form. It shows when the fields were filled from a draft. */
export function DraftNotice({ form }: { form: FormStatus }): ReactElement | null {
  const { t } = useTranslation();
  if (!form.draftRestored) return null;
  return (
    <Notice
      icon="document-text-outline"
      title={t('common.draftTitle')}
      message={t('common.draftMessage')}
      action={{ label: t('common.draftDiscard'), onPress: form.discardDraft }}
    />
  );
}
