import { createStore } from 'zustand/vanilla';
import type { ChatTransport, IncomingEvents, Link, Times, Tokens } from './ports';
import { retryDelay, Timers } from './timers';

export type ConnectionState = 'connecting' | 'online' | 'waiting' | 'stopped';

interface Options {
  transport: ChatTransport;
  tokens: Tokens;
  times: Times;
  events: IncomingEvents;
}

/** Keeps one live link: reconnects with growing delays, and probes for a link that died silently. */
export class Connection {
  readonly state = createStore<ConnectionState>(() => 'waiting');
  private readonly timers = new Timers();
  private link?: Link;
  /** Rises when a link is given up, so that its late callbacks are ignored. */
  private attempt = 0;
  private failures = 0;
  private refusedToken?: string;

  constructor(private readonly options: Options) {}

  get isOnline(): boolean {
    return this.state.getState() === 'online';
  }

  /** Does nothing while offline. */
  readonly emit: Link['emit'] = (name, ...args) => {
    if (this.isOnline) this.link?.emit(name, ...args);
  };

  /** Probes a link that seems open, and otherwise connects without waiting. */
  checkNow(): void {
    if (this.isOnline) return this.probe();
    if (this.state.getState() === 'stopped') return;
    this.failures = 0;
    void this.connect();
  }

  /** Gives the link up, and tries again after a delay. */
  drop(): void {
    if (this.state.getState() === 'stopped') return;
    this.release();
    this.timers.start('retry', retryDelay(this.failures++, this.options.times), () =>
      this.connect(),
    );
    this.state.setState('waiting', true);
  }

  stop(): void {
    this.release();
    this.state.setState('stopped', true);
  }

  private release(): void {
    this.attempt += 1;
    this.timers.cancelAll();
    this.link?.close();
    this.link = undefined;
  }

  private async connect(): Promise<void> {
    const { transport, tokens, times, events } = this.options;
    this.release();
    const { attempt, refusedToken } = this;
    const isCurrent = (): boolean => attempt === this.attempt;
    this.timers.start('answer', times.connectMs, () => this.drop());
    this.state.setState('connecting', true);

    const token = await (refusedToken ? tokens.renew(refusedToken) : tokens.fresh()).catch(
      () => undefined,
    );
    if (!isCurrent()) return;
    if (token === undefined) return this.drop();
    this.refusedToken = undefined;

    this.link = transport(token, {
      events,
      opened: () => {
        if (!isCurrent()) return;
        this.failures = 0;
        this.confirmAlive();
        this.state.setState('online', true);
      },
      closed: (reason) => {
        if (!isCurrent()) return;
        if (reason === 'tokenRefused') this.refusedToken = token;
        this.drop();
      },
    });
  }

  private probe(): void {
    const { attempt } = this;
    this.timers.startUnlessRunning('answer', this.options.times.probeAnswerMs, () =>
      this.connect(),
    );
    this.emit('probe', () => attempt === this.attempt && this.confirmAlive());
  }

  private confirmAlive(): void {
    this.timers.cancel('answer');
    this.timers.start('probe', this.options.times.probeEveryMs, () => this.probe());
  }
}
