import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import type { FeedFilters } from '@/lib/features/jobs/useJobFeed';
import { formatCity } from '@/lib/format/city';
import { formatMoney } from '@/lib/format/salary';
import { useTranslation } from '@/lib/i18n';

interface ActiveFiltersProps {
  filters: FeedFilters;
  onChange: (filters: FeedFilters) => void;
}

/** Filters are remembered, so each stays in sight, one tap from being dropped. */
export function ActiveFilters({ filters, onChange }: ActiveFiltersProps): ReactElement | null {
  const { t } = useTranslation();
  const { discipline, city, salaryMin, type } = filters;
  const active = Object.entries({
    discipline: discipline && t(`discipline.${discipline}`),
    city: city && formatCity(city),
    salaryMin: salaryMin
      ? t('jobs.filters.salaryFrom', { pay: formatMoney(salaryMin) })
      : undefined,
    type: type && t(`jobType.${type}`),
  }).flatMap(([name, label]) => (label ? [{ name, label }] : []));
  if (active.length === 0) return null;
  return (
    <View className="-mt-2 mb-1 flex-row flex-wrap gap-x-2">
      {active.map(({ name, label }) => (
        <Chip
          key={name}
          selected
          label={label}
          spokenLabel={t('jobs.filters.remove', { name: label })}
          trailingIcon="close"
          onPress={() => onChange({ ...filters, [name]: undefined })}
        />
      ))}
    </View>
  );
}
