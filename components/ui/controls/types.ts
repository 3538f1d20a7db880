import type { Day } from '@/domain/dates';
import type { FieldProps } from '../Field';

export interface DateControlProps extends FieldProps {
  value: Day | null;
  onChange: (day: Day | null) => void;
  /** The keyboard has left something in the field that is not a date. */
  onInvalid?: () => void;
  /** The date cannot be cleared. */
  required?: boolean;
}

export interface SelectControlProps<Value extends string = string> extends FieldProps {
  value: Value | null;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
}
