import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { useColors } from '@/lib/theme/useColors';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
  const colors = useColors();
  // react-native-web colours the knob of a switch that is on through a prop of its own.
  const knob = { thumbColor: colors['on-primary'], activeThumbColor: colors['on-primary'] };
  return (
    <View className="flex-row items-center pr-4">
      {/* The text widens the target for a thumb; the switch alone is the control. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => disabled || onChange(!value)}
        className="flex-1"
      >
        <ListRow {...row} />
      </Pressable>
      <View>
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: colors.primary }}
          {...knob}
        />
      </View>
    </View>
  );
}
