import { useRef, useState, type ReactElement } from 'react';
import { codeText, errorText } from '@/components/ui/errors';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useUnloadQuestion } from '@/components/ui/useUnloadQuestion';
import { text } from '@/domain/fields';

interface Props extends Omit<TextFieldProps, 'error' | 'onChangeText' | 'onBlur'> {
  save: (text: string) => Promise<unknown>;
}

/** A setting that is stored as it is typed. What could not be stored stays in the field, with the reason. */
export function SettingText({ value, save, ...field }: Props): ReactElement {
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const latest = useRef('');
  const writes = useRef(Promise.resolve());
  const unsaved = typed !== undefined && typed.trim() !== value;
  useUnloadQuestion(unsaved);

  function change(input: string) {
    setTyped(input);
    if (!text().isValidSync(input)) return setError(codeText('tooLong'));
    // One write at a time: keys typed during it go into the next.
    latest.current = input;
    writes.current = writes.current.then(async () => {
      if (latest.current === input) setError(await save(input.trim()).then(() => undefined, errorText));
    });
  }

  return (
    <TextField
      {...field}
      value={typed ?? value}
      error={error}
      onChangeText={change}
      onBlur={() => !unsaved && setTyped(undefined)}
    />
  );
}
