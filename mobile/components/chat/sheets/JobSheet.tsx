import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { useChatClient } from '@/lib/features/chat/accountClient';
import { formatCity } from '@/lib/format/city';
import { formatSalary } from '@/lib/format/salary';
import { useTranslation } from '@/lib/i18n';
import type { ChatSheetProps } from './openSheet';

export function JobSheet({ conversation, onClose }: ChatSheetProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useChatClient();
  const jobs = usePagedQuery('GET /me/jobs', { query: { state: 'open' } }, { persist: true });

  function send(jobId: string): void {
    void outbox.add(conversation.id, { type: 'job', meta: { jobId } });
    onClose();
  }

  return (
    <Sheet visible onClose={onClose} title={t('chat.job.choose')}>
      <QueryState query={{ ...jobs, data: jobs.items, refetch: jobs.refresh }}>
        {(items) =>
          items.length === 0 ? (
            <Text tone="muted">{t('chat.job.none')}</Text>
          ) : (
            <ListGroup>
              {items.map((job) => (
                <ListRow
                  key={job.id}
                  title={job.title}
                  subtitle={`${formatSalary(job)} · ${formatCity(job.city)}`}
                  onPress={() => send(job.id)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
      {jobs.hasMore && (
        <Button
          variant="ghost"
          label={t('common.more')}
          loading={jobs.isLoadingMore}
          onPress={jobs.loadMore}
        />
      )}
    </Sheet>
  );
}
