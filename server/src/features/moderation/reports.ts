import type { Parsed } from '@art-jobs/contract/api';
import type { Report } from '@art-jobs/contract/moderation/schemas';
import { actionsFor, type ReportAction } from '@art-jobs/contract/moderation/vocabulary';
import type { Page } from '@art-jobs/contract/paging';
import { and, asc, desc, eq, isNull, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../platform/database/database';
import type { Context } from '../../platform/feature';
import { ApiError, found, invalid } from '../../platform/http/ApiError';
import { pastCursor, toPage } from '../../platform/http/cursor';
import type { Viewer } from '../../platform/http/viewer';
import { users } from '../accounts/tables';
import { institutions } from '../institutions/tables';
import { takeDownJob } from '../jobs/stewardship';
import { logStaffAction } from './logStaffAction';
import {
  commitThenFollowUp,
  setInstitutionSuspended,
  setUserSuspended,
  type FollowUp,
} from './suspension';
import { reports } from './tables';

const reporters = alias(users, 'reporters');

function selectReports(
  db: Queryable,
  condition: SQL | undefined,
  limit: number,
  direction = asc,
): Promise<Report[]> {
  const { id, targetType, targetId, category, reason, evidence, state, action, createdAt } =
    reports;
  return db
    .select({
      ...{ id, targetType, targetId, category, reason, evidence, state, action, createdAt },
      reporter: { id: reporters.id, name: reporters.displayName },
      user: { id: users.id, name: users.displayName },
      institution: { id: institutions.id, name: institutions.name },
    })
    .from(reports)
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .leftJoin(users, and(eq(users.id, reports.subjectUserId), isNull(users.deletedAt)))
    .leftJoin(institutions, eq(institutions.id, reports.institutionId))
    .where(condition)
    .orderBy(direction(createdAt), direction(id))
    .limit(limit);
}

async function readReport(db: Queryable, id: string): Promise<Report> {
  const [report] = await selectReports(db, eq(reports.id, id), 1);
  return found(report);
}

export async function listReports(
  { db }: Context,
  { state, cursor, limit }: Parsed<'GET /admin/reports', 'query'>,
): Promise<Page<Report>> {
  const isOpen = state === 'open';
  const condition = and(
    eq(reports.state, state),
    pastCursor(cursor, [reports.createdAt, reports.id], isOpen ? 'oldestFirst' : 'newestFirst'),
  );
  const rows = await selectReports(db, condition, limit + 1, isOpen ? asc : desc);
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

async function act(
  tx: Queryable,
  now: Date,
  admin: Viewer,
  report: Report,
  action: ReportAction,
): Promise<FollowUp | undefined> {
  const label = report.evidence.job?.title;
  switch (action) {
    case 'suspendUser':
      return setUserSuspended(tx, now, admin, found(report.user).id, true);
    case 'suspendInstitution':
      return setInstitutionSuspended(tx, now, admin, found(report.institution).id, true);
    case 'takeDownJob':
      await takeDownJob(tx, now, report.targetId);
      await logStaffAction(tx, now, admin, { action, label });
      return undefined;
    case 'dismiss': {
      const subject = label === undefined ? { subjectUserId: report.user?.id } : { label };
      await logStaffAction(tx, now, admin, { action: 'dismissReport', ...subject });
      return undefined;
    }
  }
}

export async function resolveReport(
  context: Context,
  admin: Viewer,
  id: string,
  action: ReportAction,
): Promise<Report> {
  await commitThenFollowUp(context, async (tx, now) => {
    const report = await readReport(tx, id);
    const options = actionsFor(report);
    if (!options.includes(action))
      throw invalid({ action: { code: 'oneOf', values: { options: options.join(', ') } } });
    const resolved = await tx
      .update(reports)
      .set({ state: action === 'dismiss' ? 'dismissed' : 'actioned', action })
      .where(and(eq(reports.id, id), eq(reports.state, 'open')))
      .returning({ id: reports.id });
    if (resolved.length === 0) throw new ApiError('report_resolved');
    return act(tx, now, admin, report, action);
  });
  return readReport(context.db, id);
}
