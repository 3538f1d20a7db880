import { useCallback, useEffect } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { isSame } from '@/domain/merge';
import { getLocal, setLocal, updateLocal } from '@/services/store';

/**
 * Keeps the fields that the user has changed on this device as they type, and puts them back when the
 * form opens again. Call the function it returns after saving or discarding.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  key: string,
  { setValue, subscribe }: UseFormReturn<Values, unknown, Output>,
): () => Promise<void> {
  const name = `draft/${key}`;

  useEffect(() => {
    for (const [field, value] of Object.entries(getLocal<Values>(name) ?? {})) {
      setValue(field as Path<Values>, value, { shouldDirty: true });
    }
    // Keystrokes that come while a write waits for its turn go into that write.
    let waiting: [string, unknown][] | undefined;
    const take = () => {
      const fields = waiting ?? [];
      waiting = undefined;
      return fields.length > 0 ? Object.fromEntries(fields) : undefined;
    };
    return subscribe({
      formState: { values: true },
      callback: ({ name: changed, values, defaultValues }) => {
        // A reset names no field.
        if (!changed) return;
        const queued = waiting !== undefined;
        waiting = Object.entries(values).filter(([field, value]) => !isSame(value, defaultValues?.[field]));
        // After a failure the form still holds the input, and saving it reports the cause.
        if (!queued) updateLocal(name, take).catch(() => (waiting = undefined));
      },
    });
  }, [name, setValue, subscribe]);

  return useCallback(() => setLocal(name, undefined).catch(() => undefined), [name]);
}
