import type { ReactElement } from 'react';
import { useContent } from '../../hooks/useContent';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useRefresh } from '../../hooks/useRefresh';
import { ErrorState, SkeletonList } from '../common';

interface ContentPlaceholderProps {
  municipalityId: string | null;
  errorTitle?: string;
  errorMessage?: string;
}

/** Replaces content that is not cached: a skeleton while it loads, then an error with a retry. */
export function ContentPlaceholder({
  municipalityId,
  errorTitle,
  errorMessage,
}: ContentPlaceholderProps): ReactElement {
  const { status } = useContent(municipalityId);
  const [isRetrying, retry] = usePendingAction(useRefresh(municipalityId));
  return status === 'loading' || isRetrying ? (
    <SkeletonList />
  ) : (
    <ErrorState title={errorTitle} message={errorMessage} onRetry={retry} />
  );
}
