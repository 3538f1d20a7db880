import type { ReactElement } from 'react';
import { SelectControl } from './controls/SelectControl';
import type { SelectControlProps } from './controls/types';
import { Field } from './Field';

export type SelectProps<Value extends string = string> = SelectControlProps<Value>;

/** A labelled choice from a long list, in the platform's own picker. For a few options use `Chips`. */
export function Select<Value extends string>(props: SelectProps<Value>): ReactElement {
  return (
    <Field {...props}>
      <SelectControl {...props} />
    </Field>
  );
}
