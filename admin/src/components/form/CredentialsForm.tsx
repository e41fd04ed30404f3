import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { SubmissionNotice } from './SubmissionNotice';
import { SubmitButton } from './SubmitButton';
import { useFormSubmission, type SubmitValues } from './useFormSubmission';

interface CredentialsFormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submitLabel: string;
  onSubmit: SubmitValues<Values>;
  children: ReactNode;
}

/** A short form for identifiers and passwords, which can be left without a question. */
export function CredentialsForm<Values extends FieldValues>({
  form,
  submitLabel,
  onSubmit,
  children,
}: CredentialsFormProps<Values>): ReactElement {
  const submission = useFormSubmission(form, onSubmit);
  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={submission.handleSubmit} className="space-y-4">
        <SubmissionNotice submission={submission} />
        {children}
        <SubmitButton submission={submission} className="mt-2 w-full">
          {submitLabel}
        </SubmitButton>
      </form>
    </FormProvider>
  );
}
