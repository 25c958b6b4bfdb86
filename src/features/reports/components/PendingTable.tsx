import { useTranslation } from 'react-i18next';
import type { PendingJob, PendingReport } from '../../../shared/api';
import { Text, type TableColumn } from '../../../shared/components';
import { formatShortDate } from '../../../shared/i18n';
import PreviewTable from './PreviewTable';

interface Props {
  report: PendingReport;
}

export default function PendingTable({ report }: Props) {
  const { t } = useTranslation(['reports', 'common']);
  const columns: TableColumn<PendingJob>[] = [
    {
      title: t('table.product'),
      flex: 2,
      renderCell: job => (
        <>
          <Text variant="label">{job.productId}</Text>
          <Text variant="caption" tone="secondary">
            {job.assigneeName}
          </Text>
        </>
      ),
    },
    {
      title: t('table.status'),
      flex: 1.6,
      renderCell: job => t(`common:status.${job.status}`),
    },
    {
      title: t('table.due'),
      flex: 1.1,
      isNumeric: true,
      renderCell: job => (
        <>
          <Text variant="bodySmall" align="right" isTabular>
            {formatShortDate(job.dueDate, report.asOfDate)}
          </Text>
          {job.isOverdue && (
            <Text variant="caption" weight="bold" tone="danger">
              {t('common:status.overdue')}
            </Text>
          )}
        </>
      ),
    },
  ];
  return (
    <PreviewTable
      label={t('pending.table')}
      columns={columns}
      rows={report.rows}
    />
  );
}
