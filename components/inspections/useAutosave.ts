import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateFieldProps } from '@/components/ui/DateField';
import { errorText } from '@/components/ui/errors';
import type { TextFieldProps } from '@/components/ui/TextField';
import { toast } from '@/components/ui/toast';
import { performAsking } from '@/components/ui/useAction';
import type { Command } from '@/domain/commands/edits';
import { RuleError } from '@/domain/errors';
import type { Entity } from '@/domain/records';

interface Options<V> {
  entity: Entity;
  id: string;
  /** The record, once it exists. */
  stored: Partial<V> | undefined;
  /** Every field of the form, as a new record starts. */
  blank: V;
  save: (fields: Partial<V>) => Command;
}

interface Timing {
  /** Saves once the typing is over instead of with each key. */
  whenDone?: boolean;
}

export interface Autosave<V> {
  /** The record, overlaid with input that is not stored yet. */
  values: V;
  /** Why the last write failed. Its input is still in `values`. */
  failure?: string;
  change(fields: Partial<V>): void;
  /** Resolves to whether the form is valid and wholly stored. `create` stores even an untouched one. */
  finish(options?: { create?: boolean }): Promise<boolean>;
  /** Gives up the input that is not stored. */
  discard(): void;
  text(field: keyof V, timing?: Timing): Pick<TextFieldProps, 'value' | 'error' | 'onChangeText' | 'onBlur'>;
  day(
    field: keyof V,
    options?: Timing & { required?: boolean },
  ): Pick<DateFieldProps, 'value' | 'error' | 'onChange' | 'onInvalid'>;
}

/** How long `whenDone` waits after the last key. A text is also saved on leaving its field. */
const PAUSE = { text: 10_000, day: 1_000 };

const without = <V extends object>(fields: Partial<V>, gone: Partial<V>): Partial<V> =>
  Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => gone[field as keyof V] !== value),
  ) as Partial<V>;

/**
 * A form that writes into its record as it is filled in. The first input creates the record; after that only
 * the changed fields are written, one write at a time, so keys typed during a write go into the next.
 */
export function useAutosave<V extends object>({ entity, id, stored, blank, save }: Options<V>): Autosave<V> {
  const { t } = useTranslation();
  const [unsaved, showUnsaved] = useState<Partial<V>>({});
  const [failure, setFailure] = useState<unknown>();
  const [badDay, setBadDay] = useState<keyof V>();
  const waiting = useRef(unsaved);
  const writes = useRef(Promise.resolve(true));
  const finishing = useRef(false);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);

  // A record that a teammate deletes stays on screen, and the next input stores all of it again.
  const [known, setKnown] = useState(blank);
  const fields = Object.keys(blank) as (keyof V)[];
  const held = stored
    ? (Object.fromEntries(fields.map((field) => [field, stored[field] ?? blank[field]])) as V)
    : known;
  if (fields.some((field) => held[field] !== known[field])) setKnown(held);

  const keep = (input: Partial<V>) => showUnsaved((waiting.current = input));

  function discard() {
    keep({});
    setFailure(undefined);
  }

  async function write(create: boolean): Promise<boolean> {
    const changes = waiting.current;
    if (!create && Object.keys(changes).length === 0) return true;
    const command: Command = (data, context) =>
      save(data.get(entity, id) ? changes : { ...held, ...changes })(data, context);
    try {
      if (!(await performAsking(command))) {
        discard();
        return false;
      }
    } catch (error) {
      setFailure(error);
      return false;
    }
    keep(without(waiting.current, changes));
    setFailure(undefined);
    return true;
  }

  function flush(create = false): Promise<boolean> {
    clearTimeout(pause.current);
    return (writes.current = writes.current.then(() => write(create)));
  }

  function change(input: Partial<V>, wait = 0) {
    keep({ ...waiting.current, ...input });
    clearTimeout(pause.current);
    if (wait) pause.current = setTimeout(flush, wait);
    else void flush();
  }

  async function finish({ create = false } = {}): Promise<boolean> {
    // A second press during a slow write must not lead onwards twice.
    if (finishing.current) return false;
    finishing.current = true;
    const written = await flush(create);
    finishing.current = false;
    // The field that says so may be out of sight.
    if (badDay) toast(t('errors.date'), { tone: 'overdue' });
    return written && !badDay;
  }

  // Leaving stores what is still held back. Input whose write failed has been given up by then.
  const onLeave = useRef<() => unknown>(undefined);
  useEffect(() => void (onLeave.current = failure ? undefined : flush));
  useEffect(() => () => void onLeave.current?.(), []);

  const values = { ...held, ...unsaved };
  const errorAt = (field: keyof V) =>
    failure instanceof RuleError && failure.details.field === field ? errorText(failure) : undefined;

  return {
    values,
    failure: failure ? errorText(failure) : undefined,
    change,
    finish,
    discard,
    text: (field, { whenDone } = {}) => ({
      value: values[field] as string,
      error: errorAt(field),
      onChangeText: (text) => change({ [field]: text } as Partial<V>, whenDone ? PAUSE.text : 0),
      onBlur: () => void flush(),
    }),
    day: (field, { whenDone, required } = {}) => ({
      value: badDay === field ? '' : (values[field] as string | null),
      error: badDay === field ? t('errors.date') : undefined,
      onInvalid: () => setBadDay(field),
      onChange(day) {
        const valid = day !== null || !required;
        setBadDay(valid ? undefined : field);
        if (valid) change({ [field]: day } as Partial<V>, whenDone ? PAUSE.day : 0);
      },
    }),
  };
}
