import { typingTimes } from '@art-jobs/contract/chat/rules';
import { createStore } from 'zustand/vanilla';
import type { Connection } from './Connection';
import { Timers } from './timers';

export class Typing {
  /** Has the id of each conversation in which the other side is typing. */
  readonly store = createStore<Record<string, true>>(() => ({}));
  private readonly timers = new Timers();

  constructor(private readonly connection: Connection) {}

  /** For every keystroke; few of them reach the server. */
  announce(conversationId: string): void {
    const pause = `mine ${conversationId}`;
    if (this.timers.isRunning(pause)) return;
    this.timers.start(pause, typingTimes.repeatMs, () => undefined);
    this.connection.emit('typing', { conversationId });
  }

  show(conversationId: string): void {
    this.store.setState({ [conversationId]: true });
    this.timers.start(conversationId, typingTimes.showMs, () => this.hide(conversationId));
  }

  hide(conversationId: string): void {
    if (!this.store.getState()[conversationId]) return;
    this.store.setState(({ [conversationId]: _hidden, ...others }) => others, true);
  }

  stop(): void {
    this.timers.stop();
  }
}
