import { sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { chatMediaUses } from '../chat/mediaUses';
import { institutionsMediaUses } from '../institutions/mediaUses';
import { learningMediaUses } from '../learning/mediaUses';
import { seekersMediaUses } from '../seekers/mediaUses';
import type { MediaUse } from './MediaUse';

function inAnyUse(condition: (use: MediaUse, path: SQL) => SQL): SQL<boolean> {
  const uses = [
    ...seekersMediaUses,
    ...chatMediaUses,
    ...institutionsMediaUses,
    ...learningMediaUses,
  ];
  const conditions = uses.map((use) => sql`(${condition(use, sql`media.path`)})`);
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/** A condition on the `media` table. */
export function isAttached(): SQL<boolean> {
  return inAnyUse((use, path) => use.holds(path));
}

/** A condition on the `media` table. */
export function isOpenTo(platform: Platform, viewer: Viewer): SQL<boolean> {
  const isShown = inAnyUse((use, path) => use.opensTo(viewer, path, platform));
  return sql`(media.owner_id = ${viewer.userId} or ${isShown})`;
}
