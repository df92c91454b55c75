import { sql, type SQL } from 'drizzle-orm';
import type { MediaUse } from '../media/MediaUse';

function isInItem(path: SQL): SQL {
  return sql`exists (select from learning_items
    where learning_items.cover_path = ${path} or learning_items.video_path = ${path})`;
}

/** A scheduled item's files stay hidden because their random paths are told to admins only. */
export const learningMediaUses: MediaUse[] = [
  { holds: isInItem, opensTo: (_viewer, path) => isInItem(path) },
];
