import { experienceInput } from '@art-jobs/contract/seekers/inputs';
import type { Experience } from '@art-jobs/contract/seekers/portfolio';
import type { ExperienceKind } from '@art-jobs/contract/seekers/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/dialogs';
import { DraftNotice } from '@/components/ui/form/DraftNotice';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { api } from '@/lib/api/api';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { refreshPortfolio } from '@/lib/features/seekers/ownPortfolio';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';

interface ExperienceSheetProps {
  kind: ExperienceKind;
  /** Left out for a new one. */
  entry?: Experience;
  onClose: () => void;
}

const asTyped = (date?: string | null): string => date?.slice(0, 7).replace('-', '.') ?? '';

export function ExperienceSheet({ kind, entry, onClose }: ExperienceSheetProps): ReactElement {
  const { t } = useTranslation();
  const finish = (): Promise<void> => refreshPortfolio().then(onClose);
  const form = useSchemaForm({
    schema: experienceInput,
    defaults: {
      org: entry?.org ?? '',
      title: entry?.title ?? '',
      start: asTyped(entry?.start),
      end: asTyped(entry?.end),
    },
    draft: `experience:${entry?.id ?? kind}`,
    toInput: (values) => ({ ...values, kind }),
    async onSubmit(body) {
      if (entry) await api('PUT /me/experiences/:id', { params: { id: entry.id }, body });
      else await api('POST /me/experiences', { body });
      await finish();
    },
  });
  const removal = useApiMutation('DELETE /me/experiences/:id', { onSuccess: finish });

  async function remove(id: string): Promise<void> {
    const agreed = await confirm({
      title: t('portfolio.removeEntryTitle'),
      message: t('portfolio.cannotUndo'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) removal.mutate({ params: { id } });
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t(`portfolio.${kind}.section`)}
      footer={
        <>
          {entry && (
            <Button
              variant="dangerSoft"
              label={t('common.delete')}
              loading={removal.isPending}
              onPress={() => remove(entry.id)}
            />
          )}
          <SubmitButton form={form} label={t('common.save')} className="flex-1" />
        </>
      }
    >
      <DraftNotice form={form} />
      <TextField control={form.control} name="org" label={t(`portfolio.${kind}.org`)} />
      <TextField control={form.control} name="title" label={t(`portfolio.${kind}.title`)} />
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          {(['start', 'end'] as const).map((name) => (
            <TextField
              key={name}
              control={form.control}
              name={name}
              label={t(`portfolio.${name}`)}
              placeholder={name === 'end' ? t('portfolio.present') : '2021.09'}
              inputMode="decimal"
              className="flex-1"
            />
          ))}
        </View>
        <Text variant="caption" tone="muted">
          {t('portfolio.dateHint')}
        </Text>
      </View>
    </Sheet>
  );
}
