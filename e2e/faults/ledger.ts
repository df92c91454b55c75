import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import type { RouteOutput } from '@art-jobs/contract/api';
import type { MessageAck } from '@art-jobs/contract/chat/events';
import type { Message } from '@art-jobs/contract/chat/messages';
import type { TestClient } from '@art-jobs/server/testing/testClient';
import sharp from 'sharp';

type Sent = MessageAck & { body: string };

/** Everything that a server acknowledged. */
export interface Ledger {
  addJob(owner: TestClient, id: string): void;
  addApplication(owner: TestClient, id: string): void;
  addUpload(owner: TestClient, upload: RouteOutput<'POST /media'>): void;
  addMessage(sender: TestClient, conversationId: string, sent: Sent): void;
  /** Reads back what was added since the last audit, and throws at a loss. Returns how many. */
  audit(): Promise<number>;
}

/** Keeps each reader under the limit of requests per user. */
const READ_PAUSE_MS = 40;

async function readHistory(reader: TestClient, id: string): Promise<Message[]> {
  const history: Message[] = [];
  for (;;) {
    const query = { afterSeq: history.at(-1)?.seq ?? 0, limit: 100 };
    const { items } = await reader.call('GET /conversations/:id/messages', {
      params: { id },
      query,
    });
    history.push(...items);
    if (items.length < query.limit) return history;
  }
}

async function auditConversation(
  reader: TestClient,
  id: string,
  acknowledged: Sent[],
): Promise<void> {
  const history = await readHistory(reader, id);
  assert.ok(
    history.every(({ seq }, index) => seq === index + 1),
    'seq has a gap',
  );
  assert.equal(
    new Set(history.map(({ clientId }) => clientId)).size,
    history.length,
    'a message is doubled',
  );
  for (const sent of acknowledged) {
    const stored = history[sent.seq - 1];
    assert.deepEqual(
      [stored?.id, stored?.clientId, stored?.body],
      [sent.id, sent.clientId, sent.body],
    );
  }
}

async function auditFile(owner: TestClient, path: string): Promise<void> {
  const response = await owner.fetch(`/api/media/${path}`);
  assert.equal(response.status, 200, `${path} is lost`);
  // Decoding fails on a file that was cut short.
  await sharp(Buffer.from(await response.arrayBuffer()))
    .raw()
    .toBuffer();
}

export function createLedger(): Ledger {
  let checks = new Map<TestClient, (() => Promise<unknown>)[]>();
  let conversations = new Map<string, { reader: TestClient; sent: Sent[] }>();
  let count = 0;

  function add(owner: TestClient, check: () => Promise<unknown>): void {
    if (!checks.has(owner)) checks.set(owner, []);
    checks.get(owner)!.push(check);
    count += 1;
  }

  return {
    addJob: (owner, id) => add(owner, () => owner.call('GET /me/jobs/:id', { params: { id } })),
    addApplication: (owner, id) =>
      add(owner, () => owner.call('GET /applications/:id', { params: { id } })),
    addUpload: (owner, { mediaPath, thumbPath }) =>
      add(owner, () => Promise.all([auditFile(owner, mediaPath), auditFile(owner, thumbPath)])),
    addMessage(reader, conversationId, sent) {
      if (!conversations.has(conversationId))
        conversations.set(conversationId, { reader, sent: [] });
      conversations.get(conversationId)!.sent.push(sent);
      count += 1;
    },
    async audit() {
      const due = { checks, conversations, count };
      [checks, conversations, count] = [new Map(), new Map(), 0];
      await Promise.all([
        ...[...due.conversations].map(([id, { reader, sent }]) =>
          auditConversation(reader, id, sent),
        ),
        ...[...due.checks.values()].map(async (ownChecks) => {
          for (const check of ownChecks) await Promise.all([check(), sleep(READ_PAUSE_MS)]);
        }),
      ]);
      return due.count;
    },
  };
}
