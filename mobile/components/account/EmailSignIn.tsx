import { passwordSignIn, registration } from '@art-jobs/contract/accounts/schemas';
import type { PublicRole } from '@art-jobs/contract/vocabulary';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { PasswordField } from '@/components/ui/form/TextField';
import { api } from '@/lib/api/api';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import { saveSession } from '@/lib/session/lifecycle';
import { EmailField, NewPasswordField } from './credentialFields';

interface EmailSignInProps {
  role: PublicRole;
  email?: string | null;
}

/** Signs in or registers; what was typed stays when the user switches between the two. */
export function EmailSignIn({ role, email }: EmailSignInProps): ReactElement {
  const { t } = useTranslation();
  const [registering, setRegistering] = useState(false);
  const form = useSchemaForm({
    schema: registering ? registration : passwordSignIn,
    defaults: { email: email ?? '', password: '' },
    toInput: (values) => ({ ...values, role }),
    errorFields: {
      email_taken: 'email',
      wrong_credentials: 'password',
      too_many_passwords: 'password',
    },
    onSubmit: async (body) =>
      saveSession(
        await (registering
          ? api('POST /auth/register', { body: { ...body, role } })
          : api('POST /auth/login', { body })),
      ),
  });
  const password = {
    control: form.control,
    name: 'password',
    label: t('account.password'),
    onSubmitEditing: form.submit,
  } as const;

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      {registering ? (
        <NewPasswordField {...password} />
      ) : (
        <PasswordField
          {...password}
          autoComplete="current-password"
          hint={t('account.forgotPassword')}
        />
      )}
      <SubmitButton form={form} label={t(registering ? 'account.register' : 'account.signIn')} />
      <Button
        variant="ghost"
        size="small"
        label={t(registering ? 'account.toSignIn' : 'account.toRegister')}
        onPress={() => {
          form.clearErrors();
          setRegistering(!registering);
        }}
      />
    </>
  );
}
