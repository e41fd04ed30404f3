import { mdiCloudOffOutline, mdiRefresh } from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/errorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { ListSkeleton } from './Skeleton';

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  /** For data whose age the page reports by other means. */
  hideStaleNotice?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and stale states of `query`, and `children` once it has data. */
export function QueryBoundary<Data>({
  query,
  skeleton = <ListSkeleton />,
  hideStaleNotice = false,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  const retryButton = (
    <Button variant="outline" icon={mdiRefresh} onClick={() => void query.refetch()}>
      {t('common.retry')}
    </Button>
  );

  if (query.data !== undefined) {
    return (
      <>
        {query.isError && !hideStaleNotice && (
          <Notice tone="neutral" icon={mdiCloudOffOutline} action={retryButton}>
            {t('common.refreshFailed')}
          </Notice>
        )}
        {children(query.data)}
      </>
    );
  }
  // A poll resets `isError` while it runs; the count keeps the error state from flickering.
  if (query.errorUpdateCount > 0) {
    return (
      <EmptyState
        role="alert"
        icon={mdiCloudOffOutline}
        title={t('common.loadFailed')}
        description={getErrorMessage(query.error)}
        action={retryButton}
      />
    );
  }
  return skeleton;
}
