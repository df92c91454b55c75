import type { Application } from '@art-jobs/contract/applications/schemas';
import type { ApplicationState } from '@art-jobs/contract/vocabulary';
import type { ReactElement } from 'react';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import type { PagedQuery } from '@/lib/api/usePagedQuery';
import { useTranslation } from '@/lib/i18n';

interface ApplicationListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  /** The state that the list is filtered by. */
  state: ApplicationState | undefined;
  onShowAll: () => void;
  /** For when there are none in any state. */
  empty: EmptyStateProps;
}

export function ApplicationList<Item extends Application>({
  state,
  onShowAll,
  empty,
  ...list
}: ApplicationListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const noneInState: EmptyStateProps = {
    icon: 'funnel-outline',
    title: t('applications.noneInState'),
    action: { label: t('applications.showAll'), onPress: onShowAll },
  };
  return (
    <PagedList key={state} keyOf={({ id }) => id} empty={state ? noneInState : empty} {...list} />
  );
}
