import type { ReactElement } from 'react';
import type { FormStatus } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import { Button, type ButtonProps } from '../Button';

/** Spins while the form is sent, and becomes Retry when the server did not answer. */
export function SubmitButton({
  form,
  label,
  ...props
}: Omit<ButtonProps, 'onPress'> & { form: FormStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={form.unanswered ? t('common.retry') : label}
      loading={form.submitting}
      onPress={form.submit}
      {...props}
    />
  );
}
