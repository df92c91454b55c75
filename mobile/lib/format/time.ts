import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { t } from '@/lib/i18n';

/** A date, or ISO 8601 text. Text without a time, such as `2024-09-01`, is a local day. */
type Moment = Date | string;

const toDate = (moment: Moment): Date => (typeof moment === 'string' ? parseISO(moment) : moment);

/** `14:05` */
export function formatTime(moment: Moment): string {
  return format(toDate(moment), 'HH:mm');
}

/** `Sep 2024` */
export function formatMonth(moment: Moment): string {
  return format(toDate(moment), t('time.month'));
}

/** `Sep 1`, with the year when it is not this one. */
export function formatDate(moment: Moment, now = new Date()): string {
  const date = toDate(moment);
  return format(date, t(isSameYear(date, now) ? 'time.day' : 'time.date'));
}

/** `Mon, Sep 1, 14:05` */
export function formatDateTime(moment: Moment, now = new Date()): string {
  const weekday = t('time.weekdays').split(' ')[toDate(moment).getDay()];
  return t('time.dateTime', { weekday, date: formatDate(moment, now), time: formatTime(moment) });
}

/** `Today`, `Yesterday`, `Tomorrow`, or the date. */
export function formatDay(moment: Moment, now = new Date()): string {
  const daysAgo = differenceInCalendarDays(now, toDate(moment));
  const name = (['tomorrow', 'today', 'yesterday'] as const)[daysAgo + 1];
  return name ? t(`time.${name}`) : formatDate(moment, now);
}

/** `5 min ago`, `Yesterday`, `3 days ago`, then the date. Hermes has no Intl.RelativeTimeFormat. */
export function formatAgo(moment: Moment, now = new Date()): string {
  const minutes = differenceInMinutes(now, toDate(moment));
  const days = differenceInCalendarDays(now, toDate(moment));
  if (minutes < 1) return t('time.justNow');
  if (minutes < 60) return t('time.minutesAgo', { count: minutes });
  if (days === 0) return t('time.hoursAgo', { count: Math.floor(minutes / 60) });
  return days > 1 && days < 7 ? t('time.daysAgo', { count: days }) : formatDay(moment, now);
}
