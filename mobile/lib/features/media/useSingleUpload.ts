import type { UploadedMedia } from '@art-jobs/contract/media/schemas';
import type { MediaKind } from '@art-jobs/contract/vocabulary';
import { useEffect, useRef, useState } from 'react';
import { pickMedia } from './pickMedia';
import { discardMedia, uploadMedia, type QueuedMedia } from './queuedMedia';

/** A file on its way: `progress` while it is sent, `error` once that has failed. */
export interface PendingUpload {
  media: QueuedMedia;
  progress?: number;
  error?: unknown;
}

interface SingleUpload {
  pending: PendingUpload | undefined;
  pick: () => Promise<void>;
  retry: () => void;
  cancel: () => void;
}

/** Picks and uploads one file, such as a photo or a licence. `attach` gets the result and may throw. */
export function useSingleUpload(
  kind: MediaKind,
  attach: (uploaded: UploadedMedia) => unknown,
): SingleUpload {
  const [pending, setPending] = useState<PendingUpload>();
  const current = useRef<{ media: QueuedMedia; request: AbortController }>(undefined);

  function release(): void {
    current.current?.request.abort();
    if (current.current) void discardMedia(current.current.media);
    current.current = undefined;
  }
  useEffect(() => release, []);

  function cancel(): void {
    release();
    setPending(undefined);
  }

  async function send(media: QueuedMedia): Promise<void> {
    const request = new AbortController();
    current.current = { media, request };
    const report = (state: Omit<PendingUpload, 'media'>): void => {
      if (!request.signal.aborted) setPending({ media, ...state });
    };
    report({ progress: 0 });
    try {
      await attach(await uploadMedia(media, (progress) => report({ progress }), request.signal));
      if (!request.signal.aborted) cancel();
    } catch (error) {
      report({ error });
    }
  }

  return {
    pending,
    cancel,
    retry: () => void (pending && send(pending.media)),
    async pick() {
      const [media] = await pickMedia([kind]);
      if (!media) return;
      release();
      await send(media);
    },
  };
}
