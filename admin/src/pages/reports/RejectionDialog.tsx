import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { LIMITS } from '../../../../src/services/rules/limits';
import { reviewReport, withdrawReport } from '../../api/reports';
import { FormDialog } from '../../components/form/FormDialog';
import { TextareaField } from '../../components/form/TextField';
import { Button } from '../../components/ui/Button';

/** A pending report is rejected; an accepted one is withdrawn. */
export type RejectionKind = 'reject' | 'withdraw';

interface RejectionDialogProps {
  reportId: string;
  kind: RejectionKind;
  onClose: () => void;
  onRejected: () => void;
}

export function RejectionDialog({
  reportId,
  kind,
  onClose,
  onRejected,
}: RejectionDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { rejectReason: '' } });

  async function submitRejection({ rejectReason }: { rejectReason: string }): Promise<void> {
    await (kind === 'reject'
      ? reviewReport(reportId, { status: 'rejected', rejectReason })
      : withdrawReport(reportId, rejectReason));
    toast.success(t(`reports.${kind}.success`));
    onRejected();
  }

  return (
    <FormDialog
      form={form}
      title={t(`reports.${kind}.title`)}
      description={t('reports.reasonDescription')}
      submitLabel={t(`reports.${kind}.action`)}
      submitVariant="danger"
      onSubmit={submitRejection}
      onClose={onClose}
    >
      <TextareaField
        name="rejectReason"
        label={t('reports.reason')}
        isRequired
        maxLength={LIMITS.rejectReasonLength}
      />
      <div className="flex flex-wrap gap-2">
        {Object.values(t('reports.presetReasons', { returnObjects: true })).map(reason => (
          <Button
            key={reason}
            variant="outline"
            className="rounded-full font-medium"
            onClick={() => form.setValue('rejectReason', reason, { shouldValidate: true })}
          >
            {reason}
          </Button>
        ))}
      </div>
    </FormDialog>
  );
}
