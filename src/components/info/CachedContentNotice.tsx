import type { ReactElement } from 'react';
import { useContentUpdatedAt } from '../../hooks/useContent';
import { useRefresh } from '../../hooks/useRefresh';
import { useFreshness } from '../../hooks/useSituation';
import { ConnectionNotice } from '../common';

/** Renders nothing while the server answers, or when nothing is cached. */
export function CachedContentNotice({
  municipalityId,
}: {
  municipalityId: string | null;
}): ReactElement | null {
  const { isOnline, hasFailed } = useFreshness(municipalityId);
  const updatedAt = useContentUpdatedAt(municipalityId);
  const refresh = useRefresh(municipalityId);
  if (updatedAt === null || (isOnline && !hasFailed)) {
    return null;
  }
  return <ConnectionNotice updatedAt={updatedAt} onRetry={refresh} />;
}
