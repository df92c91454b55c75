import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { Text } from '../Text';

export interface FieldLook {
  label: string;
  hint?: string;
  optional?: boolean;
  className?: string;
}

export interface FieldProps<Values extends FieldValues> extends FieldLook {
  control: Control<Values>;
  name: Path<Values>;
}

/** A label over a control, with the error, or else the hint, under it. */
export function Field({
  label,
  hint,
  optional,
  className,
  error,
  children,
}: FieldLook & { error?: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={clsx('gap-1.5', className)}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="label">{label}</Text>
        {optional && (
          <Text variant="caption" tone="muted">
            {t('common.optional')}
          </Text>
        )}
      </View>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
