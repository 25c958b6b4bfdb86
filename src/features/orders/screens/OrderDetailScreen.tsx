import { useTranslation } from 'react-i18next';
import type { Order } from '../../../shared/api';
import {
  Button,
  ScreenLayout,
  type ButtonAction,
} from '../../../shared/components';
import OrderOverview from '../components/OrderOverview';
import OrderSummary from '../components/OrderSummary';
import { getOrderState } from '../services/orderProgress';
import { useOrderDetailViewModel } from '../viewmodels/useOrderDetailViewModel';

export default function OrderDetailScreen() {
  const { t } = useTranslation('orders');
  const model = useOrderDetailViewModel();
  const { order } = model;

  function getMainAction({ counts }: Order): ButtonAction {
    if (model.assignableCount > 0) {
      return {
        icon: 'account-plus-outline',
        label: t('detail.assign', { value: model.assignableCount }),
        onPress: model.startAssigning,
      };
    }
    if (model.canManage && getOrderState(counts) === 'empty') {
      return {
        icon: 'plus',
        label: t('detail.addProducts'),
        onPress: model.addProducts,
      };
    }
    return {
      icon: 'hanger',
      label: t('detail.viewGarments'),
      onPress: () => model.openGarments('all'),
    };
  }

  if (!order) {
    return <ScreenLayout {...model.layoutProps} title={t('order')} />;
  }
  return (
    <ScreenLayout
      {...model.layoutProps}
      title={t('orderTitle', { orderNumber: order.orderNumber })}
      subtitle={order.customerRef}
      actions={
        model.canManage
          ? [
              {
                icon: 'pencil-outline',
                label: t('detail.edit'),
                onPress: model.editOrder,
              },
            ]
          : []
      }
      headerCard={<OrderSummary order={order} today={model.today} />}
      onRefresh={model.refresh}
      footer={<Button {...getMainAction(order)} />}
    >
      <OrderOverview order={order} model={model} />
    </ScreenLayout>
  );
}
