import { randomUUID } from 'node:crypto';
import type { MessageError } from '@art-jobs/contract/chat/events';
import type { Message, MessageSend } from '@art-jobs/contract/chat/messages';
import type {
  ChatTransport,
  IncomingEvents,
  Link,
  LinkListener,
} from '@/lib/features/chat/client/ports';
import { actOnTimer } from './actOnTimer';

export const ACK_DELAY_MS = 200;

type Refusal = Omit<MessageError, 'clientId'>;

/** Takes the socket's place: it acks each send after 200 ms, and can misbehave on request. */
export class ChatStandIn {
  /** Everything that the client emitted, but probes. */
  readonly emitted: { name: string; payload: unknown }[] = [];
  readonly stored: Message[] = [];
  /** The token of each attempt to connect. */
  readonly tokens: string[] = [];
  senderId = '';
  lastSeq = 0;
  /** `down` refuses connections; `silent` drops all traffic and says nothing. */
  network: 'up' | 'down' | 'silent' = 'up';
  acceptsToken = (_token: string): boolean => true;
  refusalOf = (_send: MessageSend): Refusal | undefined => undefined;
  private listener?: LinkListener;

  get sends(): MessageSend[] {
    return this.payloadsOf('message.send') as MessageSend[];
  }

  payloadsOf(event: string): unknown[] {
    return this.emitted.filter(({ name }) => name === event).map(({ payload }) => payload);
  }

  /** An event from the server. */
  push<Name extends keyof IncomingEvents>(
    name: Name,
    ...args: Parameters<IncomingEvents[Name]>
  ): void {
    const handle = this.listener?.events[name] as ((...given: unknown[]) => void) | undefined;
    if (this.network === 'up') handle?.(...args);
  }

  goDown(): void {
    this.network = 'down';
    this.listener?.closed('lost');
  }

  readonly transport: ChatTransport = (token, listener) => {
    this.tokens.push(token);
    this.listener = listener;
    const timers: ReturnType<typeof setTimeout>[] = [];
    queueMicrotask(() => {
      if (this.network === 'down') listener.closed('lost');
      else if (!this.acceptsToken(token)) listener.closed('tokenRefused');
      else if (this.network === 'up') listener.opened();
    });

    const emit = (name: string, payload: unknown): void => {
      if (this.network !== 'up') return;
      if (name === 'probe') return (payload as () => void)();
      this.emitted.push({ name, payload });
      if (name !== 'message.send') return;
      const answer = this.accept(payload as MessageSend);
      timers.push(setTimeout(() => actOnTimer(answer), ACK_DELAY_MS));
    };
    return { emit: emit as Link['emit'], close: () => timers.forEach(clearTimeout) };
  };

  /** Commits at once, and returns what answers the sender. */
  private accept(send: MessageSend): () => void {
    const refusal = this.refusalOf(send);
    if (refusal) return () => this.push('message.error', { clientId: send.clientId, ...refusal });

    const repeat = this.stored.find(({ clientId }) => clientId === send.clientId);
    const message = repeat ?? this.store(send);
    const { clientId, id, sentAt, seq } = message;
    return () => {
      this.push('message.ack', { clientId, id, sentAt, seq });
      if (!repeat) this.push('message.new', message);
    };
  }

  private store(send: MessageSend): Message {
    const state = send.type === 'invite' || send.type === 'contact' ? { state: 'pending' } : {};
    const message = {
      body: '',
      ...send,
      meta: { ...('meta' in send && send.meta), ...state },
      id: randomUUID(),
      seq: ++this.lastSeq,
      senderId: this.senderId,
      sentAt: new Date().toISOString(),
    } as Message;
    this.stored.push(message);
    return message;
  }
}

let current = new ChatStandIn();

/** The stand-in behind the app in this test. */
export const chatSocket = (): ChatStandIn => current;

afterEach(() => void (current = new ChatStandIn()));
