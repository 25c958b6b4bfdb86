import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ProductRow } from '../../../shared/api';
import {
  Column,
  LabeledValue,
  Row,
  StatusBadge,
  Text,
} from '../../../shared/components';
import {
  getAssigneeName,
  getProductStatus,
  isOpen,
  isOverdue,
} from '../../../shared/domain';
import { formatDueLabel, formatShortDate } from '../../../shared/i18n';
import { useStaff, useToday } from '../../../shared/sync';
import { SyncBadge } from '../../../shared/workshop';

interface Props {
  row: ProductRow;
}

/** The content of Product Detail's header card. */
export default function StatusSummary({ row }: Props) {
  const { t } = useTranslation(['products', 'common']);
  const staff = useStaff();
  const today = useToday();
  const formatDueDate = isOpen(row) ? formatDueLabel : formatShortDate;
  const assigneeName = row.job
    ? (getAssigneeName(staff, row.job) ?? t('detail.unlistedAssignee'))
    : t('detail.noAssignee');
  return (
    <Column gap="md">
      <Row justify="space-between" isWrapping>
        <Text variant="subtitle" tone="onHeader">
          {row.garmentType}
        </Text>
        <Row gap="xs" isWrapping style={styles.badges}>
          <SyncBadge productId={row.id} />
          {isOverdue(row, today) && <StatusBadge status="overdue" />}
          <StatusBadge status={getProductStatus(row)} />
        </Row>
      </Row>
      <Row gap="md" align="flex-start" justify="space-between" isWrapping>
        <LabeledValue
          isOnHeader
          label={t('detail.assignee')}
          value={assigneeName}
        />
        <LabeledValue
          isOnHeader
          label={t('detail.due')}
          value={formatDueDate(row.dueDate, today)}
        />
        <LabeledValue
          isOnHeader
          label={t('detail.priority')}
          value={t(`common:priority.${row.priority}`)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ badges: { flexShrink: 1 } });
