import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { Switch, type SwitchProps } from './Switch';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> &
  Omit<SwitchProps, 'label'>;

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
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
        <Switch label={row.title} value={value} onChange={onChange} disabled={disabled} />
      </View>
    </View>
  );
}
