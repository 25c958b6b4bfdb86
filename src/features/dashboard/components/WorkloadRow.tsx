import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Employee } from '../../../shared/api';
import {
  Avatar,
  Column,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from '../../../shared/components';
import { useIsLargeText } from '../../../shared/hooks';
import { formatNumber } from '../../../shared/i18n';
import { useTheme } from '../../../shared/theme';

interface Props {
  employee: Employee;
  inProgress: number;
  paused: number;
  /** The job count that fills the bar. */
  maximum: number;
  onPress(employeeId: string): void;
}

export default memo(function WorkloadRow({
  employee,
  inProgress,
  paused,
  maximum,
  onPress,
}: Props) {
  const { t } = useTranslation('dashboard');
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const name = employee.active
    ? employee.name
    : t('workload.deactivatedName', { name: employee.name });
  return (
    <Touchable
      aria-label={t('workload.summary', { name, inProgress, paused })}
      onPress={() => onPress(employee.id)}
      style={styles.row}
    >
      <Row gap="md">
        {!isLargeText && <Avatar name={employee.name} size={36} />}
        <Column isFlexible gap="xs">
          <Row justify="space-between">
            <Row isWrapping style={styles.name}>
              <Text
                variant="label"
                tone={employee.active ? 'default' : 'danger'}
                numberOfLines={2}
              >
                {name}
              </Text>
              {paused > 0 && (
                <Text variant="caption" tone="warning">
                  {t('workload.pausedCount', { count: paused })}
                </Text>
              )}
            </Row>
            <Text variant="label" isTabular style={styles.count}>
              {formatNumber(inProgress + paused)}
            </Text>
          </Row>
          <ProgressBar
            total={maximum}
            segments={[
              { value: inProgress },
              { value: paused, color: colors.progressIndicatorPaused },
            ]}
          />
        </Column>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 4 },
  name: { flex: 1, rowGap: 0 },
  count: { flexShrink: 0 },
});
