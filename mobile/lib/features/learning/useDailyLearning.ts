import type { LearningItem } from '@art-jobs/contract/learning/schemas';
import { usePagedQuery, type PagedQuery } from '@/lib/api/usePagedQuery';

export function useDailyLearning(): PagedQuery<LearningItem> {
  return usePagedQuery('GET /learning', {}, { persist: true });
}

/** Mounted when the app opens, so that the day's item is there before its tab is, offline too. */
export function LearningPrefetch(): null {
  useDailyLearning();
  return null;
}
