import { passwordChange } from '@art-jobs/contract/accounts/schemas';
import type { ReactElement } from 'react';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { PasswordField } from '@/components/ui/form/TextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { api } from '@/lib/api/api';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/stores/toast';
import { NewPasswordField } from './credentialFields';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: passwordChange,
    defaults: { currentPassword: '', newPassword: '' },
    async onSubmit(body) {
      await api('PUT /me/password', { body });
      toast(t('account.passwordChanged'));
      onClose();
    },
  });
  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('account.changePassword')}
      footer={<SubmitButton form={form} label={t('common.save')} className="flex-1" />}
    >
      <Text tone="muted">{t('account.resetMessage')}</Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('account.currentPassword')}
        autoComplete="current-password"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={form.submit} />
    </Sheet>
  );
}
