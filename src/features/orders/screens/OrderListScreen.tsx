import { useTranslation } from 'react-i18next';
import { ListLayout, SearchField } from '../../../shared/components';
import OrderCard from '../components/OrderCard';
import { useOrderListViewModel } from '../viewmodels/useOrderListViewModel';

export default function OrderListScreen() {
  const { t } = useTranslation('orders');
  const model = useOrderListViewModel();
  return (
    <ListLayout
      title={t('title')}
      actions={model.createAction && [model.createAction]}
      toolbar={
        <SearchField
          label={t('search')}
          value={model.queryText}
          onChangeText={model.setQueryText}
        />
      }
      items={model.orders}
      getKey={order => order.id}
      renderItem={order => (
        <OrderCard
          order={order}
          today={model.today}
          onPress={model.openOrder}
        />
      )}
      scrollResetKey={model.query}
      empty={model.emptyState}
      isLoading={model.isLoading}
      isFetching={model.isFetching}
      isLoadingMore={model.isLoadingMore}
      error={model.error}
      onRefresh={model.refresh}
      onEndReached={model.loadMore}
    />
  );
}
