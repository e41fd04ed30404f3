import { hasDraftText } from '../services/agent/eventDrafts';
import type { RootState } from './store';

export function selectHasAgentDrafts({ agent }: RootState): boolean {
  return (
    [...Object.values(agent.eventDrafts), ...Object.values(agent.updateDrafts)].some(
      hasDraftText,
    ) || Object.values(agent.rejectReasonDrafts).some(reason => reason !== '')
  );
}
