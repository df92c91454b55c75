import type { ApplicantCounts } from '@art-jobs/contract/jobs/schemas';

export function countApplicants(counts: ApplicantCounts): number {
  return Object.values(counts).reduce((total, count) => total + count, 0);
}
