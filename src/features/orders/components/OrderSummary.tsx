import { useTranslation } from 'react-i18next';
import type { Order } from '../../../shared/api';
import { Column, LabeledValue, Row, Text } from '../../../shared/components';
import { formatDueLabel, formatShortDate } from '../../../shared/i18n';
import { describeProgress, getOrderState } from '../services/orderProgress';

interface Props {
  order: Order;
  today: string;
}

export default function OrderSummary({ order, today }: Props) {
  const { t } = useTranslation('orders');
  const state = getOrderState(order.counts);
  const formatDueDate = state === 'open' ? formatDueLabel : formatShortDate;
  return (
    <Column gap="md">
      <Text variant="subtitle" tone="onHeader" isTabular>
        {describeProgress(order.counts)}
      </Text>
      <Row gap="xxl" isWrapping>
        <LabeledValue
          isOnHeader
          label={t('detail.due')}
          value={formatDueDate(order.dueDate, today)}
        />
        {state !== 'empty' && (
          <LabeledValue
            isOnHeader
            label={t('detail.state')}
            value={t(`state.${state}`)}
          />
        )}
      </Row>
    </Column>
  );
}
