import { eq, getTableColumns } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { applications } from '../applications/tables';
import { exportChatsOf } from '../chat/exporting';
import { consultantRequests } from '../consultants/tables';
import { jobs, savedJobs } from '../jobs/tables';
import { learningReads } from '../learning/tables';
import { mediaUrl } from '../media/links';
import { media } from '../media/tables';
import { reports } from '../moderation/tables';
import { blocks, experiences, namedBlocks, works } from '../seekers/tables';
import { tickets } from '../support/tables';
import { readProfile } from './profile';

/** Each kind of record, by the column that names its author. Withheld fields are about someone else. */
const ownRecords: Record<string, { author: PgColumn; withheld?: string[] }> = {
  works: { author: works.seekerId },
  experiences: { author: experiences.seekerId },
  blocks: { author: blocks.seekerId },
  blocksByName: { author: namedBlocks.seekerId },
  applications: { author: applications.seekerId },
  savedJobs: { author: savedJobs.seekerId },
  consultantRequests: { author: consultantRequests.requestedBy, withheld: ['consultantId'] },
  postedJobs: { author: jobs.postedBy },
  learningReads: { author: learningReads.userId },
  tickets: { author: tickets.userId },
  reports: { author: reports.reporterId, withheld: ['evidence', 'subjectUserId', 'action'] },
};

export async function exportData(
  platform: Platform,
  viewer: Viewer,
): Promise<Record<string, unknown>> {
  const { db, clock } = platform;
  const records: Record<string, unknown> = {};
  for (const [name, { author, withheld = [] }] of Object.entries(ownRecords)) {
    const columns = Object.entries(getTableColumns(author.table)).filter(
      ([field]) => !withheld.includes(field),
    );
    records[name] = await db
      .select(Object.fromEntries(columns) as Record<string, PgColumn>)
      .from(author.table)
      .where(eq(author, viewer.userId));
  }
  const uploads = await db
    .select({ mediaPath: media.path, kind: media.kind, createdAt: media.createdAt })
    .from(media)
    .where(eq(media.ownerId, viewer.userId));
  return {
    exportedAt: clock.now().toISOString(),
    profile: await readProfile(platform, viewer),
    ...records,
    ...(await exportChatsOf(db, viewer.userId)),
    uploads: uploads.map((upload) => ({
      ...upload,
      url: mediaUrl(platform, viewer, upload.mediaPath),
    })),
  };
}
