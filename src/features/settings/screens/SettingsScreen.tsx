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
import QueueCard from '../components/QueueCard';
import { useSettingsViewModel } from '../viewmodels/useSettingsViewModel';

export default function SettingsScreen() {
  const { t } = useTranslation('settings');
  const model = useSettingsViewModel();

  const listHeader = (
    <Column gap="md">
      <AccountCard
        user={model.user}
        departmentName={model.departmentName}
        serverUrl={model.serverUrl}
      />
      <QueueCard count={model.changes.length} onRetryAll={model.retryAll} />
    </Column>
  );

  return (
    <ListLayout
      title={t('title')}
      listHeader={listHeader}
      items={model.changes}
      getKey={change => change.id}
      renderItem={change => <ChangeCard change={change} />}
      listFooter={
        <ListRow
          isCard
          hasChevron={false}
          leading={<IconDisc icon="broom" tone="unassigned" />}
          title={t('clearCache.action')}
          subtitle={t('clearCache.hint')}
          onPress={model.clearCache}
        />
      }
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
