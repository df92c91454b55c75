import { review, type InstitutionUnderReview } from '@art-jobs/contract/institutions/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/dialogs';
import { TextField } from '@/components/ui/form/TextField';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';

export function ReviewForm({
  institution: { id, submission },
}: {
  institution: InstitutionUnderReview;
}): ReactElement {
  const { t } = useTranslation();
  const { version, name, creditCode } = submission;
  const options = { invalidates: ['GET /admin/institutions' as const] };
  const approval = useApiMutation('POST /admin/institutions/:id/review', options);
  const rejection = useApiMutation('POST /admin/institutions/:id/review', {
    ...options,
    silent: true,
  });
  const form = useSchemaForm({
    schema: review,
    defaults: { rejectReason: '' },
    draft: `review:${id}`,
    toInput: (values) => ({ ...values, version, verifyState: 'rejected' }),
    onSubmit: (body) => rejection.mutateAsync({ params: { id }, body }),
  });

  async function approve(): Promise<void> {
    const question = {
      title: t('admin.review.approveTitle', { name }),
      message: creditCode,
      confirmLabel: t('admin.review.approve'),
    };
    if (await confirm(question))
      approval.mutate({ params: { id }, body: { verifyState: 'approved', version } });
  }

  return (
    <>
      <TextField control={form.control} name="rejectReason" label={t('admin.review.reason')} />
      <View className="flex-row justify-end gap-2">
        <Button
          variant="dangerSoft"
          label={t('admin.review.reject')}
          loading={form.submitting}
          onPress={form.submit}
        />
        <Button label={t('admin.review.approve')} loading={approval.isPending} onPress={approve} />
      </View>
    </>
  );
}
