import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ProductRow } from '../../../shared/api';
import {
  Badge,
  Card,
  IconLabel,
  IdTag,
  Row,
  SelectionMark,
  statusAppearance,
  StatusBadge,
  Text,
} from '../../../shared/components';
import {
  getAssigneeName,
  getProductStatus,
  isOpen,
  isOverdue,
  needsReassigning,
  type StaffDirectory,
} from '../../../shared/domain';
import { useIsLargeText } from '../../../shared/hooks';
import { formatDueLabel, formatShortDate } from '../../../shared/i18n';
import { useSyncState } from '../../../shared/sync';
import { PriorityLabel, SyncBadge } from '../../../shared/workshop';
import { isAssignable } from '../../assignment';

const ASSIGNEE_ICONS = {
  employee: 'account-outline',
  team: 'account-group-outline',
} as const;

interface Props {
  row: ProductRow;
  staff: StaffDirectory;
  today: string;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress(row: ProductRow): void;
  onLongPress(row: ProductRow): void;
}

export default memo(function JobCard({
  row,
  staff,
  today,
  isSelected,
  onPress,
  onLongPress,
}: Props) {
  const { t } = useTranslation(['jobs', 'common']);
  const isSynced = useSyncState(row.id) === 'synced';
  const isLargeText = useIsLargeText();
  const { job, priority, dueDate } = row;
  const status = getProductStatus(row);
  const isLate = isOverdue(row, today);
  const isFlagged = needsReassigning(row, staff);
  const pauseReason = status === 'paused' ? job?.pauseReason : null;
  const isSelectable = isSelected !== undefined && isAssignable(row);

  return (
    <Card
      stripeTone={statusAppearance[status].tone}
      isSelected={isSelectable ? isSelected : undefined}
      onPress={() => onPress(row)}
      onLongPress={() => onLongPress(row)}
    >
      <Row justify="space-between" isWrapping>
        <Row isWrapping>
          <Row>
            {isSelectable && (
              <SelectionMark role="checkbox" isSelected={isSelected} />
            )}
            <IdTag id={row.id} />
          </Row>
          {isOpen(row) && <PriorityLabel priority={priority} />}
        </Row>
        <StatusBadge status={status} />
      </Row>
      <Text variant="heading" numberOfLines={2}>
        {row.garmentType}
        <Text variant="bodySmall" tone="muted">
          {' · '}
          {t('card.order', { orderNumber: row.orderNumber })}
        </Text>
      </Text>
      <Row justify="space-between" isWrapping>
        <Row style={!isLargeText && styles.assignee}>
          <IconLabel
            icon={
              job ? ASSIGNEE_ICONS[job.assigneeType] : 'account-off-outline'
            }
            label={
              job
                ? (getAssigneeName(staff, job) ?? t('card.formerAssignee'))
                : t('card.noAssignee')
            }
            numberOfLines={1}
          />
        </Row>
        <IconLabel
          icon={isLate ? 'alert-circle-outline' : 'calendar-blank-outline'}
          label={(isOpen(row) ? formatDueLabel : formatShortDate)(
            dueDate,
            today,
          )}
          tone={isLate ? 'danger' : 'secondary'}
          variant="label"
        />
      </Row>
      {(pauseReason || isFlagged || !isSynced) && (
        <Row isWrapping>
          {pauseReason && (
            <IconLabel
              icon="pause-circle-outline"
              label={t(`common:pauseReason.${pauseReason}`)}
              tone="warning"
            />
          )}
          {isFlagged && (
            <Badge
              tone="overdue"
              icon="account-alert-outline"
              label={t('statusFilter.needs_reassigning')}
            />
          )}
          <SyncBadge productId={row.id} />
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  // A long name is cut short instead of pushing the due date to another line.
  assignee: { flexGrow: 1, flexBasis: '40%', minWidth: 0 },
});
