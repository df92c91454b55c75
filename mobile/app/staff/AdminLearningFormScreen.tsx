import type { ReactElement } from 'react';
import { LearningForm } from '@/components/admin/LearningForm';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { invalidate } from '@/lib/api/queryClient';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '../routes';

function SavedItemForm({ id, onDone }: { id: string; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery('GET /learning/:id', { params: { id } });
  const item = query.data;
  // A form reads its defaults once, so it starts again if the cached item proves stale.
  if (item) return <LearningForm key={JSON.stringify(item)} item={item} onDone={onDone} />;
  return (
    <Screen title={t('admin.learning.form')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

export function AdminLearningFormScreen({
  route,
  navigation,
}: ScreenProps<'AdminLearningForm'>): ReactElement {
  const id = route.params?.itemId;

  function finish(): void {
    navigation.goBack();
    void invalidate('GET /admin/learning');
  }

  return id ? <SavedItemForm id={id} onDone={finish} /> : <LearningForm onDone={finish} />;
}
