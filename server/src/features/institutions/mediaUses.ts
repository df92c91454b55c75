import { sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../../platform/http/viewer';
import type { MediaUse } from '../media/MediaUse';

function isLicence(path: SQL, institutionId?: string): SQL {
  const of = (column: SQL): SQL => (institutionId ? sql`${column} = ${institutionId}` : sql`true`);
  return sql`(
    exists (select from institutions licensed
      where licensed.licence_path = ${path} and ${of(sql`licensed.id`)})
    or exists (select from submissions
      where submissions.licence_path = ${path} and ${of(sql`submissions.institution_id`)}))`;
}

/** A licence photo is for the institution's members and admins. */
export const institutionsMediaUses: MediaUse[] = [
  {
    holds: (path) => isLicence(path),
    opensTo({ role, membership }: Viewer, path: SQL): SQL {
      if (role === 'admin') return isLicence(path);
      return membership ? isLicence(path, membership.institutionId) : sql`false`;
    },
  },
];
