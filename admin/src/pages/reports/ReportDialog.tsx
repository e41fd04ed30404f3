import { mdiCheck, mdiClose } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import type { StaffReport } from '../../../../src/api/schema';
import { reviewReport, useReportQuery } from '../../api/reports';
import { getThemeSymbol } from '../../components/alerts/symbols';
import { ErrorNotice } from '../../components/form/SubmissionNotice';
import { Pin } from '../../components/map/Markers';
import { MunicipalityMap } from '../../components/map/MunicipalityMap';
import { Button } from '../../components/ui/Button';
import { Dialog, DialogBody, DialogFooter } from '../../components/ui/Dialog';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { Notice } from '../../components/ui/Notice';
import { useHasRole } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { formatCoordinate } from '../../lib/formValues';
import { RejectionDialog, type RejectionKind } from './RejectionDialog';
import { ReportBadges } from './ReportBadges';

function ReportDetails({ report }: { report: StaffReport }): ReactElement {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const symbol = getThemeSymbol(report.themeId);
  const coordinates = `${formatCoordinate(report.lat)}, ${formatCoordinate(report.lng)}`;

  return (
    <>
      <ItemSummary
        {...symbol}
        title={t(`vocabulary.reportTheme.${report.themeId}`)}
        badges={<ReportBadges report={report} />}
        description={coordinates}
      />
      <p className="text-base whitespace-pre-line">{report.note ?? t('reports.noNote')}</p>
      <div className="grid gap-4 sm:auto-cols-fr sm:grid-flow-col">
        {report.photoUrl && (
          <a
            href={report.photoUrl}
            target="_blank"
            rel="noreferrer"
            className="cursor-zoom-in rounded-card"
          >
            <img
              src={report.photoUrl}
              alt={t('reports.photo')}
              className="h-60 w-full rounded-card bg-muted object-contain"
            />
          </a>
        )}
        <MunicipalityMap className="h-60">
          <Pin position={report} {...symbol} label={coordinates} />
        </MunicipalityMap>
      </div>
      {report.reviewedAt ? (
        <Notice tone="neutral">
          <p>
            {t('reports.decision', {
              status: t(`vocabulary.reportStatus.${report.status}`),
              reviewer: report.reviewedBy,
              time: formatTimePhrase('at', report.reviewedAt),
            })}
          </p>
          {report.rejectReason && <p className="font-semibold">{report.rejectReason}</p>}
        </Notice>
      ) : (
        <p className="text-xs text-secondary">{t('reports.publicOnceAccepted')}</p>
      )}
    </>
  );
}

interface ReportDialogProps {
  listedReport: StaffReport;
  onClose: () => void;
}

export function ReportDialog({ listedReport, onClose }: ReportDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const report = useReportQuery(listedReport).data;
  const isEditor = useHasRole('editor');
  const [rejectionKind, setRejectionKind] = useState<RejectionKind | null>(null);
  const acceptance = useMutation({
    mutationFn: async () => {
      await reviewReport(report.id, { status: 'accepted' });
      toast.success(t('reports.accepted'));
      onClose();
    },
  });

  return (
    <Dialog
      width="medium"
      title={t('reports.report')}
      description={t('reports.times', {
        seen: formatTimePhrase('at', report.createdAt),
        received: formatTimePhrase('at', report.receivedAt),
      })}
      onClose={onClose}
    >
      <DialogBody isReadOnly>
        {acceptance.error && <ErrorNotice error={acceptance.error} />}
        <ReportDetails report={report} />
      </DialogBody>
      {report.status === 'pending' && (
        <DialogFooter>
          <Button
            variant="outline"
            icon={mdiClose}
            className="text-danger"
            onClick={() => setRejectionKind('reject')}
          >
            {t('reports.reject.action')}
          </Button>
          <Button
            variant="success"
            icon={mdiCheck}
            isPending={acceptance.isPending}
            onClick={() => acceptance.mutate()}
          >
            {t('reports.accept')}
          </Button>
        </DialogFooter>
      )}
      {report.status === 'accepted' && isEditor && (
        <DialogFooter>
          <Button
            variant="outline"
            className="text-danger"
            onClick={() => setRejectionKind('withdraw')}
          >
            {t('reports.withdraw.action')}
          </Button>
        </DialogFooter>
      )}
      {rejectionKind && (
        <RejectionDialog
          reportId={report.id}
          kind={rejectionKind}
          onClose={() => setRejectionKind(null)}
          onRejected={onClose}
        />
      )}
    </Dialog>
  );
}
