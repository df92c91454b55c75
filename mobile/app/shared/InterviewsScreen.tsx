import type { ReactElement } from 'react';
import { InterviewCard } from '@/components/chat/InterviewCard';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { useTranslation } from '@/lib/i18n';

export function InterviewsScreen(): ReactElement {
  const { t } = useTranslation();
  const interviews = usePagedQuery('GET /interviews', {}, { persist: true });
  return (
    <Screen scroll={false} title={t('chat.interviews.title')}>
      <PagedList
        query={interviews}
        keyOf={({ id }) => id}
        renderItem={(interview) => <InterviewCard interview={interview} />}
        empty={{
          icon: 'calendar-outline',
          title: t('chat.interviews.empty'),
          message: t('chat.interviews.emptyHint'),
        }}
      />
    </Screen>
  );
}
