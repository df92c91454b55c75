import type { Conversation, ConversationStart } from '@art-jobs/contract/chat/schemas';
import { limits } from '@art-jobs/contract/limits';
import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import type { Context } from '../../platform/feature';
import { ApiError, found, invalid } from '../../platform/http/ApiError';
import { createThrottle, type Throttle } from '../../platform/http/throttle';
import { requireAccess, type Viewer } from '../../platform/http/viewer';
import { requireHiringJob } from '../jobs/summaries';
import { jobs } from '../jobs/tables';
import { hasBlocked } from '../seekers/blocks';
import { requireVisibleSeeker } from '../visibility/visibility';
import { sideOf, takeSeat } from './access';
import { readConversation } from './describe';
import { changeConversation } from './preferences';
import { requireJobOf, sendMessage } from './sendMessage';
import { conversations, type ConversationRow } from './tables';

type Parties = Pick<ConversationRow, 'seekerId' | 'employerId' | 'institutionId' | 'jobId'>;

export function createStartThrottle(context: Context): Throttle {
  const rule = { points: limits.newConversationsPerDay, seconds: 24 * 60 * 60 };
  return createThrottle(context, 'new-conversations', rule, 'conversation_limit');
}

async function findId(db: Queryable, parties: Parties): Promise<string | undefined> {
  const [row] = await db
    .select({ id: conversations.id })
    .from(conversations)
    .where(
      and(
        eq(conversations.seekerId, parties.seekerId),
        eq(conversations.institutionId, parties.institutionId),
        eq(conversations.employerId, parties.employerId),
        parties.jobId ? eq(conversations.jobId, parties.jobId) : isNull(conversations.jobId),
      ),
    );
  return row?.id;
}

async function partiesForSeeker(db: Queryable, viewer: Viewer, jobId?: string): Promise<Parties> {
  const needed = viewer.role === 'employer' ? 'seekerId' : 'jobId';
  if (!jobId) throw invalid({ [needed]: { code: 'required' } });
  const seekerId = requireAccess(viewer, 'seeker').userId;
  const [job] = await db
    .select({ employerId: jobs.postedBy, institutionId: jobs.institutionId })
    .from(jobs)
    .where(eq(jobs.id, jobId));
  const parties = { ...found(job, 'job_unavailable'), seekerId, jobId };
  const { institutionId } = parties;
  // A closed job takes no new chats, but leaves its old ones open.
  if (!(await findId(db, parties))) await requireHiringJob(db, jobId);
  if (institutionId === viewer.membership?.institutionId)
    throw new ApiError('chat_own_institution');
  if (await hasBlocked(db, seekerId, institutionId))
    throw new ApiError('chat_unblock_first', { institutionId });
  return parties;
}

async function partiesForEmployer(
  db: Queryable,
  viewer: Viewer,
  seekerId: string,
  jobId?: string,
): Promise<Parties> {
  const { institutionId } = requireAccess(viewer, 'verified').membership;
  if (seekerId === viewer.userId) throw new ApiError('chat_own_institution');
  await requireVisibleSeeker(db, viewer, seekerId);
  if (jobId) await requireJobOf(db, institutionId, jobId, 'jobId');
  return { seekerId, employerId: viewer.userId, institutionId, jobId: jobId ?? null };
}

async function create(
  { db, clock }: Context,
  userId: string,
  parties: Parties,
  throttle?: Throttle,
): Promise<string> {
  await throttle?.take(userId);
  const now = clock.now().toISOString();
  const times = { createdAt: now, lastMessageAt: now, changedAt: now };
  const [created] = await db
    .insert(conversations)
    .values({ ...parties, ...times, startedBy: sideOf(parties, userId) })
    .onConflictDoNothing()
    .returning({ id: conversations.id });
  if (created) return created.id;
  await throttle?.refund(userId);
  return found(await findId(db, parties));
}

/** Safe to repeat: it finds the same conversation, and "Chat now" sends its card once. */
export async function startConversation(
  context: Context,
  viewer: Viewer,
  { seekerId, jobId }: ConversationStart,
  throttle?: Throttle,
): Promise<Conversation> {
  const { db } = context;
  const { userId } = viewer;
  const parties = await (seekerId
    ? partiesForEmployer(db, viewer, seekerId, jobId)
    : partiesForSeeker(db, viewer, jobId));
  const id = (await findId(db, parties)) ?? (await create(context, userId, parties, throttle));

  let seat = await takeSeat(db, userId, id);
  if (seat[`${seat.side}Closed`]) {
    await changeConversation(context, userId, id, { closed: false });
    seat = await takeSeat(db, userId, id);
  }
  if (seat.side === 'seeker' && !seat.resumeSentAt && !seat.refusal) {
    // The conversation's id as the client id makes a second tap a repeat, even after a recall.
    await sendMessage(context, userId, { conversationId: id, clientId: id, type: 'resume' });
  }
  return readConversation(context, viewer, id);
}
