import type { Block } from '@art-jobs/contract/seekers/portfolio';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { askToUnblock } from '@/lib/features/seekers/blocks';
import { formatCity } from '@/lib/format/city';
import { useTranslation } from '@/lib/i18n';

const rounded = { borderRadius: 16 };

/** A swipe to the left, or its button, asks whether to unblock: a slip would expose her. */
export function BlockRow({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation();
  const row = useRef<SwipeableMethods>(null);
  const { name, city } = block;

  async function unblock(): Promise<void> {
    await askToUnblock(block);
    row.current?.close();
  }

  return (
    <Swipeable
      ref={row}
      containerStyle={rounded}
      onSwipeableOpen={unblock}
      renderRightActions={() => (
        <View aria-hidden className="w-28 items-center justify-center rounded-card bg-danger-soft">
          <Text variant="label" tone="danger">
            {t('privacy.unblock')}
          </Text>
        </View>
      )}
    >
      <View className="rounded-card border border-line bg-surface">
        <ListRow
          leading={<Avatar name={name} shape="square" size={36} />}
          title={name}
          subtitle={city ? formatCity(city) : t('privacy.waiting')}
          trailing={
            <IconButton
              icon="remove-circle-outline"
              color="muted"
              label={t('privacy.unblockName', { name })}
              onPress={unblock}
            />
          }
        />
      </View>
    </Swipeable>
  );
}
