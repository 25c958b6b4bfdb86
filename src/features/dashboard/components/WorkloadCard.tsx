import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  LegendItem,
  Row,
  SectionCard,
  Text,
} from '../../../shared/components';
import { useDisclosure } from '../../../shared/hooks';
import { useIsLargeText } from '../../../shared/hooks';
import { useTheme } from '../../../shared/theme';
import type { EmployeeWorkload } from '../services/dashboardSummary';
import WorkloadRow from './WorkloadRow';

const COLLAPSED_ROW_COUNT = 5;

interface Props {
  workloads: readonly EmployeeWorkload[];
  /** Explains an empty or all-zero chart. */
  notice: string | null;
  onPressEmployee(employeeId: string): void;
  /** Offered while no employee is listed. */
  onAddEmployee?(): void;
}

export default function WorkloadCard({
  workloads,
  notice,
  onPressEmployee,
  onAddEmployee,
}: Props) {
  const { t } = useTranslation(['dashboard', 'common']);
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const expansion = useDisclosure();
  const visibleWorkloads = expansion.isOpen
    ? workloads
    : workloads.slice(0, COLLAPSED_ROW_COUNT);
  const maximum = Math.max(1, workloads[0]?.workload.total ?? 0);
  const expansionAction = expansion.isOpen
    ? { label: t('workload.showFewer'), onPress: expansion.close }
    : {
        label: t('workload.showAll', { count: workloads.length }),
        onPress: expansion.open,
      };

  return (
    <SectionCard
      title={t('workload.title')}
      accessory={
        !notice &&
        !isLargeText && (
          <Row isWrapping style={styles.legend}>
            <LegendItem
              label={t('common:status.in_progress')}
              color={colors.progressIndicator}
            />
            <LegendItem
              label={t('common:status.paused')}
              color={colors.progressIndicatorPaused}
            />
          </Row>
        )
      }
      action={
        workloads.length > COLLAPSED_ROW_COUNT ? expansionAction : undefined
      }
    >
      {notice && (
        <Text variant="bodySmall" tone="secondary">
          {notice}
        </Text>
      )}
      {workloads.length > 0 && (
        <Column>
          {visibleWorkloads.map(({ employee, workload }) => (
            <WorkloadRow
              key={employee.id}
              employee={employee}
              inProgress={workload.inProgress}
              paused={workload.paused}
              maximum={maximum}
              onPress={onPressEmployee}
            />
          ))}
        </Column>
      )}
      {workloads.length === 0 && onAddEmployee && (
        <Button
          variant="secondary"
          icon="account-plus-outline"
          label={t('setup.employee.action')}
          onPress={onAddEmployee}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  legend: { flex: 1, minWidth: 96, rowGap: 0, paddingLeft: 4 },
});
