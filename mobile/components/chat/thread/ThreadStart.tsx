import type { Side } from '@art-jobs/contract/chat/vocabulary';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { ThreadView } from '@/lib/features/chat/useThread';
import { useTranslation } from '@/lib/i18n';

/** Above the oldest loaded message. Its height is steady, so that the rows under it do not move. */
export function ThreadStart({ thread, side }: { thread: ThreadView; side: Side }): ReactElement {
  const { t } = useTranslation();
  const note = (text: string): ReactElement => (
    <Text variant="caption" tone="muted" className="shrink text-center">
      {text}
    </Text>
  );
  return (
    <View className="min-h-[72px] flex-row items-center justify-center px-6">
      {!thread.hasOlder ? (
        side === 'seeker' && note(t('chat.thread.safety'))
      ) : thread.error ? (
        <>
          {note(t('chat.thread.olderFailed'))}
          <Button
            variant="ghost"
            size="small"
            label={t('common.retry')}
            onPress={thread.loadOlder}
          />
        </>
      ) : (
        <Spinner />
      )}
    </View>
  );
}
