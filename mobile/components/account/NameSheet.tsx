import { profileChange } from '@art-jobs/contract/accounts/schemas';
import type { ReactElement } from 'react';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { Sheet } from '@/components/ui/Sheet';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import { changeProfile } from '@/lib/session/profile';
import { useMe } from '@/stores/session';

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: profileChange,
    defaults: { displayName: useMe().displayName },
    draft: 'name',
    onSubmit: (change) => changeProfile(change).then(onClose),
  });
  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('account.changeName')}
      footer={<SubmitButton form={form} label={t('common.save')} className="flex-1" />}
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('account.name')}
        autoComplete="name"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
