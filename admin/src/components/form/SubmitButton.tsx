import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../ui/Button';
import type { FormSubmission } from './useFormSubmission';

export function SubmitButton({
  submission,
  children,
  ...props
}: ButtonProps & { submission: FormSubmission }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button type="submit" isPending={submission.isPending} {...props}>
      {submission.hasConflict ? t('form.conflict.overwrite') : children}
    </Button>
  );
}
