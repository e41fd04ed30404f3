import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/common';
import { FormTextField } from '../../components/forms/FormTextField';

interface LandmarkValues {
  landmark: string;
}

interface LandmarkSheetProps {
  isVisible: boolean;
  onSubmit: (landmark: string) => void;
  onClose: () => void;
}

/** Takes the location in words, for someone who can use neither the map nor their position. */
export function LandmarkSheet({ isVisible, onSubmit, onClose }: LandmarkSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<LandmarkValues>({ defaultValues: { landmark: '' } });

  const submitLandmark = form.handleSubmit(({ landmark }) => {
    onSubmit(landmark.trim());
    onClose();
    form.reset();
  });

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title={t('reports.landmark.title')}
      message={t('reports.landmark.message')}
      confirmLabel={t('reports.landmark.confirm')}
      confirmVariant="primary"
      onConfirm={() => void submitLandmark()}
      onCancel={onClose}
    >
      <FormProvider {...form}>
        <FormTextField<LandmarkValues>
          name="landmark"
          label={t('reports.landmark.label')}
          requiredMessage={t('reports.landmark.required')}
          returnKeyType="done"
          onSubmitEditing={() => void submitLandmark()}
        />
      </FormProvider>
    </ConfirmationSheet>
  );
}
