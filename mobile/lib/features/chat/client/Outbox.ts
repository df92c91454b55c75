import type { MessageError } from '@art-jobs/contract/chat/events';
import type { MessageSend } from '@art-jobs/contract/chat/messages';
import type { ErrorDetails } from '@art-jobs/contract/errors';
import { createStore } from 'zustand/vanilla';
import { isApiError } from '@/lib/api/ApiError';
import type { Connection } from './Connection';
import { OutboxQueue, type Content, type Outgoing } from './OutboxQueue';
import type { ChatPorts, Times } from './ports';
import { isPassing, retryDelay, Timers } from './timers';

const isWaiting = ({ refusal, seq }: Outgoing<unknown>): boolean => !refusal && seq === undefined;

/**
 * Sends each conversation's messages one at a time, each until it is acked or refused. So no
 * message can overtake another, whatever is lost, repeated or restarted.
 */
export class Outbox<File> {
  readonly queue: OutboxQueue<File>;
  /** From 0 to 1, by `clientId`, while an image uploads. */
  readonly progress = createStore<Record<string, number>>(() => ({}));
  /** An entry is not sent again while the timer of its `clientId` runs. */
  private readonly timers = new Timers();
  private uploadFailures = 0;
  private isSending = false;

  constructor(
    private readonly ports: ChatPorts<File>,
    private readonly connection: Connection,
    private readonly times: Times,
  ) {
    this.queue = new OutboxQueue(ports.storage);
  }

  get unsent(): Outgoing<File>[] {
    return this.queue.entries.filter(({ seq }) => seq === undefined);
  }

  /** Resolves once the message is stored on the device. */
  add(conversationId: string, content: Content<File>): Promise<void> {
    const saved = this.queue.append({ conversationId, clientId: this.ports.newId(), content });
    this.sendNext();
    return saved;
  }

  /** Queues a refused message again, as the newest. */
  retry(clientId: string): void {
    const entry = this.queue.find(clientId);
    if (!entry?.refusal) return;
    void this.queue.append({ ...entry, refusal: undefined });
    this.sendNext();
  }

  remove(clientId: string): void {
    const entry = this.queue.find(clientId);
    if (!entry) return;
    this.timers.cancel(clientId);
    this.queue.remove(clientId);
    if (entry.content.type === 'image') this.ports.files.discard(entry.content.file);
    this.sendNext();
  }

  /** For each new link. */
  async resume(): Promise<void> {
    this.isSending = false;
    // What an unreadable store holds is picked up at the next link.
    await this.queue.reload().catch(() => undefined);
    this.timers.cancelAll();
    this.isSending = true;
    this.sendNext();
  }

  acknowledge(clientId: string, seq: number): void {
    const entry = this.queue.find(clientId);
    if (!entry) return;
    this.timers.cancel(clientId);
    void this.queue.put({ ...entry, seq, refusal: undefined });
    this.sendNext();
  }

  refuse({ clientId, retryAfterMs, ...refusal }: MessageError): void {
    const entry = this.queue.find(clientId);
    if (!entry || !isWaiting(entry)) return;
    if (retryAfterMs !== undefined) return this.wait(entry, retryAfterMs);
    this.timers.cancel(entry.clientId);
    void this.queue.put({ ...entry, refusal });
    this.sendNext();
  }

  stop(): void {
    this.timers.stop();
  }

  private wait({ clientId }: Outgoing<File>, delayMs: number): void {
    this.timers.start(clientId, delayMs, () => this.sendNext());
  }

  private sendNext(): void {
    if (!this.isSending || !this.connection.isOnline) return;
    const busy = new Set<string>();
    for (const entry of this.queue.entries) {
      const { conversationId, clientId, content } = entry;
      if (!isWaiting(entry) || busy.has(conversationId)) continue;
      busy.add(conversationId);
      if (this.timers.isRunning(clientId) || clientId in this.progress.getState()) continue;
      if (content.type === 'image' && !content.meta) void this.upload(entry, content.file);
      else this.transmit(entry);
    }
  }

  private transmit({ conversationId, clientId, content }: Outgoing<File>): void {
    this.timers.start(clientId, this.times.ackMs, () => {
      this.connection.checkNow();
      this.sendNext();
    });
    const sent = content.type === 'image' ? { type: 'image', meta: content.meta } : content;
    this.connection.emit('message.send', { ...sent, conversationId, clientId } as MessageSend);
  }

  private async upload(entry: Outgoing<File>, file: File): Promise<void> {
    const { clientId } = entry;
    const report = (fraction: number): void => this.progress.setState({ [clientId]: fraction });
    report(0);
    try {
      const mediaPath = await this.ports.files.upload(file, report);
      this.uploadFailures = 0;
      const current = this.queue.find(clientId);
      const content = { type: 'image', file, meta: { mediaPath } } as const;
      if (current) await this.queue.put({ ...current, content });
    } catch (error) {
      if (isPassing(error)) this.wait(entry, retryDelay(this.uploadFailures++, this.times));
      else this.refuse({ clientId, ...refusalOf(error) });
    }
    this.progress.setState(({ [clientId]: _done, ...others }) => others, true);
    this.sendNext();
  }
}

/** Anything but the server's refusal means that the queued copy could not be read. */
function refusalOf(error: unknown): ErrorDetails {
  if (!isApiError(error)) return { code: 'not_found', message: 'Not found' };
  const { code, message, values, problems } = error;
  return { code, message, values, problems } as ErrorDetails;
}
