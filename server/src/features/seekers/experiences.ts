import { limits } from '@art-jobs/contract/limits';
import type { ExperienceInput } from '@art-jobs/contract/seekers/inputs';
import type { Experience } from '@art-jobs/contract/seekers/portfolio';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { ApiError, found } from '../../platform/http/ApiError';
import type { Platform } from '../../platform/platform';
import { editSeeker } from './editing';
import { experiences } from './tables';

function hers(seekerId: string, id: string): SQL | undefined {
  return and(eq(experiences.id, id), eq(experiences.seekerId, seekerId));
}

/** The latest first: a descending order puts those with no end on top. */
export function readExperiences(db: Queryable, seekerId: string): Promise<Experience[]> {
  return db
    .select()
    .from(experiences)
    .where(eq(experiences.seekerId, seekerId))
    .orderBy(desc(experiences.end), desc(experiences.start), experiences.id);
}

export function addExperience(
  platform: Platform,
  seekerId: string,
  input: ExperienceInput,
): Promise<Experience> {
  return editSeeker(platform, seekerId, async (tx) => {
    if ((await tx.$count(experiences, eq(experiences.seekerId, seekerId))) >= limits.experiences)
      throw new ApiError('too_many_experiences', { limit: limits.experiences });
    const [added] = await tx
      .insert(experiences)
      .values({ ...input, seekerId })
      .returning();
    return found(added);
  });
}

export function replaceExperience(
  platform: Platform,
  seekerId: string,
  id: string,
  input: ExperienceInput,
): Promise<Experience> {
  return editSeeker(platform, seekerId, async (tx) =>
    found((await tx.update(experiences).set(input).where(hers(seekerId, id)).returning())[0]),
  );
}

export function removeExperience(platform: Platform, seekerId: string, id: string): Promise<void> {
  return editSeeker(platform, seekerId, async (tx) => {
    found((await tx.delete(experiences).where(hers(seekerId, id)).returning())[0]);
  });
}
