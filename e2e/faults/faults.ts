import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { waitFor } from '@art-jobs/server/testing/processes/child';
import { connectDevice } from './chatDevice';
import type { Node } from './installs';
import { accessTokenOf } from './people';
import type { Stage, Store } from './stage';

export interface Fault {
  name: string;
  stores: Store[];
  /** Breaks something and takes the cause away again. Resolves with when it did so. */
  inject(stage: Stage): Promise<number>;
}

export interface Outcome {
  /** Writes that were acknowledged and then read back. */
  acknowledged: number;
  /** From the end of the fault until every user had succeeded at everything again. */
  healedInMs: number;
}

async function killAndStart(node: Node): Promise<void> {
  await node.process().stop('SIGKILL');
  await node.start();
}

function untilFailing(
  { load }: Stage,
  activity: keyof Stage['load']['failures'],
): Promise<unknown> {
  const before = load.failures[activity];
  return waitFor(`the fault to reach ${activity}`, () => load.failures[activity] >= before + 5);
}

/** The system then refuses every write to a file, as on a full disk. */
function limitFileSize(node: Node, bytes: number | 'unlimited'): void {
  execFileSync('prlimit', ['--pid', String(node.process().pid), `--fsize=${bytes}:`]);
}

export const FAULTS: Fault[] = [
  {
    name: 'kill -9 of a server',
    stores: ['embedded', 'postgres'],
    async inject({ nodes, load, scale }: Stage): Promise<number> {
      for (let kill = 0; kill < scale.kills; kill++) {
        await load.untilAllSucceed();
        await sleep(randomInt(500));
        await killAndStart(nodes[kill % nodes.length]!);
      }
      return performance.now();
    },
  },
  {
    name: 'PostgreSQL crashes and restarts',
    stores: ['postgres'],
    async inject(stage: Stage): Promise<number> {
      await stage.services!.postgres.stop();
      await untilFailing(stage, 'apply');
      await stage.services!.postgres.start();
      return performance.now();
    },
  },
  {
    name: 'Redis crashes and restarts',
    stores: ['postgres'],
    async inject({ services, load }: Stage): Promise<number> {
      const { seeker, employer, conversationId } = load.pairs[0]!;
      const disconnects = employer.device.disconnects();
      await services!.redis.stop();
      await load.untilAllSucceed();
      const { clientId } = await seeker.device.send(conversationId, 'Sent while Redis is down');
      await services!.redis.start();
      const endedAt = performance.now();
      await waitFor('the message on the other process', () =>
        employer.device.received.has(clientId),
      );
      assert.equal(employer.device.disconnects(), disconnects, 'the receiver was disconnected');
      return endedAt;
    },
  },
  {
    name: 'S3 refuses writes',
    stores: ['postgres'],
    async inject(stage: Stage): Promise<number> {
      const others = (): number[] => [stage.load.failures.feed, stage.load.failures.apply];
      const before = others();
      await stage.services!.s3.setWritable(stage.settings.S3_BUCKET!, false);
      await untilFailing(stage, 'upload');
      assert.deepEqual(others(), before, 'more than uploads failed');
      await stage.services!.s3.setWritable(stage.settings.S3_BUCKET!, true);
      return performance.now();
    },
  },
  {
    name: 'the disk refuses writes',
    stores: process.platform === 'linux' ? ['embedded'] : [],
    async inject(stage: Stage): Promise<number> {
      limitFileSize(stage.nodes[0]!, 0);
      await Promise.all([untilFailing(stage, 'upload'), untilFailing(stage, 'apply')]);
      limitFileSize(stage.nodes[0]!, 'unlimited');
      return performance.now();
    },
  },
  {
    name: 'a crowd reconnects at once',
    stores: ['embedded', 'postgres'],
    async inject({ nodes, crowd }: Stage): Promise<number> {
      const node = nodes[0]!;
      const devices = crowd.map((session) =>
        connectDevice(node.url, () => accessTokenOf(node.url, session)),
      );
      const untilAllConnected = (): Promise<unknown> =>
        waitFor('the crowd', () => devices.every(({ socket }) => socket.connected), 180_000);
      try {
        await untilAllConnected();
        // Held back, so that they all come in the same instant and not spread by their back-off.
        for (const { socket } of devices) socket.io.reconnection(false);
        await killAndStart(node);
        const endedAt = performance.now();
        for (const { socket } of devices) {
          socket.io.reconnection(true);
          socket.connect();
        }
        await untilAllConnected();
        return endedAt;
      } finally {
        for (const device of devices) device.close();
      }
    },
  },
];

/** Throws unless the servers heal by themselves and still have all that they acknowledged. */
export async function survive(fault: Fault, stage: Stage): Promise<Outcome> {
  try {
    const endedAt = await fault.inject(stage);
    await stage.load.untilAllSucceed();
    const healedInMs = performance.now() - endedAt;
    return { healedInMs, acknowledged: await stage.load.ledger.audit() };
  } catch (error) {
    for (const node of stage.nodes) console.error(node.process().output().slice(-3000));
    throw error;
  }
}
