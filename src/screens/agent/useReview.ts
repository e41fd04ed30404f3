import { useCallback, useState } from 'react';
import type { ReviewDecision, ReviewRequest, StaffReport } from '../../api/schema';
import { useAgentScope } from '../../components/agent/AgentScope';
import { usePolling } from '../../hooks/usePolling';
import { useRuntime } from '../../hooks/useRuntime';
import { useAgentNavigation } from '../../navigation/agentRoutes';

interface Review {
  /** Undefined while loading, and null when its author deleted it. */
  report: StaffReport | null | undefined;
  hasPollFailed: boolean;
  refresh: () => Promise<void>;
  /** Opens the next report after a success. */
  submitReview: (request: ReviewRequest) => Promise<void>;
  openNextReport: () => void;
}

/** Polls the report, so that a colleague's decision appears while it is open. */
export function useReview(reportId: string): Review {
  const { agent, store } = useRuntime();
  const navigation = useAgentNavigation();
  const { municipalityId } = useAgentScope();
  const getQueuedReports = (): StaffReport[] =>
    store.getState().agent.pendingReports[municipalityId]?.items ?? [];
  const [report, setReport] = useState<Review['report']>(() =>
    getQueuedReports().find(({ id }) => id === reportId),
  );

  const { hasFailed, refresh } = usePolling(
    useCallback(async () => {
      setReport(await agent.reviewQueue.fetchReport(municipalityId, reportId));
      await agent.reviewQueue.refreshReports(municipalityId);
    }, [agent, municipalityId, reportId]),
  );

  function openNextReport(outcome?: ReviewDecision): void {
    const receivedTime = report ? Date.parse(report.receivedAt) : Infinity;
    const reports = getQueuedReports();
    const next =
      reports.find(({ receivedAt }) => Date.parse(receivedAt) <= receivedTime) ?? reports[0];
    if (next) {
      navigation.replace('Review', { reportId: next.id, outcome });
    } else {
      navigation.popTo('AgentHome', { tab: 'reports', outcome });
    }
  }

  async function submitReview(request: ReviewRequest): Promise<void> {
    try {
      await agent.reviewQueue.reviewReport(municipalityId, reportId, request);
    } catch (error) {
      // After a 409 or a 404, this shows the other decision or the deletion.
      void refresh();
      throw error;
    }
    if (navigation.isFocused()) {
      openNextReport(request.status);
    }
  }

  return { report, hasPollFailed: hasFailed, refresh, submitReview, openNextReport };
}
