import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useChatClient } from '@/lib/features/chat/accountClient';
import { useQuickReplies } from '@/lib/features/chat/useQuickReplies';
import { useTranslation } from '@/lib/i18n';
import type { ChatSheetProps } from './openSheet';

export function RepliesSheet({
  conversation: { id, side },
  onClose,
}: ChatSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { outbox } = useChatClient();
  const { data, error, suggestions } = useQuickReplies(side);
  const replies = data ?? (error ? suggestions : undefined);

  function send(body: string): void {
    void outbox.add(id, { type: 'text', body });
    onClose();
  }

  function edit(): void {
    onClose();
    navigation.navigate('QuickReplies', { side });
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('chat.replies.title')}
      footer={
        <Button
          variant="outline"
          icon="create-outline"
          label={t('common.edit')}
          onPress={edit}
          className="flex-1"
        />
      }
    >
      <View className="gap-2">
        {!replies && <Spinner />}
        {replies?.length === 0 && <Text tone="muted">{t('chat.replies.none')}</Text>}
        {replies?.map((reply, index) => (
          <Pressable
            key={index}
            role="button"
            onPress={() => send(reply)}
            className="min-h-12 justify-center rounded-button bg-sunken px-4 py-3 active:opacity-70"
          >
            <Text variant="prose">{reply}</Text>
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
