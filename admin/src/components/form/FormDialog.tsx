import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from '../ui/Button';
import { Dialog, DialogBody, DialogFooter, type DialogProps } from '../ui/Dialog';
import { SubmissionNotice } from './SubmissionNotice';
import { SubmitButton } from './SubmitButton';
import { useFormSubmission, type SubmitValues } from './useFormSubmission';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

interface FormDialogProps<Values extends FieldValues> extends DialogProps {
  form: UseFormReturn<Values>;
  submitLabel?: string;
  submitVariant?: ButtonVariant;
  latestVersion?: ReactNode;
  onSubmit: SubmitValues<Values>;
  onClose: () => void;
}

export function FormDialog<Values extends FieldValues>({
  form,
  submitLabel,
  submitVariant,
  latestVersion,
  onSubmit,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps<Values>): ReactElement {
  const { t } = useTranslation();
  const submission = useFormSubmission(form, onSubmit, { canOverwrite: Boolean(latestVersion) });
  const { isDirty } = useFormState({ control: form.control });
  const confirmDiscard = useUnsavedChangesGuard(isDirty);

  async function requestClose(): Promise<void> {
    if (await confirmDiscard()) {
      onClose();
    }
  }

  return (
    <Dialog {...dialogProps} onClose={() => void requestClose()}>
      <FormProvider {...form}>
        <form noValidate onSubmit={submission.handleSubmit} className="flex min-h-0 flex-col">
          <DialogBody>
            <SubmissionNotice submission={submission} latestVersion={latestVersion} />
            {children}
          </DialogBody>
          <DialogFooter>
            <Button variant="outline" onClick={() => void requestClose()}>
              {t('common.cancel')}
            </Button>
            <SubmitButton submission={submission} variant={submitVariant}>
              {submitLabel ?? t('common.save')}
            </SubmitButton>
          </DialogFooter>
        </form>
      </FormProvider>
    </Dialog>
  );
}
