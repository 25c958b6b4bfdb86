import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorState,
  FormTextField,
  ListSheet,
  PickerField,
  SearchField,
  SelectableRow,
  Skeleton,
  Text,
} from '../../../shared/components';
import { formatShortDate } from '../../../shared/i18n';
import { useOrderField } from '../viewmodels/useOrderField';
import type { ProductForm } from '../viewmodels/useProductForm';

interface Props {
  form: ProductForm;
}

/** Picks an existing order, or takes the details of a new one. */
export default function OrderField({ form }: Props) {
  const { t } = useTranslation(['products', 'common']);
  const model = useOrderField(form);
  const emptyState = model.searchError ? (
    <ErrorState message={model.searchError} onRetry={model.retrySearch} />
  ) : (
    <EmptyState
      icon="package-variant"
      title={model.query ? t('common:noMatches') : t('form.noOrders')}
    />
  );
  return (
    <>
      <PickerField
        label={t('form.order')}
        valueLabel={
          model.isNewOrder ? t('form.newOrder') : model.orderLabel || null
        }
        error={model.fieldError}
        onPress={model.openSheet}
      />
      {model.isNewOrder && (
        <>
          <FormTextField
            control={form.control}
            name="orderNumber"
            label={t('form.orderNumber')}
            autoCorrect={false}
          />
          <FormTextField
            control={form.control}
            name="customerRef"
            label={t('form.customerRef')}
            autoCapitalize="words"
          />
        </>
      )}
      <ListSheet
        isOpen={model.isSheetOpen}
        onClose={model.closeSheet}
        title={t('form.order')}
        toolbar={
          <SearchField
            label={t('form.searchOrders')}
            value={model.query}
            onChangeText={model.setQuery}
          />
        }
        listHeader={
          model.hasMoreOrders && (
            <Text variant="bodySmall" tone="muted">
              {t('form.moreOrders')}
            </Text>
          )
        }
        items={model.orders}
        getKey={order => order.id}
        renderItem={order => (
          <SelectableRow
            title={order.orderNumber}
            subtitle={[
              order.customerRef,
              t('form.orderDue', {
                date: formatShortDate(order.dueDate, model.today),
              }),
            ]
              .filter(Boolean)
              .join(' · ')}
            isSelected={order.id === model.orderId}
            onPress={() => model.selectOrder(order)}
          />
        )}
        empty={model.isLoading ? <Skeleton /> : emptyState}
        footer={
          <Button
            variant="secondary"
            icon="plus"
            label={t('form.newOrder')}
            onPress={model.startNewOrder}
          />
        }
      />
    </>
  );
}
