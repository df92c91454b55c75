import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { dateTimeValue, type DateTimeInputProps } from './dateTimeValue';
import { inputFrame } from './Input';

export function DateTimeInput({
  label,
  mode,
  value,
  onChange,
  invalid = false,
}: DateTimeInputProps): ReactElement {
  return (
    <input
      type={mode === 'date' ? 'date' : 'datetime-local'}
      aria-label={label}
      aria-invalid={invalid}
      // Without a maximum the year takes six digits.
      max={mode === 'date' ? '9999-12-31' : '9999-12-31T23:59'}
      value={value && mode === 'datetime' ? format(parseISO(value), "yyyy-MM-dd'T'HH:mm") : value}
      onChange={({ target }) => {
        const date = parseISO(target.value);
        onChange(isValid(date) ? dateTimeValue(date, mode) : '');
      }}
      className={`${inputFrame(invalid)} w-full min-w-0 px-3 font-sans text-[16px] text-ink`}
    />
  );
}
