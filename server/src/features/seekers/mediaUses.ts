import { sql, type SQL } from 'drizzle-orm';
import type { MediaUse } from '../media/MediaUse';
import { seekerVisibleTo } from '../visibility/visibility';

/** The upload is a work or the photo of a seeker who meets the condition on `seekers`. */
export function inPortfolio(path: SQL, whose: SQL = sql`true`): SQL {
  return sql`exists (
    select from media shown join seekers on seekers.user_id = shown.owner_id
    where shown.path = ${path}
      and (exists (select from works where works.media_path = shown.path)
        or exists (select from users pictured
          where pictured.id = shown.owner_id and pictured.avatar_path = shown.thumb_path))
      and ${whose})`;
}

export const seekersMediaUses: MediaUse[] = [
  {
    holds: (path) => inPortfolio(path),
    opensTo: (viewer, path) => inPortfolio(path, seekerVisibleTo(viewer)),
  },
];
