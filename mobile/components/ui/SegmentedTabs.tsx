import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Choice } from './ChoiceChips';
import { Text } from './Text';

interface SegmentedTabsProps<Value> {
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

/** Two to four views of one screen. */
export function SegmentedTabs<Value>({
  options,
  value,
  onChange,
  className,
}: SegmentedTabsProps<Value>): ReactElement {
  return (
    <View role="tablist" className={clsx('flex-row flex-wrap rounded-button bg-sunken', className)}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="tab"
            aria-label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className="min-h-11 max-w-full grow p-[3px] active:opacity-70"
          >
            <View
              className={clsx(
                'grow justify-center rounded-[9px] border px-1 py-1',
                selected ? 'border-line bg-surface' : 'border-transparent',
              )}
            >
              <Text variant="label" tone={selected ? 'link' : 'muted'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
