import { newConsultant } from '@art-jobs/contract/moderation/schemas';
import type { ReactElement } from 'react';
import { usePasswordLinkDialog } from '@/components/admin/usePasswordLinkDialog';
import { DraftNotice } from '@/components/ui/form/DraftNotice';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { Screen } from '@/components/ui/Screen';
import { api } from '@/lib/api/api';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '../routes';

export function AdminNewConsultantScreen({
  navigation,
}: ScreenProps<'AdminNewConsultant'>): ReactElement {
  const { t } = useTranslation();
  const showLink = usePasswordLinkDialog();
  const form = useSchemaForm({
    schema: newConsultant,
    defaults: { displayName: '', email: '' },
    draft: 'consultant',
    errorFields: { consultant_email_taken: 'email' },
    async onSubmit(body) {
      await showLink(await api('POST /admin/consultants', { body }));
      navigation.goBack();
    },
  });
  return (
    <Screen
      title={t('admin.users.appoint')}
      footer={<SubmitButton form={form} label={t('common.save')} className="flex-1" />}
    >
      <DraftNotice form={form} />
      <TextField control={form.control} name="displayName" label={t('admin.users.name')} />
      <TextField
        control={form.control}
        name="email"
        inputMode="email"
        autoCapitalize="none"
        label={t('admin.users.email')}
        hint={t('admin.users.emailHint')}
      />
    </Screen>
  );
}
