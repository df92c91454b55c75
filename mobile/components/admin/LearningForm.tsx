import { learningItemInput, type LearningItem } from '@art-jobs/contract/learning/schemas';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { MediaField } from '@/components/media/MediaField';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/dialogs';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { DraftNotice } from '@/components/ui/form/DraftNotice';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { Screen } from '@/components/ui/Screen';
import { api } from '@/lib/api/api';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { disciplineChoices } from '@/lib/format/choices';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';

export function LearningForm({
  item,
  onDone,
}: {
  item?: LearningItem;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const removal = useApiMutation('DELETE /admin/learning/:id', { onSuccess: onDone });
  const form = useSchemaForm({
    schema: learningItemInput,
    draft: `learning:${item?.id ?? 'new'}`,
    defaults: {
      title: item?.title ?? '',
      coverPath: item?.coverPath ?? '',
      body: item?.body ?? '',
      videoPath: item?.videoPath ?? '',
      discipline: item?.discipline ?? '',
      publishDate: item?.publishDate ?? lightFormat(new Date(), 'yyyy-MM-dd'),
    },
    toInput: (values) => ({
      ...values,
      videoPath: values.videoPath || null,
      discipline: values.discipline || null,
    }),
    errorFields: { learning_date_taken: 'publishDate' },
    async onSubmit(body) {
      await (item
        ? api('PUT /admin/learning/:id', { params: { id: item.id }, body })
        : api('POST /admin/learning', { body }));
      onDone();
    },
  });
  const { control } = form;
  const hasVideo = useWatch({ control, name: 'videoPath' }) !== '';
  const saved = (mediaPath?: string | null) =>
    item && mediaPath ? { mediaPath, thumbUrl: item.coverUrl } : undefined;

  async function remove(id: string): Promise<void> {
    const question = {
      title: t('admin.learning.deleteTitle'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (await confirm(question)) removal.mutate({ params: { id } });
  }

  const footer = (
    <>
      {item && (
        <Button
          variant="dangerSoft"
          label={t('common.delete')}
          loading={removal.isPending}
          onPress={() => remove(item.id)}
        />
      )}
      <SubmitButton form={form} label={t('common.save')} className="flex-1" />
    </>
  );

  return (
    <Screen title={t('admin.learning.form')} footer={footer}>
      <DraftNotice form={form} />
      <TextField control={control} name="title" label={t('admin.learning.title')} />
      <MediaField
        control={control}
        name="coverPath"
        label={t('admin.learning.cover')}
        saved={saved(item?.coverPath)}
      />
      <TextField multiline control={control} name="body" label={t('admin.learning.body')} />
      <MediaField
        optional
        kind="video"
        control={control}
        name="videoPath"
        label={t('admin.learning.video')}
        saved={saved(item?.videoPath)}
      />
      {hasVideo && (
        <Button
          variant="ghost"
          size="small"
          label={t('admin.learning.removeVideo')}
          onPress={() => form.setValue('videoPath', '')}
        />
      )}
      <ChoiceField
        control={control}
        name="discipline"
        label={t('institutions.disciplines')}
        options={[{ value: '', label: t('common.all') }, ...disciplineChoices()]}
      />
      <DateTimeField
        mode="date"
        control={control}
        name="publishDate"
        label={t('admin.learning.date')}
        hint={t('admin.learning.dateHint')}
      />
    </Screen>
  );
}
