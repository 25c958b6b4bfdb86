import { useTranslation } from 'react-i18next';
import type { Order } from '../../../shared/api';
import { Card, IconDisc, ListRow } from '../../../shared/components';
import { CancelSheet, LabelSheet } from '../../products';
import type { OrderDetailModel } from '../viewmodels/useOrderDetailViewModel';

interface Props {
  order: Order;
  model: OrderDetailModel;
}

export default function OrderActions({ order, model }: Props) {
  const { t } = useTranslation('orders');
  const { canManage, labelSheet, cancelSheet } = model;
  const { total, approved, cancelled } = order.counts;
  const openCount = total - approved;
  return (
    <Card>
      {model.assignableCount > 0 && (
        <ListRow
          title={t('detail.viewGarments')}
          leading={<IconDisc icon="hanger" tone="inProgress" />}
          onPress={() => model.openGarments('all')}
        />
      )}
      {total > 0 && (
        <ListRow
          title={t('detail.printLabels')}
          subtitle={t('detail.labelCount', { count: total })}
          leading={<IconDisc icon="printer-outline" tone="inProgress" />}
          onPress={labelSheet.open}
        />
      )}
      {canManage && (
        <ListRow
          title={t('detail.addProducts')}
          leading={<IconDisc icon="plus" tone="inProgress" />}
          onPress={model.addProducts}
        />
      )}
      {cancelled > 0 && (
        <ListRow
          title={t('detail.viewCancelled')}
          leading={<IconDisc icon="cancel" tone="unassigned" />}
          onPress={() => model.openGarments('cancelled')}
        />
      )}
      {canManage && openCount > 0 && (
        <ListRow
          isDestructive
          hasChevron={false}
          title={t('cancel.action')}
          leading={<IconDisc icon="cancel" tone="overdue" />}
          onPress={cancelSheet.open}
        />
      )}
      <LabelSheet
        target={{ orderId: order.id, orderNumber: order.orderNumber }}
        isOpen={labelSheet.isOpen}
        onClose={labelSheet.close}
      />
      <CancelSheet
        isOpen={cancelSheet.isOpen}
        onClose={cancelSheet.close}
        title={t('cancel.title', { orderNumber: order.orderNumber })}
        message={t('cancel.message', { count: openCount })}
        confirmLabel={t('cancel.action')}
        onConfirm={reason => model.submitCancellation(order, reason)}
      />
    </Card>
  );
}
