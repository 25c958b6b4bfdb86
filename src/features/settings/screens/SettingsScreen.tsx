import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  IconDisc,
  ListLayout,
  ListRow,
} from '../../../shared/components';
import { ChangeCard } from '../../../shared/workshop';
import AccountCard from '../components/AccountCard';
import { useSettingsViewModel } from '../viewmodels/useSettingsViewModel';

export default function SettingsScreen() {
  const { t } = useTranslation('settings');
  const model = useSettingsViewModel();
  const count = model.changes.length;

  const listHeader = (
    <Column gap="md">
      <AccountCard
        user={model.user}
        departmentName={model.departmentName}
        serverUrl={model.serverUrl}
      />
      <ListRow
        isCard
        hasChevron={false}
        leading={<IconDisc icon="broom" tone="unassigned" />}
        title={t('clearCache.action')}
        subtitle={t('clearCache.hint')}
        onPress={model.clearCache}
      />
      {count > 0 && (
        <ListRow
          isCard
          leading={<IconDisc icon="cloud-upload-outline" tone="pendingSync" />}
          title={t('queue.title')}
          subtitle={t('queue.count', { count })}
          trailing={
            <Button
              variant="text"
              label={t('queue.retryAll')}
              onPress={model.retryAll}
            />
          }
        />
      )}
    </Column>
  );

  return (
    <ListLayout
      title={t('title')}
      listHeader={listHeader}
      items={model.changes}
      getKey={change => change.id}
      renderItem={change => <ChangeCard change={change} />}
      empty={{
        icon: 'cloud-check-outline',
        tone: 'approved',
        title: t('queue.empty'),
        message: t('queue.emptyMessage'),
      }}
      footer={
        <Button
          variant="dangerSecondary"
          icon="logout"
          label={t('signOut')}
          onPress={model.signOut}
        />
      }
    />
  );
}
