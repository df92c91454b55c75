import type { SalaryRange } from '@art-jobs/contract/salary';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { payScale } from '@/lib/features/jobs/payScale';
import { formatSalary } from '@/lib/format/salary';
import { useTranslation } from '@/lib/i18n';

interface RangeComparisonProps {
  expected: SalaryRange;
  expectedLabel: string;
  offered: SalaryRange;
}

function Legend({
  label,
  range,
  colour,
}: {
  label: string;
  range: SalaryRange;
  colour: string;
}): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-1.5">
      <View className={clsx('h-2 w-2 rounded-full', colour)} />
      <Text variant="caption" tone="muted" className="grow">
        {label}
      </Text>
      <Text variant="tag">{formatSalary(range)}</Text>
    </View>
  );
}

/** Two salary ranges on one scale, with what they share shaded. */
export function RangeComparison({
  expected,
  expectedLabel,
  offered,
}: RangeComparisonProps): ReactElement {
  const { t } = useTranslation();
  const lowest = Math.min(expected.salaryMin, offered.salaryMin);
  const highest = Math.max(expected.salaryMax, offered.salaryMax);
  const margin = Math.max((highest - lowest) / 8, 500);
  const { span } = payScale(lowest - margin, highest + margin);
  const place = (range: SalaryRange): ViewStyle => span(range.salaryMin, range.salaryMax);
  const shared = {
    salaryMin: Math.max(expected.salaryMin, offered.salaryMin),
    salaryMax: Math.min(expected.salaryMax, offered.salaryMax),
  };
  const bar = (range: SalaryRange, colour: string): ReactElement => (
    <View className="h-2 rounded-full bg-line">
      <View className={clsx('absolute h-2 min-w-2 rounded-full', colour)} style={place(range)} />
    </View>
  );
  return (
    <View className="gap-1 rounded-button border border-line p-3">
      <Legend label={expectedLabel} range={expected} colour="bg-outline" />
      <View aria-hidden className="gap-1.5 py-1.5">
        {shared.salaryMin <= shared.salaryMax && (
          <View
            className="absolute inset-y-0 min-w-2 rounded bg-success-soft"
            style={place(shared)}
          />
        )}
        {bar(expected, 'bg-outline')}
        {bar(offered, 'bg-primary')}
      </View>
      <Legend label={t('jobs.why.offered')} range={offered} colour="bg-primary" />
    </View>
  );
}
