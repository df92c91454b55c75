import type { MessageOf } from '@art-jobs/contract/chat/messages';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { MediaViewer } from '@/components/media/MediaViewer';
import { Picture } from '@/components/media/Picture';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useChatClient } from '@/lib/features/chat/accountClient';
import { isStored, type RowSource } from '@/lib/features/chat/rows';
import { useCanRecall } from '@/lib/features/chat/useCanRecall';
import { useCard } from '@/lib/features/chat/useCard';
import { usePreviewUri } from '@/lib/features/media/queuedMedia';
import { useTranslation } from '@/lib/i18n';

const LONG_EDGE = 220;
const SHORTEST_EDGE = 96;

interface Size {
  width: number;
  height: number;
}

/** Known before the picture loads, so the list never jumps. */
function bubbleSize({ width, height }: Size): Size {
  const edge = (length: number): number =>
    Math.max(
      SHORTEST_EDGE,
      Math.round((LONG_EDGE * length) / Math.max(width, height)) || LONG_EDGE,
    );
  return { width: edge(width), height: edge(height) };
}

const frame = 'max-w-[80%] overflow-hidden rounded-card border border-line bg-sunken';

interface LayerProps {
  onMenu: () => void;
}

function StoredImage({
  message,
  onMenu,
}: LayerProps & { message: MessageOf<'image'> }): ReactElement {
  const { t } = useTranslation();
  const { data: card, error, refetch } = useCard(message);
  const canRecall = useCanRecall(message);
  const [isBroken, setBroken] = useState(false);
  const [isOpen, setOpen] = useState(false);
  const failed = isBroken || (!card && error !== null);

  function retry(): void {
    setBroken(false);
    void refetch();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t(failed ? 'chat.message.photoFailed' : 'chat.message.photo')}
        onPress={failed ? retry : () => setOpen(true)}
        onLongPress={onMenu}
        className="flex-1 active:opacity-80"
      >
        {failed ? (
          <View className="flex-1 items-center justify-center gap-1 bg-sunken p-2">
            <Icon name="refresh" />
            <Text variant="caption" tone="muted" className="text-center">
              {t('chat.message.photoFailed')}
            </Text>
          </View>
        ) : (
          card && <Picture url={card.thumbUrl} onError={() => setBroken(true)} />
        )}
      </Pressable>
      {canRecall && (
        <IconButton
          icon="ellipsis-horizontal"
          color="on-primary"
          label={t('chat.message.options')}
          onPress={onMenu}
          className="absolute right-1 top-1 bg-black/50"
        />
      )}
      {isOpen && card && (
        <MediaViewer
          items={[{ mediaUrl: card.url, thumbUrl: card.thumbUrl }]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function UnsentImage({ clientId, onMenu }: LayerProps & { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const progress = useStore(useChatClient().outbox.progress, (uploads) => uploads[clientId]);
  return (
    <Pressable
      role="button"
      aria-label={t('chat.message.photo')}
      onPress={onMenu}
      className="flex-1 items-center justify-center active:opacity-80"
    >
      {progress !== undefined && (
        <View className="rounded-full bg-black/70 px-3 py-1">
          <Text variant="tag" tone="on-primary">{`${Math.round(progress * 100)}%`}</Text>
        </View>
      )}
    </Pressable>
  );
}

export function ImageBubble({ source, onMenu }: LayerProps & { source: RowSource }): ReactElement {
  const message = isStored(source) && source.type === 'image' ? source : undefined;
  // The picked file stays underneath, so nothing flashes while the server's copy loads.
  const [file] = useState(
    !isStored(source) && source.content.type === 'image' ? source.content.file : undefined,
  );
  const preview = usePreviewUri(file);
  return (
    <View className={frame} style={bubbleSize(message?.meta ?? file ?? { width: 1, height: 1 })}>
      {preview && <Picture url={preview} />}
      {message ? (
        <StoredImage message={message} onMenu={onMenu} />
      ) : (
        <UnsentImage clientId={source.clientId} onMenu={onMenu} />
      )}
    </View>
  );
}
