import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import type { OwnReport } from '../../store/reportSelectors';
import { queuedReportChanged } from '../../store/slices/reportsSlice';
import { Button } from '../common';

/** Queues a failed report again. A refused photo can be left out, so that the text still arrives. */
export function RetryReportButtons({
  report: { id, failure },
}: {
  report: OwnReport;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <>
      <Button
        label={t('common.retry')}
        icon="refresh"
        variant="secondary"
        onPress={() => dispatch(queuedReportChanged({ id, failure: null }))}
      />
      {failure === 'invalidPhoto' && (
        <Button
          label={t('reports.queue.sendWithoutPhoto')}
          variant="secondary"
          onPress={() => dispatch(queuedReportChanged({ id, failure: null, photoFileName: null }))}
        />
      )}
    </>
  );
}
