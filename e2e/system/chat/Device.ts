import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Session } from '@art-jobs/contract/accounts/schemas';
import { ChatClient } from '@/lib/features/chat/client/ChatClient';
import type { ChatStorage, Times } from '@/lib/features/chat/client/ports';
import { accessTokenOf, clientOf } from '../../faults/people';
import { BadNetwork, type Weather } from './BadNetwork';
import type { Dice } from './dice';

/** The app's own times, shortened so that a run meets many faults. */
const times: Times = {
  firstRetryMs: 20,
  longestRetryMs: 500,
  connectMs: 5000,
  probeEveryMs: 1000,
  probeAnswerMs: 1000,
  ackMs: 500,
  gapMs: 30,
  saveMs: 500,
};

/** A phone that runs the app's real chat client. Only its disk survives a restart. */
export class Device {
  readonly userId: string;
  readonly network: BadNetwork;
  /** Each time that a thread was out of order or had a gap. */
  readonly disorders: string[] = [];
  client: ChatClient<never>;
  private readonly disk = new Map<string, string>();
  private readonly open = new Map<string, () => void>();
  private run = 0;

  constructor(
    private readonly url: string,
    private readonly session: Session,
    readonly conversationIds: string[],
    dice: Dice,
    weather: Weather,
  ) {
    this.userId = session.profile.id;
    this.network = new BadNetwork(url, clientOf({ url }, session), dice, weather);
    this.client = this.launch();
  }

  /** Kills the app, with whatever it was about to store, and starts it again. */
  async restart(): Promise<void> {
    this.client.stop();
    this.open.clear();
    this.client = this.launch();
    await this.client.restored;
  }

  openChat(id: string): void {
    if (this.open.has(id)) return;
    this.open.set(id, this.client.watch(id));
    this.client.sync.refresh(id);
  }

  leaveChat(id: string): void {
    this.open.get(id)?.();
    this.open.delete(id);
  }

  private launch(): ChatClient<never> {
    const token = (): Promise<string> => accessTokenOf(this.url, this.session);
    const client = new ChatClient<never>({
      userId: this.userId,
      transport: this.network.transport,
      request: this.network.request,
      tokens: { fresh: token, renew: token },
      storage: this.storageFor(++this.run),
      files: { upload: (file) => file, discard: () => undefined },
      newId: randomUUID,
      times,
    });
    client.appended.listen(([first]) => {
      const held = client.threads.find(first!.conversationId)?.messages ?? [];
      const wrong = held.find(({ seq }, index) => seq !== held[0]!.seq + index);
      if (wrong) this.disorders.push(`seq ${wrong.seq} of ${wrong.conversationId}`);
    });
    return client;
  }

  private storageFor(run: number): ChatStorage {
    const write = async (change: () => unknown): Promise<void> => {
      await nextTurn();
      if (run === this.run) change();
    };
    return {
      set: (name, value) => write(() => this.disk.set(name, JSON.stringify(value))),
      remove: (name) => write(() => this.disk.delete(name)),
      entries: async (prefix) =>
        Object.fromEntries(
          [...this.disk]
            .filter(([name]) => name.startsWith(prefix))
            .map(([name, json]) => [name.slice(prefix.length), JSON.parse(json)]),
        ),
    };
  }
}
