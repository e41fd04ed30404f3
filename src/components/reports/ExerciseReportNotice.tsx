import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EXERCISE_ICON } from '../../theme';
import { Notice } from '../common';

export function ExerciseReportNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon={EXERCISE_ICON}
      title={t('common.exerciseReport.title')}
      message={t('common.exerciseReport.message')}
    />
  );
}
