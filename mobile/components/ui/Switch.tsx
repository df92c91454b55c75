import type { ReactElement } from 'react';
import { Switch as NativeSwitch } from 'react-native';
import { useColors } from '@/lib/theme/useColors';

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactElement {
  const colors = useColors();
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ false: colors.outline, true: colors.primary }}
      thumbColor={colors['on-primary']}
    />
  );
}
