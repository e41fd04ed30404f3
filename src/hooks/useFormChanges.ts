import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Calls `onChange` after each edit, with a deep copy that the store can freeze. */
export function useFormChanges<Values extends FieldValues>(
  { subscribe }: UseFormReturn<Values>,
  onChange: (values: Values) => void,
): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => handleChange(JSON.parse(JSON.stringify(values)) as Values),
      }),
    [subscribe],
  );
}
