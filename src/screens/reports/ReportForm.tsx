import { type ReactElement, useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button, FieldError, Header, Notice, Screen } from '../../components/common';
import { DraftSheet } from '../../components/forms/DraftSheet';
import { StepProgress } from '../../components/reports/StepProgress';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useFormChanges } from '../../hooks/useFormChanges';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { useRootNavigation } from '../../navigation/routes';
import { logUnexpectedError } from '../../services/logging';
import { selectHasDraftContent } from '../../store/reportSelectors';
import { EMPTY_REPORT_DRAFT, reportDraftChanged } from '../../store/slices/reportsSlice';
import { DetailsStep } from './DetailsStep';
import { LocationStep } from './LocationStep';
import { getFormValues, type ReportFormValues } from './reportFormValues';
import { ThemeStep } from './ThemeStep';

const STEPS = [ThemeStep, LocationStep, DetailsStep];

/** Saves every change to the stored draft, which `onSubmit` then sends. */
export function ReportForm({ onSubmit }: { onSubmit: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const navigation = useRootNavigation();
  const hasDraftContent = useAppSelector(selectHasDraftContent);
  const [initialDraft] = useState(() => store.getState().reports.draft);
  const [stepIndex, setStepIndex] = useState(initialDraft.stepIndex);
  const [isRestored, setIsRestored] = useState(initialDraft.themeId !== null);
  const [isDraftSheetVisible, setIsDraftSheetVisible] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const form = useForm({ defaultValues: getFormValues(initialDraft) });
  const { errors, isSubmitting } = form.formState;
  const Step = STEPS[stepIndex] ?? ThemeStep;
  const isLastStep = stepIndex === STEPS.length - 1;
  const isSending = isLastStep && isSubmitting;

  function openStep(index: number): void {
    setStepIndex(index);
    setIsRestored(false);
    store.dispatch(reportDraftChanged({ stepIndex: index }));
  }

  function discardDraft(): void {
    store.dispatch(reportDraftChanged(EMPTY_REPORT_DRAFT));
    navigation.pop();
  }

  function closeForm(): void {
    if (hasDraftContent) {
      setIsDraftSheetVisible(true);
    } else {
      discardDraft();
    }
  }

  async function completeStep(values: ReportFormValues): Promise<void> {
    store.dispatch(reportDraftChanged(values));
    if (!isLastStep) {
      openStep(stepIndex + 1);
      return;
    }
    await onSubmit().catch((error: unknown) => {
      logUnexpectedError(error);
      form.setError('root', { message: t('reports.form.saveFailed') });
    });
  }

  /** Only the mounted fields are validated, and so only the current step. */
  function submitStep(): void {
    // The pin's error is below the map.
    void form.handleSubmit(
      completeStep,
      ({ location }) => location && scrollRef.current?.scrollToEnd({ animated: false }),
    )();
  }

  useFormChanges(form, values => {
    // A late autocorrection must not recreate the draft that has just been submitted.
    if (!isSending) {
      store.dispatch(reportDraftChanged(values));
    }
  });
  useBackInterceptor(() => (stepIndex === 0 ? closeForm() : openStep(stepIndex - 1)));

  return (
    <FormProvider {...form}>
      <Screen
        // Each step starts at the top, for the scroll position and for a screen reader.
        key={stepIndex}
        scrollRef={scrollRef}
        header={
          <Header
            title={t('reports.form.title')}
            leading={stepIndex === 0 ? 'close' : 'back'}
            caption={t('common.rank', { rank: stepIndex + 1, total: STEPS.length })}
          />
        }
        footer={
          <>
            {errors.root?.message ? <FieldError message={errors.root.message} /> : null}
            <Button
              label={t(isLastStep ? 'reports.form.submit' : 'common.continue')}
              icon={isLastStep ? 'send' : undefined}
              isLoading={isSending}
              onPress={submitStep}
            />
          </>
        }
      >
        <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />
        {isRestored && (
          <Notice
            icon="history"
            message={t('reports.draft.restored')}
            action={{ label: t('reports.draft.discard'), onPress: closeForm }}
          />
        )}
        <Step />
      </Screen>
      <DraftSheet
        isVisible={isDraftSheetVisible}
        onKeep={() => navigation.pop()}
        onDiscard={discardDraft}
        onClose={() => setIsDraftSheetVisible(false)}
      />
    </FormProvider>
  );
}
