import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';
import { TextField } from '@/components/ui/form/TextField';
import { useTranslation } from '@/lib/i18n';

/** Who the member is, as seekers see it on job cards and in chats. */
export function ApplicantFields<Values extends { displayName: string; title: string }>({
  control,
}: {
  control: Control<Values>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name={'displayName' as Path<Values>}
        label={t('institutions.yourName')}
        autoComplete="name"
      />
      <TextField
        control={control}
        name={'title' as Path<Values>}
        label={t('institutions.yourRole')}
        placeholder={t('institutions.yourRoleExample')}
      />
    </>
  );
}
