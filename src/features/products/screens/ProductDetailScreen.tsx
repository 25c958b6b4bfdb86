import { useTranslation } from 'react-i18next';
import {
  ScreenLayout,
  SectionCard,
  Text,
  type HeaderAction,
} from '../../../shared/components';
import HistoryCard from '../components/HistoryCard';
import JobFooter from '../components/JobFooter';
import LabelSheet from '../components/LabelSheet';
import OrderCard from '../components/OrderCard';
import RemovalActions from '../components/RemovalActions';
import StatusNotices from '../components/StatusNotices';
import StatusSummary from '../components/StatusSummary';
import TargetsCard from '../components/TargetsCard';
import { useProductDetailViewModel } from '../viewmodels/useProductDetailViewModel';

export default function ProductDetailScreen() {
  const { t } = useTranslation('products');
  const model = useProductDetailViewModel();
  const { row, permissions, productId } = model;
  if (!row || !permissions) {
    return (
      <ScreenLayout
        title={productId}
        isLoading={model.isLoading}
        error={model.error}
      />
    );
  }

  const actions: HeaderAction[] = [];
  if (permissions.canPrintLabel) {
    actions.push({
      icon: 'printer-outline',
      label: t('actions.printLabel'),
      onPress: model.labelSheet.open,
    });
  }
  if (permissions.canEdit) {
    actions.push({
      icon: 'pencil-outline',
      label: t('actions.edit'),
      onPress: model.editProduct,
    });
  }

  return (
    <ScreenLayout
      title={productId}
      subtitle={[t('order', { orderNumber: row.orderNumber }), row.customerRef]
        .filter(Boolean)
        .join(' · ')}
      actions={actions}
      headerCard={<StatusSummary row={row} />}
      isFetching={model.isFetching}
      onRefresh={model.refresh}
      footer={model.hasFooter && <JobFooter row={row} />}
    >
      <StatusNotices row={row} />
      <SectionCard title={t('detail.instructions')}>
        <Text
          variant="bodySmall"
          tone={row.instructions ? 'secondary' : 'muted'}
          selectable
        >
          {row.instructions || t('detail.noInstructions')}
        </Text>
      </SectionCard>
      <HistoryCard
        entries={model.history}
        notice={model.historyNotice}
        onOpenForm={model.openForm}
      />
      {row.targets.length > 0 && <TargetsCard targets={row.targets} />}
      <OrderCard row={row} onOpenOrder={model.openOrder} />
      <RemovalActions row={row} permissions={permissions} />
      <LabelSheet
        target={{ productId }}
        isOpen={model.labelSheet.isOpen}
        onClose={model.labelSheet.close}
      />
    </ScreenLayout>
  );
}
