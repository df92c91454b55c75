import { hasValidCheckDigit } from '@art-jobs/contract/institutions/creditCode';
import type { Credentials, Institution } from '@art-jobs/contract/institutions/schemas';
import { eq } from 'drizzle-orm';
import { found } from '../../platform/http/ApiError';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { mediaUrl } from '../media/links';
import type { InstitutionRow } from './standing';
import { institutions, submissions } from './tables';

export type Submission = typeof submissions.$inferSelect;
export type StoredCredentials = Pick<Submission, 'name' | 'creditCode' | 'licencePath'>;

export const summaryColumns = {
  id: institutions.id,
  name: institutions.name,
  city: institutions.city,
  disciplines: institutions.disciplines,
  verifyState: institutions.verifyState,
};

export function credentialsOf({
  name,
  creditCode,
  licencePath,
}: StoredCredentials): StoredCredentials {
  return { name, creditCode, licencePath };
}

export function describeInstitution(
  platform: Platform,
  viewer: Viewer,
  { institution, submission }: { institution: InstitutionRow; submission: Submission },
): Institution {
  const describe = (stored: StoredCredentials): Credentials => ({
    ...credentialsOf(stored),
    checkDigitValid: hasValidCheckDigit(stored.creditCode),
    licenceUrl: mediaUrl(platform, viewer, stored.licencePath),
  });
  return {
    id: institution.id,
    ...describe(institution),
    city: institution.city,
    disciplines: institution.disciplines,
    verifyState: institution.verifyState,
    rejectReason: institution.rejectReason,
    reviewedAt: institution.reviewedAt,
    suspended: institution.suspendedAt !== null,
    submission: {
      ...describe(submission),
      version: submission.version,
      state: submission.state,
      rejectReason: submission.rejectReason,
      submittedAt: submission.submittedAt,
    },
  };
}

export async function readInstitution(
  platform: Platform,
  viewer: Viewer,
  id: string,
): Promise<Institution> {
  const [row] = await platform.db
    .select({ institution: institutions, submission: submissions })
    .from(institutions)
    .innerJoin(submissions, eq(submissions.institutionId, institutions.id))
    .where(eq(institutions.id, id));
  return describeInstitution(platform, viewer, found(row));
}
