import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgentOutcome } from '../../navigation/agentRoutes';
import { Notice } from '../common';

export function OutcomeNotice({ outcome }: { outcome: AgentOutcome }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice role="alert" tone="success" icon="check-circle" title={t(`agent.outcome.${outcome}`)} />
  );
}
