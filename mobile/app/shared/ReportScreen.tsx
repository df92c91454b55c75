import { newReport } from '@art-jobs/contract/moderation/schemas';
import { reportCategories } from '@art-jobs/contract/moderation/vocabulary';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { DraftNotice } from '@/components/ui/form/DraftNotice';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { api } from '@/lib/api/api';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/stores/toast';
import type { ScreenProps } from '../routes';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const { targetType, targetId } = route.params;
  const form = useSchemaForm({
    schema: newReport,
    defaults: { category: '', reason: '' },
    draft: `report:${targetId}`,
    toInput: (values) => ({ ...values, targetType, targetId }),
    async onSubmit(body) {
      await api('POST /reports', { body });
      toast(t('moderation.sent'));
      navigation.goBack();
    },
  });
  const categories = reportCategories.map((value) => ({
    value,
    label: t(`moderation.category.${value}`),
  }));

  return (
    <Screen
      title={t(`moderation.title.${targetType}`)}
      footer={<SubmitButton form={form} label={t('moderation.send')} className="flex-1" />}
    >
      <DraftNotice form={form} />
      <ChoiceField
        control={form.control}
        name="category"
        label={t('moderation.whatIsWrong')}
        options={categories}
      />
      <TextField multiline control={form.control} name="reason" label={t('moderation.details')} />
      <Notice icon="shield-checkmark-outline" message={t(`moderation.notice.${targetType}`)} />
    </Screen>
  );
}
