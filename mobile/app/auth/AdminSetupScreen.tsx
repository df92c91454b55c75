import { adminSetup } from '@art-jobs/contract/accounts/schemas';
import type { ReactElement } from 'react';
import { EmailField, NewPasswordField } from '@/components/account/credentialFields';
import { LanguageButton } from '@/components/account/LanguageButton';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { api } from '@/lib/api/api';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import { saveSession } from '@/lib/session/lifecycle';
import type { ScreenProps } from '../routes';

export function AdminSetupScreen({ route }: ScreenProps<'AdminSetup'>): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: adminSetup,
    defaults: { email: '', password: '' },
    toInput: (values) => ({ ...values, token: route.params.token }),
    errorFields: { email_taken: 'email' },
    onSubmit: async (body) => saveSession(await api('POST /auth/setup', { body })),
  });
  return (
    <Screen title={t('account.setupTitle')} actions={<LanguageButton />}>
      <Text tone="muted">{t('account.setupMessage')}</Text>
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('account.password')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('account.register')} />
    </Screen>
  );
}
