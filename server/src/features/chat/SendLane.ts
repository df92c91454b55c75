import type { MessageError } from '@art-jobs/contract/chat/events';
import type { ParsedSend } from '@art-jobs/contract/chat/messages';
import { limits } from '@art-jobs/contract/limits';
import type { Context } from '../../platform/feature';
import { ApiError } from '../../platform/http/ApiError';
import type { RateLimiter } from '../../platform/rateLimiter';
import { announceMessage, devicesOf, type Audience } from './announce';
import { ackOf, type Appended } from './append';
import { isBadValue, isTemporary, type GroupCommit } from './groupCommit';
import { sendMessage, textDraft, type TextSend } from './sendMessage';

export interface LaneServices {
  context: Context;
  groupCommit: GroupCommit;
  limiter: RateLimiter;
}

/** Longer than the sends that left before a refusal arrived usually take to get here. */
const SHORTEST_WAIT_MS = 1000;

/**
 * One socket's sends, stored in the order they came. Once one must be sent again, the lane holds:
 * later ones get the same refusal until it returns, or until the client has waited and moved on.
 */
export class SendLane {
  private admissions: Promise<void> = Promise.resolve();
  private readonly waiting: ParsedSend[] = [];
  private isStoring = false;
  private hold: { clientId: string; error: ApiError; until: number } | null = null;

  constructor(
    private readonly services: LaneServices,
    private readonly socket: Audience,
    private readonly userId: string,
  ) {}

  accept(send: ParsedSend, isPipelined: boolean): void {
    this.admissions = this.admissions.then(() => this.admit(send, isPipelined));
  }

  private now(): number {
    return this.services.context.clock.now().getTime();
  }

  private async admit(send: ParsedSend, isPipelined: boolean): Promise<void> {
    if (this.hold) {
      const hasMovedOn = !isPipelined && this.now() >= this.hold.until;
      if (send.clientId !== this.hold.clientId && !hasMovedOn) return this.defer(send);
      this.hold = null;
    }
    const waitMs = await this.services.limiter.consume(this.userId);
    if (waitMs > 0 && !this.hold) {
      const { points: limit, seconds } = limits.messagesPerUser;
      this.holdAt(send, new ApiError('message_limit', { limit, seconds }), waitMs);
    }
    // A commit may also have failed while the limiter was answering.
    if (this.hold) return this.defer(send);
    this.waiting.push(send);
    if (!this.isStoring) void this.storeWaiting();
  }

  private holdAt({ clientId }: ParsedSend, error: ApiError, waitMs = 0): void {
    this.hold = { clientId, error, until: this.now() + Math.max(waitMs, SHORTEST_WAIT_MS) };
  }

  private defer({ clientId }: ParsedSend): void {
    const { error, until } = this.hold!;
    const retryAfterMs = Math.max(until - this.now(), SHORTEST_WAIT_MS);
    this.refuse({ clientId, ...error.details, retryAfterMs });
  }

  private refuse(error: MessageError): void {
    this.socket.emit('message.error', error);
  }

  /** A run of texts joins the group commit; any other type takes a transaction of its own. */
  private async storeWaiting(): Promise<void> {
    this.isStoring = true;
    while (this.waiting.length > 0) {
      const firstCard = this.waiting.findIndex(({ type }) => type !== 'text');
      const sends = this.waiting.splice(0, firstCard < 0 ? Infinity : Math.max(firstCard, 1));
      const results =
        firstCard === 0
          ? [await this.storeCard(sends[0]!)]
          : await this.services.groupCommit.submit(
              sends.map((send) => textDraft(this.userId, send as TextSend)),
            );
      this.answer(sends, results);
    }
    this.isStoring = false;
  }

  private async storeCard(send: ParsedSend): Promise<Appended> {
    const { context } = this.services;
    try {
      return await sendMessage(context, this.userId, send);
    } catch (err) {
      if (err instanceof ApiError) return { kind: 'refused', error: err };
      context.log.error({ err }, 'A message could not be stored');
      return { kind: 'refused', error: new ApiError(isBadValue(err) ? 'internal' : 'unavailable') };
    }
  }

  private answer(sends: ParsedSend[], results: Appended[]): void {
    const { context } = this.services;
    const deferred: ParsedSend[] = [];
    results.forEach((result, place) => {
      const send = sends[place]!;
      if (result.kind === 'refused') {
        if (isTemporary(result)) deferred.push(send);
        else this.refuse({ clientId: send.clientId, ...result.error.details });
        return;
      }
      this.socket.emit('message.ack', ackOf(result));
      if (result.kind === 'stored' && send.type === 'text') announceMessage(context, result);
      // The first try may have been stored by a process that died before it could tell anyone.
      if (result.kind === 'repeat' && result.peerId) {
        const { conversationId } = send;
        devicesOf(context, this.userId, result.peerId).emit('conversation.changed', {
          conversationId,
        });
      }
    });
    if (!deferred[0]) return;
    this.holdAt(deferred[0], new ApiError('unavailable'));
    for (const send of [...deferred, ...this.waiting.splice(0)]) this.defer(send);
  }
}
