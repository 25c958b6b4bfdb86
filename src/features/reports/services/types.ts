import type { ApprovalReport, PendingReport } from '../../../shared/api';

export const REPORT_TYPES = [
  'output',
  'turnaround',
  'pending',
  'quality',
] as const;

export type ReportType = (typeof REPORT_TYPES)[number];

/** The report types that show different figures of one server response. */
export type ApprovalReportType = Exclude<ReportType, 'pending'>;

export type Report =
  | ({ type: ApprovalReportType } & ApprovalReport)
  | ({ type: 'pending' } & PendingReport);
