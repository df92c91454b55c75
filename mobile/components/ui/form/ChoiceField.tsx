import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceChips, MultiChoiceChips, type Choice } from '../ChoiceChips';
import { Field, type FieldProps } from './Field';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Choice<unknown>[];
}

function ChipsField<Values extends FieldValues>({
  Chips,
  control,
  name,
  options,
  ...look
}: ChoiceFieldProps<Values> & {
  Chips: typeof ChoiceChips<unknown> | typeof MultiChoiceChips<unknown>;
}): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...look} error={fieldState.error?.message}>
      <Chips label={look.label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function ChoiceField<Values extends FieldValues>(
  props: ChoiceFieldProps<Values>,
): ReactElement {
  return <ChipsField {...props} Chips={ChoiceChips} />;
}

export function MultiChoiceField<Values extends FieldValues>(
  props: ChoiceFieldProps<Values>,
): ReactElement {
  return <ChipsField {...props} Chips={MultiChoiceChips} />;
}
