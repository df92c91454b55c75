import { midpoint } from '@art-jobs/contract/jobs/pay';
import type { PayStanding } from '@art-jobs/contract/jobs/schemas';
import type { SalaryRange } from '@art-jobs/contract/salary';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { payScale } from '@/lib/features/jobs/payScale';
import { formatMoney } from '@/lib/format/salary';
import { useTranslation } from '@/lib/i18n';

const TALLEST_BAR = 64;

interface PayHistogramProps {
  standing: PayStanding;
  offered?: SalaryRange;
}

/** Institutions by pay, over a line with the quartiles and the median, and a pin for the job. */
export function PayHistogram({ standing, offered }: PayHistogramProps): ReactElement {
  const { t } = useTranslation();
  const { bars, lowerQuartile, median, upperQuartile } = standing;
  const start = bars[0]?.from ?? 0;
  const end = bars.at(-1)?.to ?? 0;
  const { at, span } = payScale(start, end);
  const most = Math.max(...bars.map((bar) => bar.institutions));
  const pay = offered && midpoint(offered);
  const pinnedBar =
    pay === undefined ? -1 : Math.min(Math.floor(at(pay) * bars.length), bars.length - 1);
  const ends = { from: formatMoney(start), to: formatMoney(end) };

  return (
    <View accessible role="img" aria-label={t('jobs.pay.chart', ends)}>
      {pay !== undefined && (
        // Sharing the room by flex keeps the label over its pin and inside the chart.
        <View className="flex-row">
          <View style={{ flexGrow: at(pay) }} />
          <View className="shrink rounded-md bg-primary px-2 py-0.5">
            <Text variant="tag" tone="on-primary">
              {t('jobs.pay.marker')} {formatMoney(pay)}
            </Text>
          </View>
          <View style={{ flexGrow: 1 - at(pay) }} />
        </View>
      )}
      <View className="pt-3">
        <View className="flex-row items-end">
          {bars.map((bar, index) => (
            <View key={bar.from} className="flex-1 px-px">
              <View
                className={clsx(
                  'rounded-t',
                  index === pinnedBar ? 'bg-primary/50' : 'bg-primary-tint',
                )}
                style={{ height: Math.max(2, (TALLEST_BAR * bar.institutions) / most) }}
              />
            </View>
          ))}
        </View>
        <View className="mt-1 h-3 justify-center">
          <View className="h-px bg-line" />
          <View
            className="absolute h-1 rounded-full bg-outline"
            style={span(lowerQuartile, upperQuartile)}
          />
          <View
            className="absolute -ml-px h-3 w-0.5 bg-ink"
            style={{ left: span(median, median).left }}
          />
        </View>
        {pay !== undefined && (
          <View
            className="absolute -top-1 bottom-0.5 -ml-1 w-2 items-center"
            style={{ left: span(pay, pay).left }}
          >
            <View className="w-0.5 flex-1 bg-primary" />
            <View className="h-2 w-2 rounded-full bg-primary" />
          </View>
        )}
      </View>
      <View className="flex-row justify-between">
        <Text variant="caption" tone="muted">
          {ends.from}
        </Text>
        <Text variant="caption" tone="muted">
          {ends.to}
        </Text>
      </View>
    </View>
  );
}
