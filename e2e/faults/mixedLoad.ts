import { setTimeout as sleep } from 'node:timers/promises';
import { PIANO_JOB } from '@art-jobs/server/testing/fixtures';
import { noisyJpeg, uploadImage } from '@art-jobs/server/testing/mediaSamples';
import { waitFor } from '@art-jobs/server/testing/processes/child';
import type { TestClient } from '@art-jobs/server/testing/testClient';
import { connectDevice, type ChatDevice } from './chatDevice';
import type { Node } from './installs';
import { createLedger, type Ledger } from './ledger';
import { accessTokenOf, clientOf, type Pair } from './people';

export interface Person {
  api: TestClient;
  device: ChatDevice;
}

export interface ActivePair {
  seeker: Person;
  employer: Person;
  conversationId: string;
}

export interface MixedLoad {
  pairs: ActivePair[];
  ledger: Ledger;
  /** Attempts that failed so far, by activity. */
  failures: Record<Activity, number>;
  /** Resolves once every pair has done every activity, start to finish, since the call. */
  untilAllSucceed(): Promise<void>;
  stop(): Promise<void>;
}

type Activity = keyof typeof ACTIVITIES;

const ACTIVITIES = {
  async feed({ seeker }: ActivePair) {
    await seeker.api.call('GET /jobs');
  },
  async apply({ seeker, employer }: ActivePair, ledger: Ledger) {
    const job = await employer.api.call('POST /jobs', { body: PIANO_JOB });
    const params = { id: job.id };
    ledger.addJob(employer.api, job.id);
    ledger.addApplication(
      seeker.api,
      (await seeker.api.call('POST /jobs/:id/applications', { params })).id,
    );
    await employer.api.call('PATCH /jobs/:id', { params, body: { state: 'closed' } });
  },
  async chat({ seeker, employer, conversationId }: ActivePair, ledger: Ledger) {
    for (const { api, device } of [seeker, employer]) {
      const body = `你好 ${Math.random()}`;
      ledger.addMessage(api, conversationId, {
        ...(await device.send(conversationId, body)),
        body,
      });
    }
  },
  async upload({ seeker }: ActivePair, ledger: Ledger) {
    ledger.addUpload(seeker.api, await uploadImage(seeker.api, await noisyJpeg()));
  },
};

const PAUSE_MS: Record<Activity, number> = { feed: 100, apply: 300, chat: 100, upload: 400 };

/** Keeps every pair browsing, applying, chatting and uploading. With two nodes, one side uses each. */
export function startMixedLoad(nodes: Node[], seeded: Pair[]): MixedLoad {
  const pairs = seeded.map(({ seeker, employer, conversationId }, index): ActivePair => {
    const join = (session: Pair['seeker'], turn: number): Person => {
      const node = nodes[turn % nodes.length]!;
      return {
        api: clientOf(node, session),
        device: connectDevice(node.url, () => accessTokenOf(node.url, session)),
      };
    };
    return { seeker: join(seeker, index), employer: join(employer, index + 1), conversationId };
  });
  const ledger = createLedger();
  const failures = { feed: 0, apply: 0, chat: 0, upload: 0 };
  const loops = pairs.flatMap((pair) =>
    (Object.keys(ACTIVITIES) as Activity[]).map((activity) => ({
      pair,
      activity,
      lastGoodStart: 0,
      lastError: undefined as unknown,
    })),
  );
  let isRunning = true;

  const running = loops.map(async (loop) => {
    while (isRunning) {
      const startedAt = performance.now();
      try {
        await ACTIVITIES[loop.activity](loop.pair, ledger);
        loop.lastGoodStart = startedAt;
      } catch (error) {
        if (isRunning) failures[loop.activity] += 1;
        loop.lastError = error;
      }
      await sleep(PAUSE_MS[loop.activity]);
    }
  });

  return {
    pairs,
    ledger,
    failures,
    async untilAllSucceed() {
      const since = performance.now();
      await waitFor('the load to heal', () => {
        const stuck = loops.find((loop) => loop.lastGoodStart < since);
        if (stuck)
          throw new Error(`${stuck.activity} is still failing`, { cause: stuck.lastError });
        return true;
      });
    },
    async stop() {
      isRunning = false;
      for (const { seeker, employer } of pairs)
        [seeker, employer].forEach(({ device }) => device.close());
      await Promise.all(running);
    },
  };
}
