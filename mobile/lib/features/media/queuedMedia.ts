import { mediaErrors } from '@art-jobs/contract/media/errors';
import type { UploadedMedia } from '@art-jobs/contract/media/schemas';
import { fillTemplate, type TemplateValues } from '@art-jobs/contract/template';
import type { MediaKind } from '@art-jobs/contract/vocabulary';
import { useEffect, useState } from 'react';
import { upload } from '@/lib/api/api';
import { ApiError } from '@/lib/api/ApiError';
import { appendKeptFile, discardKeptFile, keptFileUri } from '@/lib/platform/keptFiles';

/** A picked file in the device's durable storage. Plain data, so a draft or the outbox can hold it. */
export interface QueuedMedia {
  key: string;
  kind: MediaKind;
  /** 0 where the device cannot read the format. */
  width: number;
  height: number;
  posterKey?: string;
}

/** What the server would answer, for a fault that the device finds first. */
export function mediaRefusal(code: keyof typeof mediaErrors, values?: TemplateValues): ApiError {
  const { status, message } = mediaErrors[code];
  return new ApiError(status, { code, values, message: fillTemplate(message, values) });
}

/** The copy stays on the device until `discardMedia`, so a failed upload can be tried again. */
export async function uploadMedia(
  { key, kind, posterKey }: QueuedMedia,
  onProgress?: (fraction: number) => void,
  signal?: AbortSignal,
): Promise<UploadedMedia> {
  const form = new FormData();
  form.append('kind', kind);
  if (posterKey) await appendKeptFile(form, 'poster', posterKey);
  if (!(await appendKeptFile(form, 'file', key))) throw mediaRefusal('file_broken');
  return upload('POST /media', form, { onProgress, signal });
}

export async function discardMedia({ key, posterKey }: QueuedMedia): Promise<void> {
  await Promise.allSettled([discardKeptFile(key), posterKey && discardKeptFile(posterKey)]);
}

/** An address for showing the image, or the video's poster, before it is uploaded. */
export function usePreviewUri(media: QueuedMedia | undefined): string | undefined {
  const key = media?.kind === 'image' ? media.key : media?.posterKey;
  const [preview, setPreview] = useState<{ key: string; uri: string | null }>();
  useEffect(() => {
    if (!key) return;
    keptFileUri(key).then(
      (uri) => setPreview({ key, uri }),
      () => undefined,
    );
  }, [key]);
  return (preview?.key === key && preview?.uri) || undefined;
}
