import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { getHours } from 'date-fns/getHours';
import { subDays } from 'date-fns/subDays';
import type { Platform } from '../../platform/platform';

const TURNS_AT_HOUR = 6;

/** The date that daily lists go by, such as 2026-03-01. It turns at 06:00 in the configured time zone. */
export function listDay(
  { clock, config }: Pick<Platform, 'clock' | 'config'>,
  daysAgo = 0,
): string {
  const zone = { in: tz(config.timeZone) };
  const now = clock.now();
  const back = daysAgo + (getHours(now, zone) < TURNS_AT_HOUR ? 1 : 0);
  return format(subDays(now, back, zone), 'yyyy-MM-dd', zone);
}
