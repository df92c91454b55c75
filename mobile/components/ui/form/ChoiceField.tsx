import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceChips, MultiChoiceChips, type Choice } from '../ChoiceChips';
import { Field, type FieldProps } from './Field';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Choice<unknown>[];
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  ...look
}: ChoiceFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...look} error={fieldState.error?.message}>
      <ChoiceChips
        label={look.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function MultiChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  ...look
}: ChoiceFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...look} error={fieldState.error?.message}>
      <MultiChoiceChips
        label={look.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
