import { workChange } from '@art-jobs/contract/seekers/inputs';
import type { WorkItem } from '@art-jobs/contract/seekers/portfolio';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/dialogs';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { Sheet } from '@/components/ui/Sheet';
import { api } from '@/lib/api/api';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { refreshPortfolio } from '@/lib/features/seekers/ownPortfolio';
import { movesOf } from '@/lib/features/seekers/workMoves';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import { WorkThumbnail } from './WorkThumbnail';

interface WorkSheetProps {
  work: WorkItem;
  works: WorkItem[];
  onReorder: (works: WorkItem[]) => void;
  onView: () => void;
  onClose: () => void;
}

export function WorkSheet({
  work,
  works,
  onReorder,
  onView,
  onClose,
}: WorkSheetProps): ReactElement {
  const { t } = useTranslation();
  const params = { id: work.id };
  const finish = (): Promise<void> => refreshPortfolio().then(onClose);
  const form = useSchemaForm({
    schema: workChange,
    defaults: { caption: work.caption },
    draft: `caption:${work.id}`,
    onSubmit: (body) => api('PATCH /me/works/:id', { params, body }).then(finish),
  });
  const removal = useApiMutation('DELETE /me/works/:id', { onSuccess: finish });

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('portfolio.removeWorkTitle'),
      message: t('portfolio.cannotUndo'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (agreed) removal.mutate({ params });
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t(`portfolio.workName.${work.kind}`, { number: works.indexOf(work) + 1 })}
      footer={
        <>
          <Button
            variant="dangerSoft"
            label={t('common.remove')}
            loading={removal.isPending}
            onPress={remove}
          />
          <SubmitButton form={form} label={t('common.save')} className="flex-1" />
        </>
      }
    >
      <View className="flex-row items-start gap-4">
        <Pressable
          role="button"
          aria-label={t('portfolio.viewWork')}
          onPress={onView}
          className="w-36 active:opacity-70"
        >
          <WorkThumbnail work={{ ...work, caption: '' }} />
        </Pressable>
        <View className="flex-1 gap-1.5">
          {movesOf(works, work).map((move) => (
            <Button
              key={move.name}
              variant="outline"
              size="small"
              label={move.label}
              onPress={() => onReorder(move.works)}
            />
          ))}
        </View>
      </View>
      <TextField
        control={form.control}
        name="caption"
        label={t('portfolio.caption')}
        optional
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
