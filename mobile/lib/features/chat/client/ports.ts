import type { RouteInput, RouteKey, RouteOutput } from '@art-jobs/contract/api';
import type {
  APPLICATION_CHANGED,
  ApplicationChanged,
} from '@art-jobs/contract/applications/events';
import type { ClientEvents, ServerEvents } from '@art-jobs/contract/chat/events';
import type { Storage } from '@/lib/platform/storage';

export type IncomingEvents = ServerEvents &
  Record<typeof APPLICATION_CHANGED, (change: ApplicationChanged) => void>;

/** One connection. It never reconnects or buffers by itself. */
export interface Link {
  emit<Name extends keyof ClientEvents>(name: Name, ...args: Parameters<ClientEvents[Name]>): void;
  close(): void;
}

export interface LinkListener {
  opened(): void;
  closed(reason: 'tokenRefused' | 'lost'): void;
  events: IncomingEvents;
}

export type ChatTransport = (token: string, listener: LinkListener) => Link;

/** Rejects with an `ApiError`. */
export type Request = <Key extends RouteKey>(
  route: Key,
  input: RouteInput<Key>,
) => Promise<RouteOutput<Key>>;

export interface Tokens {
  fresh(): Promise<string>;
  renew(refused: string): Promise<string>;
}

/** The queued copies of images. `File` is a handle that survives JSON. */
export interface QueuedFiles<File> {
  /** Resolves with the media path. */
  upload(file: File, onProgress: (fraction: number) => void): Promise<string>;
  discard(file: File): unknown;
}

export type ChatStorage = Pick<Storage, 'set' | 'remove' | 'entries'>;

export const defaultTimes = {
  firstRetryMs: 500,
  longestRetryMs: 30_000,
  connectMs: 10_000,
  probeEveryMs: 20_000,
  probeAnswerMs: 5000,
  ackMs: 8000,
  /** How long a missing message may take to arrive by itself before it is fetched. */
  gapMs: 300,
  saveMs: 500,
};
export type Times = typeof defaultTimes;

/** All that the client knows of the device and the network. */
export interface ChatPorts<File> {
  userId: string;
  transport: ChatTransport;
  request: Request;
  tokens: Tokens;
  /** The account's own. */
  storage: ChatStorage;
  files: QueuedFiles<File>;
  newId(): string;
  times?: Partial<Times>;
}
