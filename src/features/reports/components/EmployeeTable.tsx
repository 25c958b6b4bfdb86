import { useTranslation } from 'react-i18next';
import type { ApprovalReport, EmployeeFigures } from '../../../shared/api';
import type { TableColumn } from '../../../shared/components';
import { formatNumber } from '../../../shared/i18n';
import { formatHours, formatRate } from '../services/formatFigures';
import { rankEmployees } from '../services/rankEmployees';
import type { ApprovalReportType } from '../services/types';
import PreviewTable from './PreviewTable';

const formatterByColumn = {
  approved: row => formatNumber(row.approvedCount),
  alone: row => formatNumber(row.approvedCount - row.teamJobCount),
  inTeam: row => formatNumber(row.teamJobCount),
  reworked: row => formatNumber(row.reworkedCount),
  rate: row => formatRate(row.qualityRate),
  averageHours: row => formatHours(row.averageHours),
} satisfies Record<string, (row: EmployeeFigures) => string>;

/** The last column holds the report's main figure. */
const columnKeysByType = {
  output: ['alone', 'inTeam', 'approved'],
  turnaround: ['approved', 'averageHours'],
  quality: ['approved', 'reworked', 'rate'],
} as const;

interface Props {
  type: ApprovalReportType;
  report: ApprovalReport;
}

export default function EmployeeTable({ type, report }: Props) {
  const { t } = useTranslation('reports');
  const columns: TableColumn<EmployeeFigures>[] = [
    {
      title: t('table.employee'),
      flex: 1.5,
      renderCell: row => row.employeeName,
    },
    ...columnKeysByType[type].map((key, index, keys) => ({
      title: t(`table.${key}`),
      flex: 1.1,
      isNumeric: true,
      isBold: index === keys.length - 1,
      renderCell: formatterByColumn[key],
    })),
  ];
  return (
    <PreviewTable
      label={t(`${type}.table`)}
      columns={columns}
      rows={rankEmployees(type, report.rows)}
      note={report.total.teamJobCount > 0 ? t('table.teamNote') : undefined}
    />
  );
}
