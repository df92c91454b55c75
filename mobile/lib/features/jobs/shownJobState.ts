import type { JobState } from '@art-jobs/contract/vocabulary';
import { create } from 'zustand';

/** The tab of My Jobs. Saving a job turns it to where that job now is. */
export const useShownJobState = create<JobState>(() => 'open');

export function showJobState(state: JobState): void {
  useShownJobState.setState(state, true);
}
