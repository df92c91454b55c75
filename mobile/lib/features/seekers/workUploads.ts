import { create } from 'zustand';
import { api } from '@/lib/api/api';
import { isApiError } from '@/lib/api/ApiError';
import { readDraft, useDraft, writeDraft } from '@/stores/drafts';
import { pickMedia } from '../media/pickMedia';
import { discardMedia, uploadMedia, type QueuedMedia } from '../media/queuedMedia';
import type { PendingUpload } from '../media/useSingleUpload';
import { refreshPortfolio, showInPortfolio } from './ownPortfolio';

/** With `mediaPath`, the file is on the server and only attaching it remains. */
type WaitingWork = QueuedMedia & { mediaPath?: string };
type Attempt = Omit<PendingUpload, 'media'> & { request?: AbortController };

const DRAFT = 'waitingWorks';
const none: WaitingWork[] = [];

// Uploads go on when she leaves the screen. After a restart a file has no attempt, and offers Retry.
const useAttempts = create<Record<string, Attempt | undefined>>(() => ({}));
// One at a time, so that works keep the order in which they were picked.
let line = Promise.resolve();

const readWaiting = (): WaitingWork[] => readDraft<WaitingWork[]>(DRAFT) ?? none;

function rememberPath(key: string, mediaPath: string | undefined): void {
  writeDraft(
    DRAFT,
    readWaiting().map((work) => (work.key === key ? { ...work, mediaPath } : work)),
  );
}

export function cancelWorkUpload(media: QueuedMedia): void {
  useAttempts.getState()[media.key]?.request?.abort();
  useAttempts.setState({ [media.key]: undefined });
  const rest = readWaiting().filter(({ key }) => key !== media.key);
  writeDraft(DRAFT, rest.length > 0 ? rest : undefined);
  void discardMedia(media);
}

async function send(key: string, request: AbortController): Promise<void> {
  const work = readWaiting().find((waiting) => waiting.key === key);
  if (!work) return useAttempts.setState({ [key]: undefined });
  const onProgress = (progress: number): void =>
    useAttempts.setState({ [key]: { progress, request } });
  try {
    const { mediaPath = '' } = work.mediaPath
      ? work
      : await uploadMedia(work, onProgress, request.signal);
    rememberPath(key, mediaPath);
    const added = await api('POST /me/works', { body: { mediaPath } });
    showInPortfolio(({ works }) => ({
      works: [...works.filter(({ id }) => id !== added.id), added],
    }));
    cancelWorkUpload(work);
    void refreshPortfolio();
  } catch (error) {
    // The server clears an upload that waits unattached for a day, so the next try sends it again.
    if (isApiError(error, 'invalid')) rememberPath(key, undefined);
    useAttempts.setState({ [key]: { error } });
  }
}

export function startWorkUpload({ key }: QueuedMedia): void {
  const request = new AbortController();
  useAttempts.setState({ [key]: { progress: 0, request } });
  line = line.then(() => send(key, request));
}

export async function addWorks(room: number): Promise<void> {
  const picked = await pickMedia(['image', 'video'], room);
  if (picked.length > 0) writeDraft(DRAFT, [...readWaiting(), ...picked]);
  picked.forEach(startWorkUpload);
}

export function useWorkUploads(): PendingUpload[] {
  const [waiting] = useDraft(DRAFT, none);
  const attempts = useAttempts();
  return waiting.map((media) => ({ media, ...attempts[media.key] }));
}
