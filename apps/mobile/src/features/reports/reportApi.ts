import { api, type ReportPage, type ReportReason, type ReportReference } from '../../api/api.gen';
import { CURSOR_PAGING, flattenPages } from '../../api/paging';
import { callEndpoint } from '../../sync/callEndpoint';
import type { OutboxOperation } from '../../sync/outboxOperation';
import { patchQueries } from '../../sync/patchQueries';
import type { AppThunk } from '../../sync/types';
import { useRefetchOnEvents } from '../../sync/useRefetchOnEvents';

export const REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Bullying or harassment',
  inappropriate: 'Inappropriate content',
  spam: 'Spam',
  other: 'Something else',
};

export const reportApi = api.injectEndpoints({
  endpoints: (build) => ({
    reportPages: build.infiniteQuery<ReportPage, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/reports', params: { cursor: pageParam ?? undefined } }),
    }),
  }),
});

export function dropReports(references: ReportReference[]): AppThunk {
  return patchQueries(reportApi.endpoints.reportPages, ({ pages }) => {
    for (const page of pages)
      page.items = page.items.filter((report) => !references.some(({ id }) => id === report.id));
  });
}

/** The open reports, for admins only. */
export function useOpenReports() {
  const query = reportApi.useReportPagesInfiniteQuery();
  useRefetchOnEvents(query, ['report.created', 'message.deleted']);
  return { query, reports: flattenPages(query.currentData?.pages ?? []) };
}

export const reportOperation: OutboxOperation<{ messageId: string; reason: ReportReason }> = {
  name: 'report.create',
  getQueueKey: ({ messageId }) => `report:${messageId}`,
  describe: () => ({ title: 'Reporting a message' }),
  send: ({ clientId, payload: { messageId, reason } }) =>
    callEndpoint(api.endpoints.reportMessage, { id: messageId, reportInput: { clientId, reason } }),
};
