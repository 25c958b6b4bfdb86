import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '../../../shared/api';
import {
  Badge,
  Card,
  IconLabel,
  IdTag,
  Row,
  statusAppearance,
  Text,
} from '../../../shared/components';
import { formatDueLabel } from '../../../shared/i18n';
import { describeProgress, getOrderState } from '../services/orderProgress';
import OrderProgressBar from './OrderProgressBar';

const STATE_APPEARANCE = {
  empty: statusAppearance.unassigned,
  open: statusAppearance.in_progress,
  finished: statusAppearance.approved,
  cancelled: statusAppearance.cancelled,
};

interface Props {
  order: Order;
  today: string;
  onPress(orderId: string): void;
}

export default memo(function OrderCard({ order, today, onPress }: Props) {
  const { t } = useTranslation('orders');
  const { counts, customerRef, dueDate } = order;
  const state = getOrderState(counts);
  const appearance = STATE_APPEARANCE[state];
  const isLate = dueDate < today;
  return (
    <Card
      stripeTone={counts.overdue > 0 ? 'overdue' : appearance.tone}
      onPress={() => onPress(order.id)}
    >
      <Row justify="space-between" isWrapping>
        <IdTag id={order.orderNumber} />
        {state === 'finished' || state === 'cancelled' ? (
          <Badge {...appearance} label={t(`state.${state}`)} />
        ) : (
          <IconLabel
            icon={isLate ? 'alert-circle-outline' : 'calendar-blank-outline'}
            label={formatDueLabel(dueDate, today)}
            tone={isLate ? 'danger' : 'secondary'}
            variant="label"
          />
        )}
      </Row>
      <Text
        variant="heading"
        tone={customerRef ? 'default' : 'muted'}
        numberOfLines={2}
      >
        {customerRef || t('noCustomer')}
      </Text>
      {state === 'open' && <OrderProgressBar counts={counts} />}
      <Text variant="bodySmall" tone="secondary" isTabular>
        {describeProgress(counts)}
      </Text>
    </Card>
  );
});
