import { useMemo, useState } from 'react';
import { filterOptions } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { useCurrentUser } from '../../../shared/session';
import { useStaff, useWorkingSetStatus } from '../../../shared/sync';
import { useErrorState } from '../../../shared/workshop';
import {
  listDepartmentEntries,
  listEmployeeEntries,
  listTeamEntries,
  listUserEntries,
  type StaffEntry,
  type StaffTab,
} from '../services/staffEntries';
import { useUsers } from './useUsers';

export function useStaffViewModel() {
  const navigation = useAppNavigation();
  const getErrorState = useErrorState();
  const [tab, setTab] = useState<StaffTab>('employees');
  const [query, setQuery] = useState('');
  const currentUserId = useCurrentUser().id;
  const staff = useStaff();
  const sync = useWorkingSetStatus();
  const userList = useUsers(true);
  const { users } = userList;

  const entries = useMemo((): StaffEntry[] => {
    switch (tab) {
      case 'employees':
        return listEmployeeEntries(staff);
      case 'teams':
        return listTeamEntries(staff);
      case 'departments':
        return listDepartmentEntries(staff);
      case 'users':
        return listUserEntries(users ?? [], staff, currentUserId);
    }
  }, [tab, staff, users, currentUserId]);

  /** Without `id`, the form creates a record. */
  function openForm(id?: string): void {
    switch (tab) {
      case 'employees':
        return navigation.navigate('EmployeeForm', { employeeId: id });
      case 'teams':
        return navigation.navigate('TeamForm', { teamId: id });
      case 'departments':
        return navigation.navigate('DepartmentForm', { departmentId: id });
      case 'users':
        return navigation.navigate('UserForm', { userId: id });
    }
  }

  const staffLoadProps = {
    isLoading: !sync.isLoaded && !sync.loadError,
    isFetching: sync.isLoaded && sync.isSyncing,
    error: getErrorState(sync.loadError, sync.refresh),
  };

  return {
    tab,
    selectTab(selectedTab: StaffTab): void {
      setTab(selectedTab);
      setQuery('');
    },
    query,
    setQuery,
    hasEntries: entries.length > 0,
    entries: filterOptions(entries, query),
    loadProps: tab === 'users' ? userList.loadProps : staffLoadProps,
    refresh: tab === 'users' ? userList.refresh : sync.refresh,
    openForm,
  };
}
