import { useTranslation } from 'react-i18next';
import type { ProductRow } from '../../../shared/api';
import { Button } from '../../../shared/components';
import type { ProductPermissions } from '../services/permissions';
import { useRemovalViewModel } from '../viewmodels/useRemovalViewModel';
import CancelSheet from './CancelSheet';

interface Props {
  row: ProductRow;
  permissions: ProductPermissions;
}

export default function RemovalActions({ row, permissions }: Props) {
  const { t } = useTranslation('products');
  const model = useRemovalViewModel(row);
  return (
    <>
      {permissions.canCancel && (
        <Button
          variant="dangerSecondary"
          icon="cancel"
          label={t('actions.cancel')}
          onPress={model.cancelSheet.open}
        />
      )}
      {permissions.canDelete && (
        <Button
          variant="dangerSecondary"
          icon="trash-can-outline"
          label={t('actions.delete')}
          onPress={model.confirmDeletion}
        />
      )}
      <CancelSheet
        isOpen={model.cancelSheet.isOpen}
        onClose={model.cancelSheet.close}
        title={t('cancellation.title', { id: row.id })}
        message={t('cancellation.message')}
        confirmLabel={t('actions.cancel')}
        onConfirm={model.sendCancellation}
      />
    </>
  );
}
