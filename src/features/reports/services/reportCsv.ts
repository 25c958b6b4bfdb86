import Papa from 'papaparse';
import type {
  ApprovalFigures,
  ApprovalReport,
  PendingReport,
} from '../../../shared/api';
import { i18n } from '../../../shared/i18n';
import type catalogue from '../../../shared/i18n/en/reports';
import type { DateRange } from './dateRanges';
import { rankEmployees } from './rankEmployees';
import type { ApprovalReportType, Report } from './types';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
/** Stricter than papaparse's pattern: also leading spaces and full-width signs. */
const FORMULA_START = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

export interface ExportScope extends DateRange {
  /** Absent when the report covers all departments. */
  departmentName?: string;
}

type CsvTextKey = keyof (typeof catalogue)['csv'];

/** Cells by the catalogue key of their header, in column order. */
type CsvRecord = Partial<Record<CsvTextKey, string | number | undefined>>;

// `toFixed` ignores the phone's locale, so the decimal separator is always a point.
const figureCellsByType: Record<
  ApprovalReportType,
  (figures: ApprovalFigures) => CsvRecord
> = {
  output: ({ approvedCount, teamJobCount }) => ({
    individualJobs: approvedCount - teamJobCount,
    teamJobs: teamJobCount,
  }),
  turnaround: ({ averageHours }) => ({
    averageHours: averageHours?.toFixed(1),
  }),
  quality: ({ approvedCount, reworkedCount, qualityRate }) => ({
    firstTimeJobs: approvedCount - reworkedCount,
    reworkedJobs: reworkedCount,
    qualityRate: qualityRate === null ? '' : `${qualityRate.toFixed(1)}%`,
  }),
};

function getCsvText(key: CsvTextKey): string {
  return i18n.t(`reports:csv.${key}`);
}

function buildApprovalRecords(
  type: ApprovalReportType,
  { rows, total }: ApprovalReport,
  { startDate, endDate, departmentName }: ExportScope,
): CsvRecord[] {
  const totalRow = {
    ...total,
    employeeName: getCsvText('total'),
    employeeId: '',
  };
  return [...rankEmployees(type, rows), totalRow].map(row => ({
    employee: row.employeeName,
    approvedJobs: row.approvedCount,
    ...figureCellsByType[type](row),
    department: departmentName ?? i18n.t('reports:allDepartments'),
    startDate,
    endDate,
    employeeId: row.employeeId,
  }));
}

function buildPendingRecords({ rows, asOfDate }: PendingReport): CsvRecord[] {
  return rows.map(row => ({
    productId: row.productId,
    garment: row.garmentType,
    order: row.orderNumber,
    department: row.departmentName,
    assignee: row.assigneeName,
    status: i18n.t(`status.${row.status}`),
    assignedAt: row.assignedAt,
    dueDate: row.dueDate,
    overdue: getCsvText(row.isOverdue ? 'yes' : 'no'),
    asOfDate,
  }));
}

export function buildReportCsv(report: Report, scope: ExportScope): string {
  const records =
    report.type === 'pending'
      ? buildPendingRecords(report)
      : buildApprovalRecords(report.type, report, scope);
  const keys = Object.keys(records[0] ?? {}) as CsvTextKey[];
  const text = Papa.unparse(
    {
      fields: keys.map(getCsvText),
      data: records.map(record => keys.map(key => record[key])),
    },
    { newline: LINE_END, escapeFormulae: FORMULA_START },
  );
  return BYTE_ORDER_MARK + text + LINE_END;
}

/** ASCII only, because the name becomes part of a file URI. */
export function buildCsvFileName(report: Report, scope: ExportScope): string {
  const department = scope.departmentName
    ?.normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  const dates =
    report.type === 'pending'
      ? report.asOfDate
      : `${scope.startDate}-to-${scope.endDate}`;
  return `${['seamline', report.type, ...(department ?? []), dates].join('-')}.csv`;
}
