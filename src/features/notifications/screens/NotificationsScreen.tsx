import { useTranslation } from 'react-i18next';
import { ListLayout } from '../../../shared/components';
import InboxCard from '../components/InboxCard';
import { useNotificationsViewModel } from '../viewmodels/useNotificationsViewModel';

export default function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const model = useNotificationsViewModel();
  const hasUnread = model.unreadCount > 0;
  return (
    <ListLayout
      title={t('title')}
      subtitle={
        hasUnread ? t('unreadCount', { count: model.unreadCount }) : undefined
      }
      actions={
        hasUnread
          ? [
              {
                icon: 'check-all',
                label: t('markAllRead'),
                onPress: model.markAllRead,
              },
            ]
          : []
      }
      items={model.items}
      getKey={item => item.id}
      getItemType={item => item.type}
      renderItem={item => (
        <InboxCard item={item} onPress={() => model.openItem(item)} />
      )}
      isLoading={model.isLoading}
      isFetching={model.isFetching}
      error={model.error}
      onRefresh={model.refresh}
      empty={{
        icon: 'bell-check-outline',
        title: t('empty.title'),
        message: t('empty.message'),
      }}
    />
  );
}
