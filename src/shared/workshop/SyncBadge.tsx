import { useTranslation } from 'react-i18next';
import { Badge, StatusBadge } from '../components';
import { useSyncState } from '../sync';

interface Props {
  productId: string;
}

export default function SyncBadge({ productId }: Props) {
  const { t } = useTranslation('sync');
  switch (useSyncState(productId)) {
    case 'synced':
      return null;
    case 'pending':
      return <StatusBadge status="pending_sync" />;
    case 'failed':
      return (
        <Badge
          label={t('failed.badge')}
          tone="overdue"
          icon="cloud-alert-outline"
        />
      );
  }
}
