import { StatusBar } from 'expo-status-bar';
import type { MediaKind } from '@art-jobs/contract/vocabulary';
import { useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useCloseOnLeave } from '@/components/ui/useCloseOnLeave';
import { useTranslation } from '@/lib/i18n';
import { Picture } from './Picture';
import { VideoPlayer } from './VideoPlayer';
import { Zoomable } from './Zoomable';

export interface ViewerItem {
  mediaUrl: string;
  kind?: MediaKind;
  /** Shown while the full image loads. */
  thumbUrl?: string;
  caption?: string;
}

interface MediaViewerProps {
  items: ViewerItem[];
  startAt?: number;
  onClose: () => void;
}

function FullImage({ item, onSwipe }: { item: ViewerItem; onSwipe: (step: number) => void }) {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  if (failed) {
    return (
      <Text role="alert" tone="on-primary" className="m-auto px-8 text-center">
        {t('media.unavailable')}
      </Text>
    );
  }
  return (
    <Zoomable onSwipe={onSwipe}>
      {item.thumbUrl ? <Picture url={item.thumbUrl} contentFit="contain" /> : null}
      <Picture
        url={item.mediaUrl}
        alt={item.caption || t('media.image')}
        contentFit="contain"
        onError={() => setFailed(true)}
      />
    </Zoomable>
  );
}

/** Images and videos on the whole screen. It is open while it is mounted. */
export function MediaViewer({ items, startAt = 0, onClose }: MediaViewerProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(startAt);
  useCloseOnLeave(onClose);
  const item = items[index];
  const move = (step: number): void => setIndex(items[index + step] ? index + step : index);
  const stepButton = (step: 1 | -1): ReactElement => (
    <IconButton
      icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
      label={t(step < 0 ? 'media.previous' : 'media.next')}
      color="on-primary"
      disabled={!items[index + step]}
      onPress={() => move(step)}
    />
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('media.viewer')}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="flex-row justify-end p-2">
          <IconButton icon="close" color="on-primary" label={t('common.close')} onPress={onClose} />
        </View>
        <View key={item?.mediaUrl} className="flex-1">
          {item?.kind === 'video' ? (
            <VideoPlayer url={item.mediaUrl} label={item.caption || t('media.video')} autoPlay />
          ) : (
            item && <FullImage item={item} onSwipe={move} />
          )}
        </View>
        <View className="min-h-14 items-center gap-1 p-2">
          {item?.caption ? (
            <Text variant="prose" tone="on-primary" className="px-2 text-center">
              {item.caption}
            </Text>
          ) : null}
          {items.length > 1 && (
            <View className="flex-row items-center gap-4">
              {stepButton(-1)}
              <Text tone="on-primary" aria-live="polite">{`${index + 1} / ${items.length}`}</Text>
              {stepButton(1)}
            </View>
          )}
        </View>
      </View>
    </Modal>
  );
}
