import { payPosition, type PayPosition } from '@art-jobs/contract/jobs/pay';
import type { PayQuery } from '@art-jobs/contract/jobs/schemas';
import type { SalaryRange } from '@art-jobs/contract/salary';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { formatCity } from '@/lib/format/city';
import { formatMoney } from '@/lib/format/salary';
import { useTranslation } from '@/lib/i18n';
import { Figures } from './Figures';
import { Panel } from './Panel';
import { PayHistogram } from './PayHistogram';

const positionTones: Record<PayPosition, Tone> = {
  bottomQuarter: 'caution',
  belowMedian: 'warning',
  atMedian: 'primary',
  aboveMedian: 'success',
  topQuarter: 'success',
};

interface PayChartProps {
  kind: PayQuery;
  /** Left out while the form holds no valid range. */
  offered?: SalaryRange;
}

/** A job's pay among open jobs of its kind. With too few to compare, there is nothing. */
export function PayChart({
  kind: { discipline, type, city },
  offered,
}: PayChartProps): ReactElement | null {
  const { t } = useTranslation();
  const standing = useApiQuery('GET /jobs/pay', { query: { discipline, type, city } }).data
    ?.standing;
  if (!standing) return null;

  const position = offered && payPosition(standing, offered);
  const isWidened = standing.scope === 'country';
  const place = isWidened ? t('jobs.pay.country') : formatCity(city);
  const kind = [place, t(`discipline.${discipline}`), t(`jobType.${type}`)].join(' · ');
  return (
    <Panel
      title={t(offered ? 'jobs.pay.title' : 'jobs.pay.market')}
      action={
        position && (
          <Badge tone={positionTones[position]} label={t(`jobs.pay.position.${position}`)} />
        )
      }
    >
      <Text tone="muted" className="-mt-2">
        {t('jobs.pay.sample', { kind, count: standing.institutions })}
      </Text>
      <PayHistogram standing={standing} offered={offered} />
      <Figures
        figures={(['lowerQuartile', 'median', 'upperQuartile'] as const).map((name) => ({
          label: t(`jobs.pay.${name}`),
          value: formatMoney(standing[name]),
        }))}
      />
      {isWidened && (
        <Notice tone="neutral" message={t('jobs.pay.widened', { city: formatCity(city) })} />
      )}
      <Text variant="caption" tone="muted">
        {t('jobs.pay.method')}
      </Text>
    </Panel>
  );
}
