import { setImmediate as nextTurn } from 'node:timers/promises';
import { databaseErrorOf } from '../../platform/database/errors';
import { ApiError } from '../../platform/http/ApiError';
import type { Platform } from '../../platform/platform';
import { ackOf, appendMessages, type Appended, type Draft } from './append';

export interface GroupCommit {
  /** Resolves after the commit, with a result for each draft. It never rejects. */
  submit(drafts: Draft[]): Promise<Appended[]>;
  close(): Promise<void>;
}

interface Submission {
  drafts: Draft[];
  resolve(results: Appended[]): void;
}

/** Small enough that the database stores one batch while this process delivers the last. */
const BATCH_SIZE = 250;
/** Another process stored the same message first, or won a deadlock. */
const LOST_RACE = /^(23505|40)/;
const BAD_VALUE = /^(22|23|54)/;

const refuseAll = (drafts: Draft[], code: 'unavailable' | 'internal'): Appended[] => {
  const refused: Appended = { kind: 'refused', error: new ApiError(code) };
  return drafts.map(() => refused);
};

export function isTemporary(result: Appended | undefined): boolean {
  return result?.kind === 'refused' && result.error.code === 'unavailable';
}

/** Tells a fault of one message, which a retry would meet again, from a database that is away. */
export function isBadValue(error: unknown): boolean {
  return BAD_VALUE.test(databaseErrorOf(error)?.code ?? '');
}

/** Halves a batch that the database rejects, until the message at fault is alone. */
async function commitSound(platform: Platform, drafts: Draft[], retries = 2): Promise<Appended[]> {
  try {
    return await appendMessages(platform, drafts);
  } catch (err) {
    if (retries > 0 && LOST_RACE.test(databaseErrorOf(err)?.code ?? ''))
      return commitSound(platform, drafts, retries - 1);
    if (!isBadValue(err) || drafts.length === 1) {
      platform.log.error({ err, messages: drafts.length }, 'Messages could not be stored');
      return refuseAll(drafts, isBadValue(err) ? 'internal' : 'unavailable');
    }
    const half = drafts.length >> 1;
    const earlier = await commitSound(platform, drafts.slice(0, half));
    const later = drafts.slice(half);
    // Nothing may overtake a message that will be sent again.
    return earlier.concat(
      earlier.some(isTemporary)
        ? refuseAll(later, 'unavailable')
        : await commitSound(platform, later),
    );
  }
}

/** A resend can meet its original in one batch, and then shares its answer. */
async function commitOnceEach(platform: Platform, drafts: Draft[]): Promise<Appended[]> {
  const distinct: Draft[] = [];
  const placeOf = new Map<string, number>();
  const places = drafts.map((draft) => {
    const key = draft.clientId + draft.senderId;
    if (!placeOf.has(key)) placeOf.set(key, distinct.push(draft) - 1);
    return placeOf.get(key)!;
  });
  const results = await commitSound(platform, distinct);
  let answered = 0;
  return places.map((place) => {
    const result = results[place]!;
    if (place === answered) answered += 1;
    else if (result.kind === 'stored') return { kind: 'repeat', ack: ackOf(result), peerId: null };
    return result;
  });
}

/** Commits together whatever arrived during the previous commit, so no timer delays a lone message. */
export function createGroupCommit(platform: Platform): GroupCommit {
  const waiting: Submission[] = [];
  let running: Promise<void> | null = null;
  let isClosed = false;

  function takeBatch(): Submission[] {
    let count = 0;
    for (let size = 0; count < waiting.length && size < BATCH_SIZE; count += 1)
      size += waiting[count]!.drafts.length;
    return waiting.splice(0, count);
  }

  function answer(batch: Submission[], results: Appended[]): void {
    let start = 0;
    for (const { drafts, resolve } of batch)
      resolve(results.slice(start, (start += drafts.length)));
  }

  async function run(): Promise<void> {
    await nextTurn();
    while (waiting.length > 0) {
      const batch = takeBatch();
      const drafts = batch.flatMap((submission) => submission.drafts);
      const results = await commitOnceEach(platform, drafts);
      // Answering is the slow part, so the next statement goes out first.
      setImmediate(answer, batch, results);
    }
    running = null;
  }

  return {
    submit(drafts) {
      if (isClosed) return Promise.resolve(refuseAll(drafts, 'unavailable'));
      running ??= run();
      return new Promise((resolve) => waiting.push({ drafts, resolve }));
    },
    async close() {
      isClosed = true;
      await running;
    },
  };
}
