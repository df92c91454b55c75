import { useState, type ReactElement } from 'react';
import { InboxFilters } from '@/components/chat/inbox/InboxFilters';
import { InboxRow } from '@/components/chat/inbox/InboxRow';
import { Button } from '@/components/ui/Button';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useInbox, type InboxView } from '@/lib/features/chat/useInbox';
import { useIsReconnecting } from '@/lib/features/chat/useIsReconnecting';
import { useTranslation } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import { openTab, useAppNavigation } from '../navigation/navigationRef';

const everything: InboxView = { q: '' };

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSeeker = useMe().role === 'seeker';
  const [view, setView] = useState(everything);
  const inbox = useInbox(view);

  const noMatch: EmptyStateProps = {
    icon: 'search',
    title: t('chat.inbox.noMatch'),
    action: { label: t('chat.inbox.showAll'), onPress: () => setView(everything) },
  };
  const noChats: EmptyStateProps = {
    icon: 'chatbubbles-outline',
    title: t('chat.inbox.empty'),
    message: t(isSeeker ? 'chat.inbox.emptySeeker' : 'chat.inbox.emptyEmployer'),
    action: {
      label: t(isSeeker ? 'chat.inbox.browseJobs' : 'chat.inbox.browseCandidates'),
      onPress: () => openTab(isSeeker ? 'Jobs' : 'Candidates'),
    },
  };

  return (
    <Screen
      scroll={false}
      title={t('tab.Messages')}
      subtitle={useIsReconnecting() ? t('chat.connecting') : undefined}
      actions={
        <Button
          variant="ghost"
          size="small"
          icon="calendar-outline"
          label={t('chat.interviews.title')}
          onPress={() => navigation.navigate('Interviews')}
        />
      }
      toolbar={<InboxFilters view={view} onChange={setView} />}
    >
      <PagedList
        layout="rows"
        query={inbox}
        keyOf={({ id }) => id}
        renderItem={(conversation) => <InboxRow conversation={conversation} />}
        empty={Object.values(view).some(Boolean) ? noMatch : noChats}
      />
    </Screen>
  );
}
