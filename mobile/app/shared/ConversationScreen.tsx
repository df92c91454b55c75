import type { ReactElement } from 'react';
import { ConversationView } from '@/components/chat/thread/ConversationView';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useConversation } from '@/lib/features/chat/useConversation';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '../routes';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { t } = useTranslation();
  const query = useConversation(route.params.conversationId);
  if (query.data) return <ConversationView key={query.data.id} conversation={query.data} />;
  return (
    <Screen title={t('tab.Messages')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
