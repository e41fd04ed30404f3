import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAgentScope } from '../../components/agent/AgentScope';
import { EmptyState, ErrorState, SkeletonList } from '../../components/common';
import { MARKER_ICONS } from '../../components/map/markers';
import { useFreshness } from '../../hooks/useSituation';
import type { AgentTab } from '../../navigation/agentRoutes';

const EMPTY_ICONS = {
  reports: 'check-all',
  events: 'bullhorn-outline',
  shelters: MARKER_ICONS.shelter,
} as const;

interface AgentTabPlaceholderProps {
  tab: AgentTab;
  queueStatus: { isLoading: boolean; hasFailed: boolean };
  onRetry: () => void;
}

/** A tab with no rows. It says "empty" only when its last request succeeded. */
export function AgentTabPlaceholder({
  tab,
  queueStatus,
  onRetry,
}: AgentTabPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const snapshotStatus = useFreshness(useAgentScope().municipalityId);
  const { isLoading, hasFailed } = tab === 'reports' ? queueStatus : snapshotStatus;

  if (hasFailed) {
    return <ErrorState onRetry={onRetry} />;
  }
  if (isLoading) {
    return <SkeletonList rowCount={4} />;
  }
  return (
    <EmptyState
      icon={EMPTY_ICONS[tab]}
      title={t(`agent.empty.${tab}.title`)}
      message={t(`agent.empty.${tab}.message`)}
    />
  );
}
