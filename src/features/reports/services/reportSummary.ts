import type {
  ApprovalReport,
  PendingReport,
  PeriodFigures,
} from '../../../shared/api';
import type { Bar } from '../../../shared/components';
import {
  formatDate,
  formatDateRange,
  formatNumber,
  formatShortDate,
  i18n,
} from '../../../shared/i18n';
import { formatHours, formatRate } from './formatFigures';
import type { Report } from './types';

const PENDING_STATUSES = ['in_progress', 'paused', 'completed'] as const;

/** The headline figure and the chart of a report. */
export interface ReportSummary {
  label: string;
  value: string;
  detail: string;
  bars: Bar[];
}

function formatPeriod({ startDate, endDate }: PeriodFigures): string {
  return startDate === endDate
    ? formatDate(startDate, 'weekday')
    : formatDateRange(startDate, endDate);
}

function summarizeOutput({
  total,
  rows,
  periods,
}: ApprovalReport): ReportSummary {
  return {
    label: i18n.t('reports:output.headline'),
    value: formatNumber(total.approvedCount),
    detail: i18n.t('reports:output.detail', { count: rows.length }),
    bars: periods.map(period => ({
      label: formatPeriod(period),
      value: period.approvedCount,
    })),
  };
}

function summarizeTurnaround({
  total,
  periods,
}: ApprovalReport): ReportSummary {
  return {
    label: i18n.t('reports:turnaround.headline'),
    value: formatHours(total.averageHours),
    detail: i18n.t('reports:turnaround.detail', { count: total.approvedCount }),
    bars: periods.map(period => ({
      label: formatPeriod(period),
      value: period.averageHours ?? 0,
      valueLabel: formatHours(period.averageHours),
    })),
  };
}

function summarizeQuality({ total, reasons }: ApprovalReport): ReportSummary {
  return {
    label: i18n.t('reports:quality.headline'),
    value: formatRate(total.qualityRate),
    detail: i18n.t('reports:quality.detail', {
      firstTimeCount: total.approvedCount - total.reworkedCount,
      count: total.approvedCount,
    }),
    bars: reasons.map(({ reason, rejectionCount }) => ({
      label: reason
        ? i18n.t(`rejectionReason.${reason}`)
        : i18n.t('reports:quality.noReason'),
      value: rejectionCount,
    })),
  };
}

function summarizePending(
  { rows, asOfDate }: PendingReport,
  today: string,
): ReportSummary {
  return {
    label:
      asOfDate < today
        ? i18n.t('reports:pending.headlineAtDate', {
            date: formatShortDate(asOfDate, today),
          })
        : i18n.t('reports:pending.headlineNow'),
    value: formatNumber(rows.length),
    detail: i18n.t('reports:pending.detail', {
      count: rows.filter(row => row.isOverdue).length,
    }),
    bars: PENDING_STATUSES.map(status => ({
      label: i18n.t(`status.${status}`),
      value: rows.filter(row => row.status === status).length,
    })),
  };
}

export function summarizeReport(report: Report, today: string): ReportSummary {
  switch (report.type) {
    case 'output':
      return summarizeOutput(report);
    case 'turnaround':
      return summarizeTurnaround(report);
    case 'quality':
      return summarizeQuality(report);
    case 'pending':
      return summarizePending(report, today);
  }
}
