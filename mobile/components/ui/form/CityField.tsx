import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { formatCity } from '@/lib/format/city';
import { useTranslation } from '@/lib/i18n';
import { CityPicker } from '../CityPicker';
import { PickerButton } from '../PickerButton';
import { Field, type FieldProps } from './Field';

/** Its value is the city's code. */
export function CityField<Values extends FieldValues>({
  control,
  name,
  ...look
}: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [picking, setPicking] = useState(false);
  return (
    <Field {...look} error={fieldState.error?.message}>
      <PickerButton
        icon="location-outline"
        label={look.label}
        value={field.value && formatCity(field.value)}
        placeholder={t('common.chooseCity')}
        invalid={fieldState.invalid}
        onPress={() => setPicking(true)}
      />
      <CityPicker
        visible={picking}
        onClose={() => setPicking(false)}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
