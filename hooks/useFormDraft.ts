import { useCallback, useEffect } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { isSame } from '@/domain/merge';
import { getLocal, setLocal } from '@/services/store';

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
    return subscribe({
      formState: { values: true },
      callback: ({ name: changed, values, defaultValues }) => {
        // A reset names no field.
        if (!changed) return;
        const draft = Object.entries(values).filter(
          ([field, value]) => !isSame(value, defaultValues?.[field]),
        );
        // The form still holds the input, and saving it reports a storage failure.
        setLocal(name, draft.length > 0 ? Object.fromEntries(draft) : undefined).catch(() => undefined);
      },
    });
  }, [name, setValue, subscribe]);

  return useCallback(() => setLocal(name, undefined).catch(() => undefined), [name]);
}
