import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateTimeInput } from '../DateTimeInput';
import type { DateTimeInputProps } from '../dateTimeValue';
import { Field, type FieldProps } from './Field';

export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  mode,
  ...look
}: FieldProps<Values> & Pick<DateTimeInputProps, 'mode'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...look} error={fieldState.error?.message}>
      <DateTimeInput
        label={look.label}
        mode={mode}
        value={field.value ?? ''}
        onChange={field.onChange}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}
