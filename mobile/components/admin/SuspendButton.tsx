import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/dialogs';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useTranslation } from '@/lib/i18n';
import { suspensionQuestion } from './questions';

interface SuspendButtonProps {
  kind: 'users' | 'institutions';
  target: { id: string; name: string; suspended: boolean };
}

export function SuspendButton({
  kind,
  target: { id, name, suspended },
}: SuspendButtonProps): ReactElement {
  const { t } = useTranslation();
  const change = useApiMutation(`PUT /admin/${kind}/:id/suspension`, {
    invalidates: [`GET /admin/${kind}`],
  });
  const move = suspended ? 'restore' : 'suspend';

  async function ask(): Promise<void> {
    const question = suspended
      ? { title: t('admin.restoreTitle', { name }), confirmLabel: t('admin.restore') }
      : suspensionQuestion(kind, name);
    if (await confirm(question)) change.mutate({ params: { id }, body: { suspended: !suspended } });
  }

  return (
    <Button
      size="small"
      variant={suspended ? 'secondary' : 'dangerSoft'}
      label={t(`admin.${move}`)}
      loading={change.isPending}
      onPress={ask}
    />
  );
}
