import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { AgentOutcome } from '../../navigation/agentRoutes';
import { Notice } from '../common';

export function OutcomeNotice({ outcome }: { outcome: AgentOutcome }): ReactElement {
  const { t } = useTranslation();
  const title = t(`agent.outcome.${outcome}`);
  useAnnouncement(title);
  return <Notice tone="success" icon="check-circle" title={title} />;
}
