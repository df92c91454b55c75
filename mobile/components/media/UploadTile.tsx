import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { usePreviewUri } from '@/lib/features/media/queuedMedia';
import type { PendingUpload } from '@/lib/features/media/useSingleUpload';
import { useTranslation } from '@/lib/i18n';
import { Picture } from './Picture';

interface UploadTileProps {
  upload: PendingUpload;
  onRetry: () => void;
  onCancel: () => void;
}

/** Fills its parent: the file's progress, or Retry once it has stopped. */
export function UploadTile({ upload, onRetry, onCancel }: UploadTileProps): ReactElement {
  const { t } = useTranslation();
  const preview = usePreviewUri(upload.media);
  const percent = upload.progress === undefined ? undefined : Math.round(upload.progress * 100);
  const veil = 'flex-1 items-center justify-end gap-1 bg-black/60 p-3';
  return (
    <View className="flex-1 overflow-hidden rounded-input bg-sunken">
      {preview ? <Picture url={preview} /> : null}
      {percent === undefined ? (
        <Pressable
          role="button"
          aria-label={t('media.retry')}
          onPress={onRetry}
          className={`${veil} active:opacity-70`}
        >
          <Icon name="refresh" size={22} color="on-primary" />
          <Text variant="tag" tone="on-primary">
            {t('common.retry')}
          </Text>
        </Pressable>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('media.uploading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className={veil}
        >
          <Text variant="tag" tone="on-primary">{`${percent}%`}</Text>
          <View className="h-1 self-stretch rounded-full bg-white/30">
            <View className="h-1 rounded-full bg-white" style={{ width: `${percent}%` }} />
          </View>
        </View>
      )}
      <IconButton
        icon="close"
        color="on-primary"
        label={t('media.cancel')}
        onPress={onCancel}
        className="absolute right-0 top-0"
      />
    </View>
  );
}
