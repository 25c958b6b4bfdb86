import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../shared/api';
import type { ErrorStateProps } from '../../../shared/components';
import { formatDateRange } from '../../../shared/i18n';
import { useApi, useIsOnline, useToday } from '../../../shared/sync';
import { useErrorState } from '../../../shared/workshop';
import {
  getApprovalReportQuery,
  getPendingReportQuery,
} from '../services/reportQueries';
import { summarizeReport } from '../services/reportSummary';
import { REPORT_TYPES, type Report, type ReportType } from '../services/types';
import { useCsvExport } from './useCsvExport';
import { useReportFilters } from './useReportFilters';

export function useReportsViewModel() {
  const { t } = useTranslation('reports');
  const api = useApi();
  const today = useToday();
  const isOnline = useIsOnline();
  const getErrorState = useErrorState();
  const exportCsv = useCsvExport();
  const filters = useReportFilters(today);
  const [type, setType] = useState<ReportType>('output');

  const { range, departmentId, departmentName } = filters;
  const isRangeValid = !filters.rangeError;
  const parameters = { ...range, departmentId: departmentId ?? undefined };
  const approvalQuery = useQuery({
    ...getApprovalReportQuery(api, parameters),
    enabled: isRangeValid && type !== 'pending',
  });
  const pendingQuery = useQuery({
    ...getPendingReportQuery(api, parameters),
    enabled: isRangeValid && type === 'pending',
  });
  const query = type === 'pending' ? pendingQuery : approvalQuery;
  const report: Report | undefined =
    type === 'pending'
      ? pendingQuery.data && { type, ...pendingQuery.data }
      : approvalQuery.data && { type, ...approvalQuery.data };
  const hasRows = Boolean(report?.rows.length);

  function describeError(): ErrorStateProps | null {
    if (report || !isRangeValid) {
      return null;
    }
    const onRetry = () => query.refetch();
    if (!isOnline || hasErrorCode(query.error, 'unreachable')) {
      return {
        icon: 'cloud-off-outline',
        title: t('offline.title'),
        message: t('offline.message'),
        onRetry,
      };
    }
    return getErrorState(query.error, onRetry);
  }

  const error = describeError();
  return {
    subtitle: t('subtitle', {
      department: departmentName ?? t('allDepartments'),
      range: formatDateRange(range.startDate, range.endDate),
    }),
    type,
    typeOptions: REPORT_TYPES.map(value => ({
      value,
      label: t(`types.${value}`),
    })),
    selectType: (value: ReportType) => setType(value),
    filters,
    content:
      report && hasRows
        ? {
            report,
            summary: summarizeReport(report, today),
            /** Changes with the selection, which resets the table's length. */
            key: JSON.stringify([type, parameters]),
          }
        : null,
    isEmpty: Boolean(report) && !hasRows,
    isLoading: query.isLoading && !error,
    isFetching: query.isRefetching,
    error,
    refresh: () => isRangeValid && query.refetch(),
    exportCsv: () => report && exportCsv(report, { ...range, departmentName }),
  };
}
