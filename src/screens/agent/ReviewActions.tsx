import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ReviewRequest } from '../../api/schema';
import { useStaffAction } from '../../components/agent/useStaffAction';
import {
  BadgeRow,
  Button,
  Chip,
  Columns,
  ConfirmationSheet,
  FieldError,
} from '../../components/common';
import { FormTextField } from '../../components/forms/FormTextField';
import { useFormChanges } from '../../hooks/useFormChanges';
import { useRuntime } from '../../hooks/useRuntime';
import { countCharacters, LIMITS } from '../../services/rules/limits';
import { rejectReasonChanged } from '../../store/slices/agentSlice';

const PRESETS = ['duplicate', 'resolved', 'imprecise', 'outOfScope', 'inappropriate'] as const;

interface RejectValues {
  reason: string;
}

interface ReviewActionsProps {
  reportId: string;
  onSubmit: (request: ReviewRequest) => Promise<void>;
}

/** Accept, or reject with a preset reason, a typed one, or both. */
export function ReviewActions({ reportId, onSubmit }: ReviewActionsProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { isPending, error, runAction } = useStaffAction();
  const [isRejecting, setIsRejecting] = useState(false);
  const [preset, setPreset] = useState<(typeof PRESETS)[number] | null>(null);
  const presetSentence = preset === null ? '' : `${t(`agent.reject.presets.${preset}`)}. `;
  const form = useForm<RejectValues>({
    defaultValues: { reason: store.getState().agent.rejectReasonDrafts[reportId] ?? '' },
  });
  useFormChanges(form, ({ reason }) => store.dispatch(rejectReasonChanged({ reportId, reason })));

  const submitRejection = form.handleSubmit(({ reason }) => {
    const rejectReason = (presetSentence + reason.trim()).trim();
    runAction(() => onSubmit({ status: 'rejected', rejectReason }));
  });

  return (
    <>
      {error && !isRejecting ? <FieldError message={error} /> : null}
      <Columns>
        <Button
          variant="dangerOutline"
          icon="close"
          label={t('agent.review.reject')}
          isDisabled={isPending}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          variant="success"
          icon="check"
          label={t('agent.review.accept')}
          isLoading={isPending && !isRejecting}
          onPress={() => runAction(() => onSubmit({ status: 'accepted' }))}
        />
      </Columns>
      <ConfirmationSheet
        isVisible={isRejecting}
        title={t('agent.reject.title')}
        message={t('agent.reject.message')}
        confirmLabel={t('agent.reject.confirm')}
        isLoading={isPending}
        error={error}
        onConfirm={() => void submitRejection()}
        onCancel={() => !isPending && setIsRejecting(false)}
      >
        <BadgeRow>
          {PRESETS.map(option => (
            <Chip
              key={option}
              label={t(`agent.reject.presets.${option}`)}
              isSelected={option === preset}
              onPress={() => {
                setPreset(option === preset ? null : option);
                form.clearErrors();
              }}
            />
          ))}
        </BadgeRow>
        <FormProvider {...form}>
          <FormTextField<RejectValues>
            name="reason"
            label={t('agent.reject.reason')}
            requiredMessage={preset === null ? t('agent.reject.reasonRequired') : undefined}
            characterLimit={LIMITS.rejectReasonLength - countCharacters(presetSentence)}
            multiline
          />
        </FormProvider>
      </ConfirmationSheet>
    </>
  );
}
