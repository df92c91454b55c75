export const activityLevels = ['today', 'thisWeek', 'thisMonth', 'longer'] as const;
export type ActivityLevel = (typeof activityLevels)[number];

const DAY_MS = 24 * 60 * 60 * 1000;

/** Within the last 1, 7 or 30 days. Coarse on purpose: the exact time never leaves the server. */
export function activityLevel(lastActiveAt: Date, now: Date): ActivityLevel {
  const days = (now.getTime() - lastActiveAt.getTime()) / DAY_MS;
  if (days < 1) return 'today';
  if (days < 7) return 'thisWeek';
  return days < 30 ? 'thisMonth' : 'longer';
}
