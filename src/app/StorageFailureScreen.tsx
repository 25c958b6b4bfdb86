import { useTranslation } from 'react-i18next';
import { EmptyState, useConfirm } from '../shared/components';
import { BrandLayout } from '../features/auth';

interface Props {
  onRetry(): Promise<void>;
  onDiscard(): Promise<void>;
}

export default function StorageFailureScreen({ onRetry, onDiscard }: Props) {
  const { t } = useTranslation(['sync', 'common']);
  const confirm = useConfirm();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('storageFailed.confirmTitle'),
      message: t('storageFailed.confirmMessage'),
      confirmLabel: t('storageFailed.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDiscard();
    }
  }

  return (
    <BrandLayout>
      <EmptyState
        icon="database-alert-outline"
        tone="overdue"
        title={t('storageFailed.title')}
        message={t('storageFailed.message')}
        action={{
          label: t('common:actions.retry'),
          icon: 'refresh',
          onPress: onRetry,
        }}
        secondaryAction={{
          label: t('storageFailed.discard'),
          onPress: confirmDiscard,
        }}
      />
    </BrandLayout>
  );
}
