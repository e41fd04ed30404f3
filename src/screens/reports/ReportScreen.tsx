import { type ReactElement, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { selectOwnReports } from '../../store/reportSelectors';
import { ReportConfirmation } from './ReportConfirmation';
import { ReportForm } from './ReportForm';

export function ReportScreen(): ReactElement {
  const { reports } = useRuntime();
  const [submittedId, setSubmittedId] = useState<string | null>(null);
  const submittedReport = useAppSelector(state =>
    selectOwnReports(state).find(report => report.id === submittedId),
  );

  return submittedReport ? (
    <ReportConfirmation report={submittedReport} />
  ) : (
    <ReportForm onSubmit={() => reports.submitDraft().then(setSubmittedId)} />
  );
}
