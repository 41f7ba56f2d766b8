import type { Labelled } from './field-frame';

export interface DateTimeFieldProps extends Labelled {
  /** Android has no picker for both at once. */
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:MM, or empty. */
  value: string;
  onChange(value: string): void;
}
