import type { JobState } from '../vocabulary';

export const jobTabs = ['recommended', 'latest'] as const;
export type JobTab = (typeof jobTabs)[number];

const nextStates: Record<JobState, readonly JobState[]> = {
  draft: ['open'],
  open: ['closed'],
  closed: ['open'],
};

export function canMoveJob(from: JobState, to: JobState): boolean {
  return from === to || nextStates[from].includes(to);
}
