import { useTranslation } from 'react-i18next';
import type { Order } from '../../../shared/api';
import {
  EmptyState,
  IconLabel,
  SectionCard,
  Text,
} from '../../../shared/components';
import { formatPercent, formatTimestamp } from '../../../shared/i18n';
import { getOrderState } from '../services/orderProgress';
import type { OrderDetailModel } from '../viewmodels/useOrderDetailViewModel';
import OrderActions from './OrderActions';
import OrderCountTiles from './OrderCountTiles';
import OrderProgressBar from './OrderProgressBar';

interface Props {
  order: Order;
  model: OrderDetailModel;
}

export default function OrderOverview({ order, model }: Props) {
  const { t } = useTranslation('orders');
  const { counts } = order;
  if (getOrderState(counts) === 'empty') {
    return (
      <EmptyState
        icon="hanger"
        title={t('detail.emptyTitle')}
        message={t('detail.emptyMessage')}
      />
    );
  }
  return (
    <>
      {counts.total > 0 && (
        <>
          <SectionCard
            title={t('detail.progress')}
            accessory={
              <Text variant="label" tone="success" isTabular>
                {formatPercent((100 * counts.approved) / counts.total)}
              </Text>
            }
          >
            <OrderProgressBar counts={counts} />
            {model.isOutdated && (
              <IconLabel
                icon="history"
                tone="warning"
                label={t('detail.outdated', {
                  time: formatTimestamp(model.fetchedAtMs),
                })}
              />
            )}
            {!model.canManage && (
              <Text variant="bodySmall" tone="muted">
                {t('detail.ownDepartment')}
              </Text>
            )}
          </SectionCard>
          <OrderCountTiles counts={counts} onPress={model.openGarments} />
        </>
      )}
      <OrderActions order={order} model={model} />
    </>
  );
}
