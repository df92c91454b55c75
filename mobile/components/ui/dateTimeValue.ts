import { format } from 'date-fns/format';

export interface DateTimeInputProps {
  label: string;
  /** A `date` is `2024-09-01`; a `datetime` is an ISO 8601 instant. Empty is ''. */
  mode: 'date' | 'datetime';
  value: string;
  onChange: (value: string) => void;
  invalid?: boolean;
}

export function dateTimeValue(date: Date, mode: DateTimeInputProps['mode']): string {
  return mode === 'date' ? format(date, 'yyyy-MM-dd') : date.toISOString();
}
