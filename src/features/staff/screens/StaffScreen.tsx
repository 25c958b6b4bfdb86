import { useTranslation } from 'react-i18next';
import {
  ListLayout,
  SearchField,
  SegmentedControl,
  type EmptyStateProps,
} from '../../../shared/components';
import StaffRow from '../components/StaffRow';
import { STAFF_TABS } from '../services/staffEntries';
import { useStaffViewModel } from '../viewmodels/useStaffViewModel';

const TAB_ICONS = {
  employees: 'account-outline',
  teams: 'account-group-outline',
  departments: 'domain',
  users: 'shield-account-outline',
} as const;

export default function StaffScreen() {
  const { t } = useTranslation('staff');
  const model = useStaffViewModel();
  const { tab } = model;
  const addAction = {
    icon: 'plus',
    label: t(`${tab}.add`),
    onPress: () => model.openForm(),
  } as const;
  const emptyState: EmptyStateProps = model.hasEntries
    ? { icon: 'magnify', title: t('noMatches'), message: t('noMatchesMessage') }
    : {
        icon: TAB_ICONS[tab],
        title: t(`${tab}.emptyTitle`),
        message: t(`${tab}.emptyMessage`),
        action: addAction,
      };

  return (
    <ListLayout
      {...model.loadProps}
      title={t('title')}
      subtitle={t(`${tab}.subtitle`)}
      actions={model.hasEntries ? [addAction] : []}
      toolbar={
        <>
          <SegmentedControl
            label={t('title')}
            options={STAFF_TABS.map(value => ({
              value,
              label: t(`${value}.tab`),
            }))}
            value={tab}
            onChange={model.selectTab}
          />
          {model.hasEntries && (
            <SearchField
              label={t(`${tab}.search`)}
              value={model.query}
              onChangeText={model.setQuery}
            />
          )}
        </>
      }
      items={model.entries}
      getKey={entry => entry.value}
      renderItem={entry => (
        <StaffRow entry={entry} onPress={() => model.openForm(entry.value)} />
      )}
      scrollResetKey={`${tab}:${model.query}`}
      empty={emptyState}
      onRefresh={model.refresh}
    />
  );
}
