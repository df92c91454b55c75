import type { Message } from '@art-jobs/contract/chat/messages';
import { otherSide } from '@art-jobs/contract/chat/rules';
import type { ChatJob, Conversation } from '@art-jobs/contract/chat/schemas';
import { matchScore } from '@art-jobs/contract/jobs/match';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import type { Context } from '../../platform/feature';
import { found } from '../../platform/http/ApiError';
import type { Viewer } from '../../platform/http/viewer';
import { users } from '../accounts/tables';
import { applications } from '../applications/tables';
import { institutions, members } from '../institutions/tables';
import { shownJobState } from '../jobs/summaries';
import { jobs } from '../jobs/tables';
import { readSeekerCards } from '../seekers/cards';
import {
  hasLapsedFor,
  haveBothWritten,
  isBlocked,
  peerOf,
  sideOf,
  takesPart,
  writeRefusal,
} from './access';
import { messageColumns } from './history';
import { conversations, messages } from './tables';

const DELETED_NAME = 'Deleted user';

const messageJson = sql`json_build_object(${sql.join(
  Object.entries(messageColumns).map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`),
  sql`, `,
)})`;

function selectFacts({ db, clock }: Context, viewer: Viewer, ids: string[]) {
  const { userId } = viewer;
  const { id, seekerId, employerId, institutionId, jobId, lastSeq } = conversations;
  const peerId = sql`case when ${seekerId} = ${userId} then ${employerId} else ${seekerId} end`;
  const { title, type, discipline, city, salaryMin, salaryMax, publishedAt } = jobs;
  return db
    .select({
      row: conversations,
      // A subquery, since as a join the planner may read a long chat from its start.
      lastMessage: sql<Message | null>`(select ${messageJson} from ${messages}
        where ${messages.conversationId} = ${id} and ${messages.seq} = ${lastSeq})`,
      refusal: writeRefusal(userId),
      isBlocked,
      peerName: sql<string | null>`(select ${users.displayName} from ${users}
        where ${users.id} = ${peerId} and ${users.deletedAt} is null)`,
      recruiterTitle: sql<string | null>`(select ${members.title} from ${members}
        where ${members.userId} = ${employerId} and ${members.institutionId} = ${institutionId})`,
      institution: { id: institutions.id, name: institutions.name },
      job: { id: jobs.id, title, type, discipline, city, salaryMin, salaryMax, publishedAt },
      jobState: shownJobState,
      application: { id: applications.id, state: applications.state },
      interview: sql<Conversation['interview']>`(
        select (select invite.meta || jsonb_build_object('id', invite.id)
          from messages invite where invite.id = interviews.message_id)
        from interviews
        where interviews.conversation_id = ${id} and interviews.at > ${clock.now().toISOString()}
        order by interviews.at limit 1)`,
    })
    .from(conversations)
    .innerJoin(institutions, eq(institutions.id, institutionId))
    .leftJoin(jobs, eq(jobs.id, jobId))
    .leftJoin(applications, and(eq(applications.seekerId, seekerId), eq(applications.jobId, jobId)))
    .where(and(inArray(id, ids), takesPart(userId), not(hasLapsedFor(viewer))));
}

/** The caller's conversations among these, by id, in two queries however many there are. */
export async function describeConversations(
  context: Context,
  viewer: Viewer,
  ids: string[],
): Promise<Map<string, Conversation>> {
  if (ids.length === 0) return new Map();
  const { userId } = viewer;
  const facts = await selectFacts(context, viewer, ids);
  const peerSeekerIds = facts.map(({ row }) => row.seekerId).filter((id) => id !== userId);
  const cards = await readSeekerCards(context, viewer, peerSeekerIds);

  const described = facts.map(({ row, job, peerName, ...fact }): Conversation => {
    const side = sideOf(row, userId);
    const card = cards.get(row.seekerId);
    const stillWorksThere = viewer.membership?.institutionId === row.institutionId;
    const seeker = side === 'seeker' ? viewer.seeker : stillWorksThere ? card : null;
    return {
      id: row.id,
      seekerId: row.seekerId,
      employerId: row.employerId,
      jobId: row.jobId,
      channel: `conversation:${row.id}`,
      lastMessageAt: row.lastMessageAt,
      unreadSeeker: row.unreadSeeker,
      unreadEmployer: row.unreadEmployer,
      side,
      unread: side === 'seeker' ? row.unreadSeeker : row.unreadEmployer,
      lastSeq: row.lastSeq,
      readSeq: row[`${side}ReadSeq`],
      peerReadSeq: row[`${otherSide(side)}ReadSeq`],
      lastMessage: fact.lastMessage && { ...fact.lastMessage, sentAt: row.lastMessageAt },
      pinned: row[`${side}Pinned`],
      muted: row[`${side}Muted`],
      closed: fact.refusal !== null,
      closedByMe: row[`${side}Closed`],
      blockedByMe: side === 'seeker' && fact.isBlocked,
      canExchangeContact: haveBothWritten(row),
      peer: {
        id: peerOf(row, userId),
        displayName: peerName ?? DELETED_NAME,
        avatarUrl: card?.avatarUrl ?? null,
        title: side === 'seeker' ? fact.recruiterTitle : null,
        deleted: peerName === null,
      },
      institution: fact.institution,
      job: job && chatJobOf({ ...job, state: fact.jobState }),
      score: job && seeker ? matchScore(seeker, job, context.clock.now()).score : null,
      application: seeker ? fact.application : null,
      interview: fact.interview,
    };
  });
  return new Map(described.map((conversation) => [conversation.id, conversation]));
}

export function chatJobOf({
  id,
  title,
  type,
  city,
  salaryMin,
  salaryMax,
  state,
}: ChatJob): ChatJob {
  return { id, title, type, city, salaryMin, salaryMax, state };
}

export async function readConversation(
  context: Context,
  viewer: Viewer,
  id: string,
): Promise<Conversation> {
  return found((await describeConversations(context, viewer, [id])).get(id));
}
