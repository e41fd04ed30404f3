import { hasErrorCode } from '../../api/ApiError';
import type { ReviewRequest, StaffReport, StaffReportPage } from '../../api/schema';
import { fetchPendingReports, fetchStaffReport, postReview } from '../../api/staffReports';
import { pendingReportsReceived, reportReviewed } from '../../store/slices/agentSlice';
import type { AppStore } from '../../store/store';
import { SerialQueue } from '../scheduling/SerialQueue';
import type { AgentService } from './AgentService';
import { appendPage, mergeFirstPage, reuseUnchangedReports } from './reportPages';

const MAX_PAGE_SIZE = 200;

const EMPTY_PAGE: StaffReportPage = { items: [], nextCursor: null, totalCount: 0 };

/** Loads a municipality's pending reports page by page, and reviews them. */
export class ReviewQueue {
  private readonly pageRequests = new SerialQueue();
  /** A page requested before a review still lists that report as pending. */
  private readonly reviewedIds = new Set<string>();

  constructor(
    private readonly store: AppStore,
    private readonly agent: AgentService,
  ) {}

  /** Takes one request however many pages are loaded, unless a report left a later page. */
  refreshReports(municipalityId: string): Promise<void> {
    return this.pageRequests.enqueue(async () => {
      const firstPage = await this.fetchPage(municipalityId);
      const loaded = this.getLoadedReports(municipalityId);
      let page = mergeFirstPage(loaded, firstPage);
      const mustReload = page === firstPage;
      while (mustReload && page.nextCursor !== null && page.items.length < loaded.items.length) {
        const limit = Math.min(loaded.items.length - page.items.length, MAX_PAGE_SIZE);
        page = appendPage(page, await this.fetchPage(municipalityId, page.nextCursor, limit));
      }
      this.storeReports(municipalityId, page);
    });
  }

  loadNextPage(municipalityId: string): Promise<void> {
    return this.pageRequests.enqueue(async () => {
      const { nextCursor } = this.getLoadedReports(municipalityId);
      if (nextCursor !== null) {
        const nextPage = await this.fetchPage(municipalityId, nextCursor);
        const loaded = this.getLoadedReports(municipalityId);
        this.storeReports(municipalityId, appendPage(loaded, nextPage));
      }
    });
  }

  /** Resolves with null when its author deleted the report. One that is not pending leaves the queue. */
  async fetchReport(municipalityId: string, id: string): Promise<StaffReport | null> {
    const report = await this.agent
      .sendRequest(client => fetchStaffReport(client, id))
      .catch((error: unknown) => {
        if (hasErrorCode(error, 'notFound')) {
          return null;
        }
        throw error;
      });
    if (report?.status !== 'pending') {
      this.removeReport(municipalityId, id);
    }
    return report;
  }

  async reviewReport(municipalityId: string, id: string, request: ReviewRequest): Promise<void> {
    await this.agent.sendChange(municipalityId, client => postReview(client, id, request));
    this.removeReport(municipalityId, id);
  }

  private removeReport(municipalityId: string, id: string): void {
    this.reviewedIds.add(id);
    this.store.dispatch(reportReviewed({ id, municipalityId }));
  }

  private getLoadedReports(municipalityId: string): StaffReportPage {
    return this.store.getState().agent.pendingReports[municipalityId] ?? EMPTY_PAGE;
  }

  private fetchPage(
    municipalityId: string,
    cursor?: string,
    limit?: number,
  ): Promise<StaffReportPage> {
    return this.agent.sendRequest(client =>
      fetchPendingReports(client, municipalityId, { cursor, limit }),
    );
  }

  private storeReports(municipalityId: string, received: StaffReportPage): void {
    const items = received.items.filter(report => !this.reviewedIds.has(report.id));
    const totalCount = received.totalCount - (received.items.length - items.length);
    const loaded = this.getLoadedReports(municipalityId);
    const page = reuseUnchangedReports(loaded, { ...received, items, totalCount });
    this.store.dispatch(pendingReportsReceived({ municipalityId, page }));
  }
}
