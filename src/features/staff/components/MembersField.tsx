import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Button,
  Card,
  Column,
  EmptyState,
  filterOptions,
  ListSheet,
  PickerField,
  SearchField,
  SelectableRow,
} from '../../../shared/components';
import { useDisclosure } from '../../../shared/hooks';
import type { StaffEntry } from '../services/staffEntries';
import StaffRow from './StaffRow';

interface Props {
  /** The employees of the chosen department. */
  candidates: readonly StaffEntry[];
  hasDepartment: boolean;
  memberIds: readonly string[];
  error?: string;
  onToggle(employeeId: string): void;
}

export default function MembersField({
  candidates,
  hasDepartment,
  memberIds,
  error,
  onToggle,
}: Props) {
  const { t } = useTranslation(['staff', 'common']);
  const sheet = useDisclosure();
  const [query, setQuery] = useState('');
  const members = candidates.filter(({ value }) => memberIds.includes(value));
  const countLabel = t('teams.memberCount', { count: members.length });
  const hint = t(
    hasDepartment ? 'teams.membersHint' : 'teams.chooseDepartmentFirst',
  );

  return (
    <Column gap="md">
      <PickerField
        label={t('teams.members')}
        valueLabel={members.length > 0 ? countLabel : null}
        hint={members.every(member => member.isInactive) ? hint : undefined}
        error={error}
        isDisabled={!hasDepartment}
        onPress={() => {
          setQuery('');
          sheet.open();
        }}
      />
      {members.length > 0 && (
        <Card>
          {members.map(member => (
            <StaffRow key={member.value} entry={member} />
          ))}
        </Card>
      )}
      <ListSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('teams.chooseMembers')}
        subtitle={countLabel}
        listHeader={
          <SearchField
            label={t('teams.searchMembers')}
            value={query}
            onChangeText={setQuery}
          />
        }
        items={filterOptions(candidates, query)}
        getKey={({ value }) => value}
        renderItem={({ value, label, description, badge }) => (
          <SelectableRow
            role="checkbox"
            title={label}
            subtitle={description}
            titleAccessory={badge && <Badge {...badge} />}
            leading={<Avatar name={label} />}
            isSelected={memberIds.includes(value)}
            onPress={() => onToggle(value)}
          />
        )}
        empty={
          <EmptyState
            icon="account-search-outline"
            title={t(candidates.length > 0 ? 'noMatches' : 'teams.noEmployees')}
          />
        }
        footer={
          <Button label={t('common:actions.done')} onPress={sheet.close} />
        }
      />
    </Column>
  );
}
