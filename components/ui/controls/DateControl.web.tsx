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

  const report = ({ currentTarget: { value: typed, validity }, type }: SyntheticEvent<HTMLInputElement>) => {
    const day = typed || null;
    if (validity.badInput || (day && !isDay(day))) {
      if (type === 'blur') onInvalid?.();
    } else if (day !== value || error) onChange(day);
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
