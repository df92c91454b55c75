import { Fragment, type ReactElement, type ReactNode } from 'react';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import type { PagedQuery } from '@/lib/api/usePagedQuery';
import { useTranslation } from '@/lib/i18n';

interface QueueScreenProps<Item> {
  title: string;
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  toolbar?: ReactNode;
  actions?: ReactNode;
}

/** One list of the admin console. */
export function QueueScreen<Item extends { id: string }>({
  query,
  renderItem,
  ...frame
}: QueueScreenProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen wide scroll={false} {...frame}>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        // The list recycles rows, and a card's form must not pass to another record.
        renderItem={(item) => <Fragment key={item.id}>{renderItem(item)}</Fragment>}
        empty={{ icon: 'file-tray-outline', title: t('admin.empty') }}
      />
    </Screen>
  );
}
