import { useTranslation } from 'react-i18next';
import {
  BarChart,
  Card,
  Column,
  Row,
  SectionCard,
  Text,
} from '../../../shared/components';
import type { ReportSummary } from '../services/reportSummary';
import type { Report } from '../services/types';
import EmployeeTable from './EmployeeTable';
import PendingTable from './PendingTable';

interface Props {
  report: Report;
  summary: ReportSummary;
}

export default function ReportContent({ report, summary }: Props) {
  const { t } = useTranslation('reports');
  return (
    <>
      <Card>
        <Column accessible>
          <Text variant="bodySmall" tone="secondary">
            {summary.label}
          </Text>
          <Row align="baseline" isWrapping>
            <Text variant="display" isTabular>
              {summary.value}
            </Text>
            <Text variant="bodySmall" tone="muted">
              {summary.detail}
            </Text>
          </Row>
        </Column>
      </Card>
      {summary.bars.length > 0 && (
        <SectionCard title={t(`${report.type}.chart`)}>
          <BarChart bars={summary.bars} />
        </SectionCard>
      )}
      {report.type === 'pending' ? (
        <PendingTable report={report} />
      ) : (
        <EmployeeTable type={report.type} report={report} />
      )}
    </>
  );
}
