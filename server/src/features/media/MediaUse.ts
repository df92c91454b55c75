import type { SQL } from 'drizzle-orm';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';

/**
 * A place where uploads get attached. Both answers are SQL conditions on `path`, which is always
 * the upload's `mediaPath`: a thumbnail goes with its file.
 */
export interface MediaUse {
  /** It is attached here, so it must be kept. */
  holds(path: SQL): SQL;
  /** It is attached here, to something that this viewer may see. */
  opensTo(viewer: Viewer, path: SQL, platform: Platform): SQL;
}
