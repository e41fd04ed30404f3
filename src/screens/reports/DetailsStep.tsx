import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Notice } from '../../components/common';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormTitle } from '../../components/forms/FormTitle';
import { useIsOnline } from '../../hooks/useSystem';
import { LIMITS } from '../../services/rules/limits';
import { PhotoField } from './PhotoField';
import type { ReportFormValues } from './reportFormValues';
import { usePinStatus } from './usePinStatus';

export function DetailsStep(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [themeId, location] = useWatch<ReportFormValues, ['themeId', 'location']>({
    name: ['themeId', 'location'],
  });
  const { municipalityName } = usePinStatus(location);
  const summary = [themeId && t(`vocabulary.reportTheme.${themeId}`), municipalityName];

  return (
    <>
      <FormTitle title={t('reports.details.title')} hint={summary.filter(Boolean).join(' · ')} />
      <PhotoField />
      <FormTextField<ReportFormValues>
        name="note"
        label={t('reports.details.note')}
        labelSuffix={t('reports.details.optional')}
        placeholder={t('reports.details.notePlaceholder')}
        characterLimit={LIMITS.noteLength}
        multiline
      />
      <AppText variant="caption">{t('reports.details.publicNotice')}</AppText>
      {!isOnline && (
        <Notice tone="neutral" icon="cloud-off-outline" message={t('reports.queue.offline')} />
      )}
    </>
  );
}
