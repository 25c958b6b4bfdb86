import { queryOptions } from '@tanstack/react-query';
import {
  getApprovalReport,
  getPendingReport,
  type ApiClient,
} from '../../../shared/api';
import type { DateRange } from './dateRanges';

interface ReportFilters extends DateRange {
  departmentId?: string;
}

export function getApprovalReportQuery(
  client: ApiClient,
  query: ReportFilters,
) {
  return queryOptions({
    queryKey: ['report', 'approvals', query],
    queryFn: async () => (await getApprovalReport({ client, query })).data,
    meta: { retention: 'transient' },
  });
}

export function getPendingReportQuery(client: ApiClient, query: ReportFilters) {
  return queryOptions({
    queryKey: ['report', 'pending', query],
    queryFn: async () => (await getPendingReport({ client, query })).data,
    meta: { retention: 'transient' },
  });
}
