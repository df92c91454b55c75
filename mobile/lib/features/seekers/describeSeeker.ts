import type { SeekerCard } from '@art-jobs/contract/seekers/profile';
import { formatCity } from '@/lib/format/city';
import { t } from '@/lib/i18n';

/** `Music · Chengdu · 4 years` */
export function describeSeeker({
  discipline,
  city,
  yearsExp,
}: Pick<SeekerCard, 'discipline' | 'city' | 'yearsExp'>): string {
  const years = yearsExp === 0 ? t('seekers.underAYear') : t('seekers.years', { count: yearsExp });
  return [t(`discipline.${discipline}`), formatCity(city), years].join(' · ');
}
