import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  Column,
  IconDisc,
  IdTag,
  Row,
  statusAppearance,
  Text,
} from '../../../shared/components';
import { useIsLargeText } from '../../../shared/hooks';
import { formatTimestamp } from '../../../shared/i18n';
import type { InboxItem } from '../services/inbox';
import SyncErrorDetails from './SyncErrorDetails';

const SYNC_ERROR_APPEARANCE = { icon: 'sync-alert', tone: 'overdue' } as const;
const HANDLED_APPEARANCE = { icon: 'check', tone: 'unassigned' } as const;

interface Props {
  item: InboxItem;
  onPress(): void;
}

export default function InboxCard({ item, onPress }: Props) {
  const { t } = useTranslation('notifications');
  const isLargeText = useIsLargeText();
  const isSyncError = item.type === 'sync_error';
  const isHandled = !isSyncError && item.isHandled;
  const formAppearance = isHandled
    ? HANDLED_APPEARANCE
    : statusAppearance.completed;
  const appearance = isSyncError ? SYNC_ERROR_APPEARANCE : formAppearance;
  const { productId } = isSyncError ? item.syncError : item.notification;

  return (
    <Card onPress={onPress}>
      <Row align="flex-start" gap="md">
        {!isLargeText && <IconDisc {...appearance} />}
        <Column isFlexible gap="sm">
          <Text weight={item.isUnread ? 'bold' : 'regular'}>
            {isSyncError
              ? t('syncError.title')
              : t('completed.title', item.notification)}
          </Text>
          <Row isWrapping>
            <IdTag id={productId} />
            <Text variant="caption" tone="muted">
              {formatTimestamp(item.at)}
            </Text>
            {item.isUnread && <Badge label={t('unread')} tone="inProgress" />}
            {isHandled && (
              <Badge label={t('completed.handled')} tone="unassigned" />
            )}
          </Row>
          {isSyncError && <SyncErrorDetails syncError={item.syncError} />}
        </Column>
      </Row>
    </Card>
  );
}
