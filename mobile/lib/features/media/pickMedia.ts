import { limits } from '@art-jobs/contract/limits';
import { lengthExcess, pixelExcess, sizeExcess, type Excess } from '@art-jobs/contract/media/rules';
import type { MediaKind } from '@art-jobs/contract/vocabulary';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { confirm } from '@/components/ui/dialogs';
import { isApiError } from '@/lib/api/ApiError';
import { showError } from '@/lib/api/queryClient';
import { t } from '@/lib/i18n';
import { keepFile, sizeOfFile } from '@/lib/platform/keptFiles';
import { openSettings } from '@/lib/platform/openSettings';
import { grabFrame, PICKER_TICKS_PER_SECOND } from '@/lib/platform/video';
import { currentUserId } from '@/stores/session';
import { toast } from '@/stores/toast';
import { mediaRefusal, type QueuedMedia } from './queuedMedia';

type LocalImage = Pick<ImagePickerAsset, 'uri' | 'width' | 'height'>;

function refuseExcess(excess: Excess | null): void {
  if (excess) throw mediaRefusal(excess.code, excess.values);
}

async function keep(uri: string): Promise<string> {
  const key = `${currentUserId()}/${randomUUID()}`;
  await keepFile(key, uri);
  return key;
}

/** A small image, or one that this device cannot read, goes to the server as it is. */
async function shrink(asset: ImagePickerAsset): Promise<LocalImage> {
  const { longEdge } = limits.image;
  if (Math.max(asset.width, asset.height) <= longEdge) return asset;
  const size = asset.width >= asset.height ? { width: longEdge } : { height: longEdge };
  const image = await ImageManipulator.manipulate(asset.uri).resize(size).renderAsync();
  // JPEG would turn what is transparent black.
  const mayBeTransparent = /png|webp|gif|avif/.test(asset.mimeType ?? '');
  return image.saveAsync({
    format: mayBeTransparent ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: 0.9,
  });
}

async function queueImage(asset: ImagePickerAsset): Promise<QueuedMedia> {
  refuseExcess(pixelExcess(asset.width, asset.height));
  const { uri, width, height } = await shrink(asset).catch(() => asset);
  refuseExcess(sizeExcess('image', await sizeOfFile(uri)));
  return { kind: 'image', key: await keep(uri), width, height };
}

async function queueVideo({
  uri,
  width,
  height,
  duration,
}: ImagePickerAsset): Promise<QueuedMedia> {
  // A browser reports no finite length for some recordings; the server measures those.
  const seconds = duration && Number.isFinite(duration) ? duration / PICKER_TICKS_PER_SECOND : 0;
  refuseExcess(lengthExcess(seconds) ?? sizeExcess('video', await sizeOfFile(uri)));
  // The very first frame is often black.
  const posterKey = await grabFrame(uri, Math.min(1, seconds / 2)).then(keep, () => undefined);
  return { kind: 'video', key: await keep(uri), width, height, posterKey };
}

async function explainPermission(): Promise<void> {
  const wantsSettings = await confirm({
    icon: 'images-outline',
    title: t('media.permissionTitle'),
    message: t('media.permissionMessage'),
    confirmLabel: t('media.openSettings'),
    cancelLabel: t('media.notNow'),
  });
  if (wantsSettings) await openSettings();
}

function reportUnusable(error: unknown): void {
  if (isApiError(error)) showError(error);
  else toast(t('media.unreadable'), 'danger');
}

async function choose(kinds: MediaKind[], limit: number): Promise<ImagePickerAsset[]> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) {
    void explainPermission();
    return [];
  }
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: kinds.map((kind) => `${kind}s` as const),
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  // A browser's file dialog knows no limit.
  if (assets && assets.length > limit) toast(t('media.onlyFirst', { count: limit }), 'neutral');
  return assets?.slice(0, limit) ?? [];
}

/**
 * Lets the user pick from the library, and keeps a shrunk copy of each choice. It never rejects:
 * a denied permission, or a file over a limit, is explained to the user and left out.
 */
export async function pickMedia(kinds: MediaKind[], limit = 1): Promise<QueuedMedia[]> {
  const queued: QueuedMedia[] = [];
  for (const asset of (await choose(kinds, limit).catch(reportUnusable)) ?? []) {
    // One at a time: a decoded photo takes tens of megabytes.
    const queue = asset.type === 'video' ? queueVideo : queueImage;
    await queue(asset).then((media) => queued.push(media), reportUnusable);
  }
  return queued;
}
