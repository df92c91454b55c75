import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow';
import type { FieldProps } from './Field';

/** A row, so it belongs in a `ListGroup`. */
export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: Pick<FieldProps<Values>, 'control' | 'name' | 'label' | 'hint'>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />;
}
