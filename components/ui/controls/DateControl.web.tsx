import { useEffect, useRef, type ReactElement, type SyntheticEvent } from 'react';
import { isDay } from '@/domain/dates';
import { INPUT_TEXT, inputBox } from '../Field';
import type { DateControlProps } from './types';

/** The browser's date input. It keeps half-typed text to itself and reports whole days only. */
export function DateControl(props: DateControlProps): ReactElement {
  const { label, value, error, disabled, onChange, onInvalid } = props;
  const input = useRef<HTMLInputElement>(null);

  useEffect(() => {
    // An empty string stands for unfinished text, which stays for the user to correct.
    if (input.current && value !== '' && input.current.value !== value) input.current.value = value ?? '';
  }, [value]);

  const report = ({ currentTarget, type }: SyntheticEvent<HTMLInputElement>) => {
    const { value: typed, validity } = currentTarget;
    // The browser reads a year typed as 27 as 0027.
    const day = (type === 'blur' ? typed.replace(/^00(?=[1-6])/, '20') : typed) || null;
    if (validity.badInput || (day && !isDay(day))) {
      if (type === 'blur') onInvalid?.();
      return;
    }
    if (day && day !== typed) currentTarget.value = day;
    if (day !== value || error) onChange(day);
  };

  return (
    <input
      ref={input}
      type="date"
      min="1900-01-01"
      max="2999-12-31"
      aria-label={label}
      aria-invalid={!!error}
      disabled={disabled}
      onChange={report}
      onBlur={report}
      className={`${INPUT_TEXT} ${inputBox(props)} w-full px-3`}
    />
  );
}
