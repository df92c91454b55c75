import { sides } from '@art-jobs/contract/chat/vocabulary';
import { limits } from '@art-jobs/contract/limits';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { QuickReplySheet } from '@/components/chat/QuickReplySheet';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/dialogs';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showError } from '@/lib/api/queryClient';
import { useQuickReplies } from '@/lib/features/chat/useQuickReplies';
import { useTranslation } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import type { ScreenProps } from '../routes';

export function QuickRepliesScreen({ route }: ScreenProps<'QuickReplies'>): ReactElement {
  const { t } = useTranslation();
  const roleSide = useMe().role === 'employer' ? 'employer' : 'seeker';
  const query = useQuickReplies(sides.find((side) => side === route.params?.side) ?? roleSide);
  const { data: replies = [], save } = query;
  const [editedIndex, setEditedIndex] = useState<number>();
  const isFull = replies.length >= limits.quickReplies;

  /** Puts these replies in place of the one at the index. */
  const saveAt = (index: number, ...changed: string[]): Promise<void> =>
    save([...replies.slice(0, index), ...changed, ...replies.slice(index + 1)]);

  async function restore(): Promise<void> {
    const question = {
      title: t('chat.replies.restoreTitle'),
      confirmLabel: t('chat.replies.restore'),
    };
    if (await confirm(question)) await save(null).catch(showError);
  }

  return (
    <Screen
      title={t('chat.replies.title')}
      footer={
        <Button
          icon={isFull ? undefined : 'add'}
          label={
            isFull ? t('chat.replies.full', { max: limits.quickReplies }) : t('chat.replies.add')
          }
          disabled={isFull || !query.data}
          onPress={() => setEditedIndex(replies.length)}
          className="flex-1"
        />
      }
    >
      <Text tone="muted">{t('chat.replies.hint')}</Text>
      <QueryState query={query}>
        {() =>
          replies.length === 0 ? (
            <EmptyState icon="chatbubble-ellipses-outline" title={t('chat.replies.none')} />
          ) : (
            <ListGroup>
              {replies.map((reply, index) => (
                <View key={index} className="flex-row items-center pr-1">
                  <View className="flex-1">
                    <ListRow title={reply} trailing={false} onPress={() => setEditedIndex(index)} />
                  </View>
                  <IconButton
                    icon="trash-outline"
                    color="muted"
                    label={t('chat.replies.remove', { reply })}
                    onPress={() => saveAt(index).catch(showError)}
                  />
                </View>
              ))}
            </ListGroup>
          )
        }
      </QueryState>
      {query.isCustom && (
        <Button variant="ghost" label={t('chat.replies.restore')} onPress={restore} />
      )}
      {editedIndex !== undefined && (
        <QuickReplySheet
          reply={replies[editedIndex]}
          onSave={(reply) => saveAt(editedIndex, reply)}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Screen>
  );
}
