import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { errorText } from '@/lib/api/errorText';
import { useOnline } from '@/lib/api/online';
import type { PagedQuery } from '@/lib/api/usePagedQuery';
import { useTranslation } from '@/lib/i18n';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Divider } from './ListRow';
import { Notice } from './Notice';
import { QueryState } from './QueryState';
import { Spinner } from './Spinner';

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'extraData' | 'getItemType'> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  keyOf: (item: Item) => string;
  empty: EmptyStateProps;
  header?: ReactElement | null;
  /** Cards have a gutter and gaps; rows run edge to edge with a line between them. */
  layout?: 'cards' | 'rows';
}

const Gap = (): ReactElement => <View className="h-2" />;
const cardPadding = { paddingHorizontal: 16, paddingVertical: 12 };
// New items belong at the top, in view; FlashList would hold the old first row in place.
const followTop = { disabled: true };

/** An endless list with pull to refresh, and its loading, empty and error states. */
export function PagedList<Item>({
  query,
  renderItem,
  keyOf,
  empty,
  header,
  layout = 'cards',
  ...props
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);

  async function refresh(): Promise<void> {
    setPulled(true);
    await query.refresh();
    setPulled(false);
  }

  // Offline, the screen's banner already says why the list is stale.
  const failed = online && query.error && query.items && !query.isFetching;
  const failure = (retry: () => unknown): ReactElement => (
    <Notice
      tone="danger"
      className="my-2"
      message={errorText(query.error)}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );

  return (
    <FlashList
      data={query.items}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={keyOf}
      ItemSeparatorComponent={layout === 'cards' ? Gap : Divider}
      contentContainerStyle={layout === 'cards' ? cardPadding : undefined}
      maintainVisibleContentPosition={followTop}
      keyboardShouldPersistTaps="handled"
      refreshing={pulled}
      onRefresh={refresh}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <>
          {header}
          {failed && !query.loadMoreFailed ? failure(query.refresh) : null}
        </>
      }
      ListEmptyComponent={
        <QueryState query={{ ...query, data: query.items, refetch: query.refresh }}>
          {() => <EmptyState {...empty} />}
        </QueryState>
      }
      ListFooterComponent={
        <>
          {query.isLoadingMore && <Spinner />}
          {failed && query.loadMoreFailed ? failure(query.loadMore) : null}
        </>
      }
      {...props}
    />
  );
}
