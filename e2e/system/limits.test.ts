import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Session } from '@art-jobs/contract/accounts/schemas';
import { limits } from '@art-jobs/contract/limits';
import { PIANO_JOB } from '@art-jobs/server/testing/fixtures';
import { noisyJpeg, uploadForm, uploadImage } from '@art-jobs/server/testing/mediaSamples';
import { nextEvent, type TestClient } from '@art-jobs/server/testing/testClient';
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Output,
  WebMOutputFormat,
} from 'mediabunny';
import sharp from 'sharp';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { embeddedInstall, startNode, withInstall, type Node } from '../faults/installs';
import { startMixedLoad, type MixedLoad } from '../faults/mixedLoad';
import { clientOf, seedPair, times, type Pair } from '../faults/people';
import { cleanupsAfterAll } from './cleanups';

const HEAP_CAP_MB = 192;
/** The whole process: the embedded database, image buffers and worker threads too. */
const MEMORY_CAP_MB = 1280;
const TIME_CAP_MS = 90_000;

const cleanups = cleanupsAfterAll();
let node: Node;
let bystanders: MixedLoad;
let pair: Pair;
let [seeker, employer, visitor]: TestClient[] = [];
let [hoarder, flooder]: Session[] = [];

beforeAll(async () => {
  const settings = await embeddedInstall(cleanups);
  const others = await withInstall(settings, async (server) => {
    pair = await seedPair(server);
    const [full, hasty] = [await server.user(), await server.user()];
    [hoarder, flooder] = [await full.newSession(), await hasty.newSession()];
    await times(4, () => server.image(full));
    await server.context.pool.query('update media set bytes = $1 where owner_id = $2', [
      limits.mediaBytesPerUser / 4,
      full.id,
    ]);
    return seedPair(server);
  });

  const smsWebhook = createServer((_request, response) => response.end()).listen(0, '127.0.0.1');
  await once(smsWebhook, 'listening');
  cleanups.add(() => smsWebhook.close());
  const SMS_WEBHOOK_URL = `http://127.0.0.1:${(smsWebhook.address() as AddressInfo).port}`;
  node = await startNode(
    { ...settings, SMS_WEBHOOK_URL, NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}` },
    cleanups,
  );
  [seeker, employer, visitor] = [
    clientOf(node, pair.seeker),
    clientOf(node, pair.employer),
    clientOf(node),
  ];
  bystanders = startMixedLoad([node], [others]);
  cleanups.add(bystanders.stop);
});

afterEach(async () => {
  expect(node.process().isRunning(), node.process().output()).toBe(true);
  await bystanders.untilAllSucceed();
  expect(bystanders.failures).toEqual({ feed: 0, apply: 0, chat: 0, upload: 0 });
  expect(bystanders.pairs[0].seeker.device.disconnects()).toBe(0);
  if (process.platform !== 'linux') return;
  const peakKb = /VmHWM:\s*(\d+)/.exec(
    readFileSync(`/proc/${node.process().pid}/status`, 'utf8'),
  )![1];
  expect(Number(peakKb) / 1024).toBeLessThan(MEMORY_CAP_MB);
});

/** Repeats a request, several at a time, until one is refused. */
async function untilRefused(
  most: number,
  request: (index: number) => Promise<Response>,
  together = 1,
) {
  let [sent, accepted] = [0, 0];
  let code: string | undefined;
  const sender = async () => {
    while (!code && sent < most) {
      const response = await request(sent++);
      const text = await response.text();
      if (response.ok) accepted += 1;
      else code ??= JSON.parse(text).error.code;
    }
  };
  await Promise.all(Array.from({ length: together }, sender));
  return { accepted, code };
}

async function clipOf(seconds: number) {
  const source = new EncodedVideoPacketSource('vp8');
  const output = new Output({ format: new WebMOutputFormat(), target: new BufferTarget() });
  output.addVideoTrack(source);
  await output.start();
  for (let second = 0; second <= seconds; second++) {
    const decoderConfig = { codec: 'vp8', codedWidth: 64, codedHeight: 64 };
    await source.add(new EncodedPacket(new Uint8Array(16), 'key', second, 1), { decoderConfig });
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}

const refusedUpload = async (bytes: Uint8Array, kind = 'image', client = seeker) =>
  (await client.refused('POST /media', { body: uploadForm(kind, bytes) })).code;
const textMessage = (body: string) => ({
  conversationId: pair.conversationId,
  clientId: randomUUID(),
  type: 'text',
  body,
});
const blankPng = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'white' }, limitInputPixels: false })
    .png({ compressionLevel: 1 })
    .toBuffer();

describe(
  'past a limit comes its refusal, and other users carry on',
  { timeout: TIME_CAP_MS },
  () => {
    test('JSON body and socket frame', async () => {
      const huge = 'a'.repeat(30_000_000);
      expect((await seeker.refused('PATCH /me', { body: { displayName: huge } })).code).toBe(
        'payload_too_large',
      );
      const socket = await seeker.connect();
      socket.emit('message.send', textMessage(huge));
      await nextEvent(socket, 'disconnect');
    });

    test('lengths and page size', async () => {
      const long = '琴'.repeat(limits.longText + 1);
      const job = await employer.refused('POST /jobs', {
        body: {
          ...PIANO_JOB,
          title: '琴'.repeat(limits.jobTitle + 1),
          description: long,
          requirements: long,
        },
      });
      expect(Object.keys(job.fields!).sort()).toEqual(['description', 'requirements', 'title']);
      expect(
        (await seeker.refused('PATCH /me/seeker', { body: { bio: long } })).fields,
      ).toHaveProperty('bio');
      expect(
        (await seeker.refused('POST /tickets', { body: { body: long } })).fields,
      ).toHaveProperty('body');
      expect(
        (await seeker.refused('GET /jobs', { query: { limit: 1_000_000 } })).fields,
      ).toHaveProperty('limit');

      const socket = await seeker.connect();
      socket.emit('message.send', textMessage('琴'.repeat(limits.message + 1)));
      expect(await nextEvent(socket, 'message.error')).toHaveProperty('fields.body');
      socket.close();
    });

    test('image size and pixels', async () => {
      expect(await refusedUpload(new Uint8Array(limits.image.bytes + 1))).toBe('image_too_large');
      expect(await refusedUpload(await blankPng(11_000, 10_001))).toBe('image_too_many_pixels');
      expect(await uploadImage(seeker, await blankPng(11_000, 10_000))).toMatchObject({
        width: limits.image.longEdge,
      });
    });

    test('video size and length', async () => {
      expect(await refusedUpload(new Uint8Array(limits.video.bytes + 1), 'video')).toBe(
        'video_too_large',
      );
      expect(await refusedUpload(await clipOf(limits.video.seconds + 1), 'video')).toBe(
        'video_too_long',
      );
    });

    test('works and stored media', async () => {
      const addWork = async () => {
        const { mediaPath } = await uploadImage(seeker, await noisyJpeg(8));
        return seeker.send('POST /me/works', { body: { mediaPath, caption: '' } });
      };
      expect(await untilRefused(40, addWork)).toEqual({
        accepted: limits.works,
        code: 'too_many_works',
      });
      expect(await refusedUpload(await noisyJpeg(), 'image', clientOf(node, hoarder))).toBe(
        'storage_full',
      );
    });

    test('open jobs and new conversations', async () => {
      const jobIds: string[] = [];
      const postJob = async () => {
        const response = await employer.send('POST /jobs', { body: PIANO_JOB });
        if (response.ok) jobIds.push((await response.clone().json()).id);
        return response;
      };
      // The pair already has one job.
      expect(await untilRefused(520, postJob, 4)).toEqual({
        accepted: limits.openJobsPerInstitution - 1,
        code: 'too_many_open_jobs',
      });
      const chatNow = (index: number) =>
        seeker.send('POST /conversations', { body: { jobId: jobIds[index] } });
      expect(await untilRefused(170, chatNow, 4)).toEqual({
        accepted: limits.newConversationsPerDay,
        code: 'conversation_limit',
      });
    });

    test('messages and requests per user', async () => {
      const socket = await employer.connect();
      for (let count = 0; count < 5000; count++) socket.emit('message.send', textMessage('hello'));
      expect(await nextEvent(socket, 'message.error')).toMatchObject({ code: 'message_limit' });
      socket.close();

      const client = clientOf(node, flooder);
      expect((await untilRefused(5000, () => client.send('GET /me/unread'), 50)).code).toBe(
        'rate_limited',
      );
    });

    test('failed passwords and one-time codes', async () => {
      const guess = { email: 'guessed@example.com', password: 'wrong-password' };
      await times(limits.failedPasswords.points, () =>
        visitor.refused('POST /auth/login', { body: guess }),
      );
      expect((await visitor.refused('POST /auth/login', { body: guess })).code).toBe(
        'too_many_passwords',
      );

      const body = { phone: '13800138000', code: '000000', role: 'seeker' };
      expect(
        await untilRefused(5, () =>
          visitor.send('POST /auth/otp/request', { body: { phone: body.phone } }),
        ),
      ).toEqual({ accepted: 1, code: 'code_too_soon' });
      await times(limits.oneTimeCode.tries, () =>
        visitor.refused('POST /auth/otp/verify', { body }),
      );
      expect((await visitor.refused('POST /auth/otp/verify', { body })).code).toBe(
        'code_tries_used',
      );
    });

    test('codes per address, with room for 200 people', async () => {
      const askCode = (index: number) =>
        visitor.send('POST /auth/otp/request', { body: { phone: String(13_900_000_000 + index) } });
      const { accepted, code } = await untilRefused(limits.codesPerAddress.points + 50, askCode, 8);
      expect(code).toBe('too_many_codes');
      expect(accepted).toBeGreaterThan(200);
    });
  },
);
