import type { SeekerProfile } from './profile';

export const experienceKinds = ['work', 'education'] as const;
export type ExperienceKind = (typeof experienceKinds)[number];

/** A profile left alone for longer drops out of the daily candidate lists. */
export const ACTIVE_DAYS = 30;
const PROMPT_DAYS_AHEAD = 7;
const DAY_MS = 24 * 60 * 60 * 1000;

/** The days until she drops out, 0 once she has, or null while there is no reason to ask her. */
export function daysLeftInLists(
  { visible, status, updatedAt }: Pick<SeekerProfile, 'visible' | 'status' | 'updatedAt'>,
  now: Date,
): number | null {
  if (!visible || status === 'notLooking') return null;
  const daysLeft = Math.ceil(ACTIVE_DAYS - (now.getTime() - Date.parse(updatedAt)) / DAY_MS);
  return daysLeft > PROMPT_DAYS_AHEAD ? null : Math.max(daysLeft, 0);
}
