import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  /** The group's name, for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
}

/** Picks one. For "Any", add an option whose value is `undefined`. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value> & { value: unknown; onChange: (value: Value) => void }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function MultiChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value> & {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => {
        const selected = value.includes(option.value);
        return (
          <Chip
            key={option.label}
            role="checkbox"
            label={option.label}
            icon={selected ? 'checkmark' : undefined}
            selected={selected}
            onPress={() =>
              onChange(
                selected ? value.filter((item) => item !== option.value) : [...value, option.value],
              )
            }
          />
        );
      })}
    </View>
  );
}
