import { useMutation } from '@tanstack/react-query';
import { useState, type SyntheticEvent } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError, hasErrorCode } from '../../api/client';
import { getErrorMessage } from '../../i18n/errorMessage';

/** `isOverwrite` is true when the user submits again after a version conflict. */
export type SubmitValues<Values> = (values: Values, isOverwrite: boolean) => Promise<void>;

export interface FormSubmission {
  handleSubmit: (event: SyntheticEvent) => void;
  isPending: boolean;
  hasConflict: boolean;
  /** The last failure, unless a field or the conflict notice displays it. */
  error: Error | null;
}

export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submitValues: SubmitValues<Values>,
  { canOverwrite = false } = {},
): FormSubmission {
  const [error, setError] = useState<Error | null>(null);
  const [hasConflict, setHasConflict] = useState(false);

  function displayFailure(failure: Error): void {
    if (canOverwrite && hasErrorCode(failure, 'versionConflict')) {
      setHasConflict(true);
      return;
    }
    if (failure instanceof ApiError && failure.problem.field) {
      // Form fields are named after the request's fields.
      const name = failure.problem.field as Path<Values>;
      if (typeof form.getValues(name) === 'string') {
        const { code, detail } = failure.problem;
        // `useTextController` translates a validation failure from its `detail`.
        const message = code === 'validationFailed' ? detail : getErrorMessage(failure);
        form.setError(name, { type: code, message }, { shouldFocus: true });
        return;
      }
    }
    setError(failure);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (values: Values) => submitValues(values, hasConflict),
    onMutate: () => setError(null),
    onError: displayFailure,
  });

  function handleSubmit(event: SyntheticEvent): void {
    void form.handleSubmit(values => mutate(values))(event);
  }

  return { handleSubmit, isPending, hasConflict, error };
}
