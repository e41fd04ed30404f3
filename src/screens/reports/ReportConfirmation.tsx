import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmergencyCall, EmptyState, Header, Screen } from '../../components/common';
import { RetryReportButtons } from '../../components/reports/RetryReportButtons';
import { useQueueMessage } from '../../components/reports/useQueueMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRootNavigation } from '../../navigation/routes';
import type { OwnReport, OwnReportStatus } from '../../store/reportSelectors';

const OUTCOMES = {
  queued: { icon: 'cloud-clock-outline', tone: 'neutral' },
  sending: { icon: 'cloud-upload-outline', tone: 'info' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  sent: { icon: 'check', tone: 'success' },
} as const;

function getOutcome(status: OwnReportStatus): keyof typeof OUTCOMES {
  return status === 'queued' || status === 'sending' || status === 'failed' ? status : 'sent';
}

/** Follows the submitted report until the server has it. */
export function ReportConfirmation({ report }: { report: OwnReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const queueMessage = useQueueMessage(report);
  const outcome = getOutcome(report.status);
  const title = t(`reports.confirmation.title.${outcome}`);
  useAnnouncement(title);

  return (
    <Screen
      header={<Header title={t('reports.form.title')} leading="close" />}
      footer={<Button label={t('reports.confirmation.done')} onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        {...OUTCOMES[outcome]}
        title={title}
        message={
          queueMessage ??
          t(outcome === 'sent' ? 'reports.confirmation.sent' : 'reports.confirmation.sending')
        }
      />
      <EmergencyCall message={t('reports.emergencyNotice')} />
      {outcome === 'failed' && <RetryReportButtons report={report} />}
      <Button
        variant="secondary"
        label={t('reports.confirmation.openList')}
        onPress={() => navigation.popTo('MyReports')}
      />
    </Screen>
  );
}
