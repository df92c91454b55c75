import type { SalaryRange } from '@art-jobs/contract/salary';
import type { ReactElement } from 'react';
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
  return (
    <Text tone={faded ? 'muted' : 'link'} variant={size} className="shrink">
      {formatSalary(range)}
      <Text variant="caption" tone="muted" className="font-normal">
        {` ${t('common.perMonth')}`}
        {size === 'display' && ` · ${t('jobs.detail.beforeTax')}`}
      </Text>
    </Text>
  );
}
