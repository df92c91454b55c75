import { setTimeout as sleep } from 'node:timers/promises';
import type { MessageAck } from '@art-jobs/contract/chat/events';
import type { ErrorBody } from '@art-jobs/contract/errors';
import type { LooseInput, TestClient } from '@art-jobs/server/testing/testClient';
import { ApiError, unanswered } from '@/lib/api/ApiError';
import type {
  ChatTransport,
  IncomingEvents,
  Link,
  Request,
} from '@/lib/features/chat/client/ports';
import { socketTransport } from '@/lib/features/chat/client/socketTransport';
import type { Dice } from './dice';

export const linkFaults = ['dropped', 'deaf', 'silent'] as const;
/** A deaf link carries sends and no answers. A silent one carries nothing. Neither says so. */
type LinkFault = (typeof linkFaults)[number];

export interface Weather {
  isStormy: boolean;
  /** How often each fault has struck. */
  tally: Record<string, number>;
  onAck(ack: MessageAck): void;
}

/** One device's way to the real server. It loses, repeats and delays what it carries. */
export class BadNetwork {
  private breakLink: (fault: LinkFault) => void = () => undefined;

  constructor(
    private readonly url: string,
    private readonly http: TestClient,
    private readonly dice: Dice,
    private readonly weather: Weather,
  ) {}

  strike(fault: LinkFault): void {
    this.breakLink(fault);
  }

  readonly transport: ChatTransport = (token, listener) => {
    let fault: LinkFault | undefined;
    const relay = (name: string, handle: (payload: unknown) => void) => (payload: unknown) => {
      if (name === 'message.ack') this.weather.onAck(payload as MessageAck);
      const deliver = (): unknown => fault ?? handle(payload);
      if (name === 'message.ack' && this.happens('lost acks', 0.02)) return;
      if (this.happens('late events', 0.02)) return void setTimeout(deliver, this.dice.below(80));
      deliver();
      if (this.happens('repeated events', 0.02)) setTimeout(deliver, this.dice.below(80));
    };
    const events = Object.fromEntries(
      Object.entries(listener.events).map(([name, handle]) => [
        name,
        relay(name, handle as (payload: unknown) => void),
      ]),
    ) as unknown as IncomingEvents;

    const link = socketTransport(this.url)(token, {
      events,
      opened: () => fault ?? listener.opened(),
      closed: (reason) => fault ?? listener.closed(reason),
    });
    this.breakLink = (given) => {
      if (fault) return;
      fault = given;
      this.count(`${given} links`);
      if (given === 'dropped') listener.closed('lost');
    };

    const emit = (name: string, ...args: unknown[]): void => {
      const send = link.emit as (name: string, ...args: unknown[]) => void;
      const guarded = args.map((arg) =>
        typeof arg === 'function' ? (...answer: unknown[]) => fault ?? arg(...answer) : arg,
      );
      if (fault === 'silent') return;
      send(name, ...guarded);
      if (name === 'message.send' && this.happens('repeated sends', 0.02)) send(name, ...args);
    };
    return {
      emit: emit as Link['emit'],
      close() {
        fault ??= 'dropped';
        link.close();
      },
    };
  };

  readonly request: Request = async (route, input) => {
    const reply = await this.http
      .send(route, input as LooseInput)
      .then(async (response) => ({ status: response.status, text: await response.text() }))
      .catch(() => undefined);
    if (this.happens('slow replies', 0.1)) await sleep(this.dice.below(200));
    if (!reply || this.happens('lost replies', 0.03)) throw unanswered('offline');
    const body = reply.text ? JSON.parse(reply.text) : undefined;
    if (reply.status >= 400) throw new ApiError(reply.status, (body as ErrorBody).error);
    return body;
  };

  private happens(name: string, probability: number): boolean {
    const happens = this.weather.isStormy && this.dice.chance(probability);
    if (happens) this.count(name);
    return happens;
  }

  private count(name: string): void {
    this.weather.tally[name] = (this.weather.tally[name] ?? 0) + 1;
  }
}
