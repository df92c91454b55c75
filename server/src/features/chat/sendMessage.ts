import type { MessageOf, ParsedSend } from '@art-jobs/contract/chat/messages';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import type { Context } from '../../platform/feature';
import { ApiError, invalid } from '../../platform/http/ApiError';
import { announceApplications } from '../applications/moves';
import { readJobSummaries } from '../jobs/summaries';
import { requireOwnUpload } from '../media/uploads';
import { peerOf, requireWritable, takeSeat, type Seat } from './access';
import { announceMessage } from './announce';
import { appendWithin, type Content, type Draft, type Repeat, type Stored } from './append';
import { messageIdOf } from './appendStatement';
import { prepareContactRequest } from './contacts';
import { prepareInvite } from './invites';
import { conversations, messages } from './tables';

export type TextSend = Extract<ParsedSend, { type: 'text' }>;

/** A message that passed its type's checks, with what must be stored along with it. */
export interface Prepared {
  content: Content;
  /** Appended just before it. */
  events?: Draft[];
  record?(stored: Stored['message']): Promise<unknown>;
  movedApplications?: Parameters<typeof announceApplications>[1];
}

export function textDraft(senderId: string, { conversationId, clientId, body }: TextSend): Draft {
  return { conversationId, senderId, clientId, type: 'text', body, meta: {} };
}

function prepareResume(tx: Queryable, seat: Seat, claimedId = seat.userId): Prepared {
  if (seat.side !== 'seeker') throw new ApiError('seeker_only');
  if (claimedId !== seat.userId) throw invalid({ 'meta.seekerId': { code: 'invalid' } });
  return {
    content: { type: 'resume', body: '', meta: { seekerId: seat.userId } },
    record: ({ sentAt }) =>
      tx.update(conversations).set({ resumeSentAt: sentAt }).where(eq(conversations.id, seat.id)),
  };
}

/** Either side may show a published job of the conversation's institution. */
export async function requireJobOf(
  db: Queryable,
  institutionId: string,
  jobId: string,
  field: string,
): Promise<void> {
  const job = (await readJobSummaries(db, [jobId])).get(jobId);
  if (job?.institutionId !== institutionId || job.state === 'draft')
    throw invalid({ [field]: { code: 'unknownRecord' } });
}

async function prepare(tx: Queryable, now: Date, seat: Seat, send: ParsedSend): Promise<Prepared> {
  switch (send.type) {
    case 'text':
      return { content: textDraft(seat.userId, send) };
    case 'image': {
      const { mediaPath } = send.meta;
      const upload = await requireOwnUpload(tx, seat.userId, mediaPath, 'meta.mediaPath', 'image');
      const meta: MessageOf<'image'>['meta'] = {
        mediaPath,
        width: upload.width,
        height: upload.height,
      };
      return { content: { type: 'image', body: '', meta } };
    }
    case 'resume':
      return prepareResume(tx, seat, send.meta?.seekerId);
    case 'job':
      await requireJobOf(tx, seat.institutionId, send.meta.jobId, 'meta.jobId');
      return { content: { type: 'job', body: '', meta: send.meta } };
    case 'invite':
      return prepareInvite(tx, now, seat, send.meta);
    case 'contact':
      return prepareContactRequest(tx, seat, send.meta);
  }
}

/** Stores and announces one message in a transaction of its own, or throws its refusal. */
export async function sendMessage(
  context: Context,
  senderId: string,
  send: ParsedSend,
): Promise<Stored | Repeat> {
  const { conversationId, clientId } = send;
  const now = context.clock.now();
  const done = await context.db.transaction(async (tx) => {
    const seat = await takeSeat(tx, senderId, conversationId, 'lock');
    // A repeat gets its first ack even when the message would be refused today.
    const [first] = await tx
      .select({ id: messages.id, sentAt: messages.sentAt, seq: messages.seq })
      .from(messages)
      .where(eq(messages.id, messageIdOf(senderId, clientId)));
    if (first) {
      const repeat: Repeat = {
        kind: 'repeat',
        ack: { clientId, ...first },
        peerId: peerOf(seat, senderId),
      };
      return { result: repeat, stored: [] };
    }
    requireWritable(seat);
    const { content, events = [], record, movedApplications } = await prepare(tx, now, seat, send);
    const draft = { ...content, conversationId, senderId, clientId };
    const stored = await appendWithin(tx, now, [...events, draft]);
    const result = stored.at(-1)!;
    await record?.(result.message);
    return { result, stored, movedApplications };
  });
  for (const stored of done.stored) announceMessage(context, stored);
  if (done.movedApplications) await announceApplications(context, done.movedApplications);
  return done.result;
}
