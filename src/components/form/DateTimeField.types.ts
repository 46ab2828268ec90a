import type { FieldProps } from './Field';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, in no time zone. Empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  /** The first and last date on offer. */
  min?: string;
  max?: string;
  clearable?: boolean;
}
