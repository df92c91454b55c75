import { parseSalary } from '@art-jobs/contract/typed';
import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { formatSalary } from '@/lib/format/salary';
import { useTranslation } from '@/lib/i18n';
import { Text } from '../Text';
import { TextField } from './TextField';

type SalaryValues = FieldValues & Record<'salaryMin' | 'salaryMax', string | number>;

/** The fields `salaryMin` and `salaryMax`, with the range as it will be read. */
export function SalaryRangeField<Values extends SalaryValues>({
  control,
}: {
  control: Control<Values>;
}): ReactElement {
  const { t } = useTranslation();
  const names = ['salaryMin', 'salaryMax'] as const;
  const typed: unknown[] = useWatch({ control, name: names.map((name) => name as Path<Values>) });
  const [salaryMin, salaryMax] = typed.map((figure) => parseSalary(String(figure)));
  const isRange = salaryMin && salaryMax && salaryMin <= salaryMax;
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        {names.map((name) => (
          <TextField
            key={name}
            control={control}
            name={name as Path<Values>}
            label={t(`common.${name}`)}
            inputMode="numeric"
            leading={<Text tone="muted">¥</Text>}
            className="flex-1"
          />
        ))}
      </View>
      <Text variant="caption" tone="muted">
        {isRange
          ? t('common.salaryRead', { range: formatSalary({ salaryMin, salaryMax }) })
          : t('common.salaryHint')}
      </Text>
    </View>
  );
}
