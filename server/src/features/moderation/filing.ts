import type { Evidence, NewReport } from '@art-jobs/contract/moderation/schemas';
import type { ReportTarget } from '@art-jobs/contract/vocabulary';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { ApiError, found } from '../../platform/http/ApiError';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { users } from '../accounts/tables';
import { readExcerpt } from '../chat/excerpt';
import { conversations } from '../chat/tables';
import { jobs } from '../jobs/tables';
import { requireVisibleSeeker } from '../visibility/visibility';
import { reports } from './tables';

interface Subject {
  subjectUserId?: string;
  institutionId?: string;
  evidence: Evidence;
}

/** A job or a chat outlives its author's account. */
async function unlessPurged(db: Queryable, userId: string): Promise<string | undefined> {
  const [user] = await db.select({ id: users.id }).from(users).where(eq(users.id, userId));
  return user?.id;
}

/** Each finds only what the reporter can see, since a report opens it to admins. */
const subjectReaders: Record<
  ReportTarget,
  (db: Queryable, reporter: Viewer, id: string) => Promise<Subject>
> = {
  async job(db, reporter, id) {
    const [row] = await db
      .select()
      .from(jobs)
      .where(and(eq(jobs.id, id), isNotNull(jobs.publishedAt)));
    const { institutionId, postedBy, title, description, requirements } = found(row);
    if (institutionId === reporter.membership?.institutionId) throw new ApiError('report_own');
    return {
      subjectUserId: await unlessPurged(db, postedBy),
      institutionId,
      evidence: { job: { title, description, requirements } },
    };
  },
  async seeker(db, reporter, id) {
    if (id === reporter.userId) throw new ApiError('report_own');
    await requireVisibleSeeker(db, reporter, id);
    return { subjectUserId: id, evidence: {} };
  },
  async conversation(db, reporter, id) {
    const { subjectUserId, institutionId, messages } = await readExcerpt(db, reporter.userId, id);
    const lines = messages
      .filter(({ type }) => type !== 'event')
      .map(({ senderId, type, body, sentAt }) => ({
        byReporter: senderId === reporter.userId,
        type,
        body,
        sentAt,
      }));
    // The institution answers for its member only.
    const isBySeeker = await db.$count(
      conversations,
      and(eq(conversations.id, id), eq(conversations.seekerId, reporter.userId)),
    );
    return {
      subjectUserId: await unlessPurged(db, subjectUserId),
      institutionId: isBySeeker ? institutionId : undefined,
      evidence: { messages: lines },
    };
  },
};

export async function fileReport(
  { db, clock }: Platform,
  reporter: Viewer,
  report: NewReport,
): Promise<{ id: string }> {
  // An admin's own report would keep a profile open to her after the first one closed.
  if (reporter.role === 'admin') throw new ApiError('forbidden');
  const subject = await subjectReaders[report.targetType](db, reporter, report.targetId);
  const [filed] = await db
    .insert(reports)
    .values({
      ...report,
      ...subject,
      reporterId: reporter.userId,
      state: 'open',
      createdAt: clock.now().toISOString(),
    })
    .onConflictDoNothing()
    .returning({ id: reports.id });
  return found(filed, 'already_reported');
}
