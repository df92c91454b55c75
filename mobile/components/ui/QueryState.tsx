import type { ReactElement, ReactNode } from 'react';
import { isApiError } from '@/lib/api/ApiError';
import { errorText } from '@/lib/api/errorText';
import { useTranslation } from '@/lib/i18n';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const status = isApiError(error) ? error.status : undefined;
  if (status === 403 || status === 404) {
    return <EmptyState icon="eye-off-outline" tone="neutral" title={errorText(error)} />;
  }
  return (
    <EmptyState
      icon={status === 0 ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="neutral"
      title={errorText(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, even when stale, or else a spinner or the error with Retry. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return <Spinner />;
}
