import { passwordReset } from '@art-jobs/contract/accounts/schemas';
import type { ReactElement } from 'react';
import { NewPasswordField } from '@/components/account/credentialFields';
import { LanguageButton } from '@/components/account/LanguageButton';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { api } from '@/lib/api/api';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import { saveSession } from '@/lib/session/lifecycle';
import { toast } from '@/stores/toast';
import { openHome } from '../navigation/navigationRef';
import type { ScreenProps } from '../routes';

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: passwordReset,
    defaults: { password: '' },
    toInput: (values) => ({ ...values, token: route.params.token }),
    async onSubmit(body) {
      await saveSession(await api('POST /auth/reset', { body }));
      toast(t('account.passwordChanged'));
      openHome();
    },
  });
  return (
    <Screen title={t('account.resetTitle')} actions={<LanguageButton />}>
      <Text tone="muted">{t('account.resetMessage')}</Text>
      <NewPasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
      <SubmitButton form={form} label={t('common.save')} />
    </Screen>
  );
}
