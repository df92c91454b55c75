import { limits } from '@art-jobs/contract/limits';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/ui/form/Field';
import { PasswordField, TextField } from '@/components/ui/form/TextField';
import { useTranslation } from '@/lib/i18n';

type CredentialProps<Values extends FieldValues> = Pick<FieldProps<Values>, 'control' | 'name'> & {
  label?: string;
  onSubmitEditing: () => void;
};

export function EmailField<Values extends FieldValues>(
  props: CredentialProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: CredentialProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('account.newPassword')}
      hint={t('account.passwordHint', limits.password)}
      autoComplete="new-password"
      {...props}
    />
  );
}
