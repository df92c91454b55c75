import { sql, type SQL } from 'drizzle-orm';
import { listDay } from '../candidates/listDay';
import type { MediaUse } from '../media/MediaUse';

function isInItem(path: SQL, condition = sql`true`): SQL {
  return sql`exists (select from learning_items
    where (learning_items.cover_path = ${path} or learning_items.video_path = ${path})
      and ${condition})`;
}

export const learningMediaUses: MediaUse[] = [
  {
    holds: isInItem,
    opensTo: ({ role }, path, platform) =>
      role === 'admin'
        ? isInItem(path)
        : isInItem(path, sql`learning_items.publish_date <= ${listDay(platform)}`),
  },
];
