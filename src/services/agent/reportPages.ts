import type { StaffReportPage } from '../../api/schema';
import { isSameJson } from '../../store/isSameJson';

export function appendPage(loaded: StaffReportPage, nextPage: StaffReportPage): StaffReportPage {
  // The earlier count is kept, so that `mergeFirstPage` can still account for every change since.
  return {
    ...loaded,
    items: [...loaded.items, ...nextPage.items],
    nextCursor: nextPage.nextCursor,
  };
}

/**
 * Replaces the start of `loaded` with `firstPage`. The later reports are kept only when the first
 * page explains the whole change in `totalCount`: otherwise one of them may have been reviewed.
 */
export function mergeFirstPage(
  loaded: StaffReportPage,
  firstPage: StaffReportPage,
): StaffReportPage {
  const lastId = firstPage.items.at(-1)?.id;
  const replacedCount = loaded.items.findIndex(report => report.id === lastId) + 1;
  const expectedTotalCount = loaded.totalCount - replacedCount + firstPage.items.length;
  if (replacedCount === 0 || firstPage.totalCount !== expectedTotalCount) {
    return firstPage;
  }
  return appendPage(firstPage, { ...loaded, items: loaded.items.slice(replacedCount) });
}

/** Returns `next` with the objects of `previous` wherever they are equal, so that no row re-renders. */
export function reuseUnchangedReports(
  previous: StaffReportPage,
  next: StaffReportPage,
): StaffReportPage {
  const previousById = new Map(previous.items.map(report => [report.id, report]));
  const items = next.items.map(report => {
    const previousReport = previousById.get(report.id);
    return previousReport && isSameJson(previousReport, report) ? previousReport : report;
  });
  const isUnchanged =
    next.totalCount === previous.totalCount &&
    next.nextCursor === previous.nextCursor &&
    items.length === previous.items.length &&
    items.every((report, index) => report === previous.items[index]);
  return isUnchanged ? previous : { ...next, items };
}
