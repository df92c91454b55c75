import type { SalaryRange } from '../salary';
import type { ApplicationState, PublicRole } from '../vocabulary';

type Moves = Partial<Record<ApplicationState, readonly ApplicationState[]>>;

const moves: Record<PublicRole, Moves> = {
  seeker: { sent: ['withdrawn'], viewed: ['withdrawn'] },
  employer: {
    sent: ['viewed', 'interview', 'hired', 'rejected'],
    viewed: ['interview', 'hired', 'rejected'],
    interview: ['hired', 'rejected'],
  },
};

/** The states in which a decision is still to come. */
export const liveApplicationStates = ['sent', 'viewed', 'interview'] as const;

/** Where one side may move an application: forward only, and steps may be skipped. */
export function nextApplicationStates(
  state: ApplicationState,
  side: PublicRole,
): readonly ApplicationState[] {
  return moves[side][state] ?? [];
}

export function canWithdraw(state: ApplicationState): boolean {
  return nextApplicationStates(state, 'seeker').includes('withdrawn');
}

export function hasSalaryChanged(appliedAt: SalaryRange, job: SalaryRange): boolean {
  return appliedAt.salaryMin !== job.salaryMin || appliedAt.salaryMax !== job.salaryMax;
}
