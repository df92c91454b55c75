import type { SalaryRange } from '@art-jobs/contract/salary';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatSalary } from '@/lib/format/salary';
import { useTranslation } from '@/lib/i18n';

interface SalaryProps {
  range: SalaryRange;
  size?: 'heading' | 'display';
  /** For a job that is not open. */
  faded?: boolean;
}

export function Salary({ range, size = 'heading', faded = false }: SalaryProps): ReactElement {
  const { t } = useTranslation();
  const unit = [t('common.perMonth'), size === 'display' && t('jobs.detail.beforeTax')];
  return (
    <View className="shrink flex-row flex-wrap items-baseline gap-x-1">
      <Text tone={faded ? 'muted' : 'link'} variant={size} className="shrink">
        {formatSalary(range)}
      </Text>
      <Text variant="caption" tone="muted">
        {unit.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
