import type { MediaKind } from '@art-jobs/contract/vocabulary';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { invalid } from '../../platform/http/ApiError';
import { media, type Upload } from './tables';

/** For every field that takes a media path. The upload cannot be removed until the transaction ends. */
export async function requireOwnUpload(
  db: Queryable,
  userId: string,
  path: string,
  field: string,
  kind?: MediaKind,
): Promise<Upload> {
  const [upload] = await db
    .select()
    .from(media)
    .where(and(eq(media.path, path), eq(media.ownerId, userId)))
    .for('key share');
  if (!upload) throw invalid({ [field]: { code: 'notYourUpload' } });
  if (kind && upload.kind !== kind)
    throw invalid({ [field]: { code: 'wrongType', values: { expected: kind } } });
  return upload;
}
