import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from '@/lib/i18n';
import { IconButton } from '../IconButton';
import { Input, type InputProps } from '../Input';
import { Field, type FieldProps } from './Field';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> & InputProps;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  optional,
  className,
  ...input
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });
  return (
    <Field {...{ label, hint, optional, className }} error={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        invalid={invalid}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
      />
    </Field>
  );
}

export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
