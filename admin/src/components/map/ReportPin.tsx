import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PublicReport } from '../../../../src/api/schema';
import type { Tone } from '../ui/tones';
import { Pin } from './Markers';

interface ReportPinProps {
  report: PublicReport;
  icon: string;
  tone?: Tone;
  onClick?: () => void;
}

export function ReportPin({ report, icon, tone, onClick }: ReportPinProps): ReactElement {
  const { t } = useTranslation();
  const text = t('reports.marker', {
    text: report.note ?? t(`vocabulary.reportTheme.${report.themeId}`),
  });
  return (
    <Pin
      position={report}
      icon={icon}
      tone={report.isExercise ? 'exercise' : tone}
      label={report.isExercise ? t('common.exerciseText', { text }) : text}
      onClick={onClick}
    />
  );
}
