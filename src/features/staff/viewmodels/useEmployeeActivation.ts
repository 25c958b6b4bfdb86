import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { updateEmployee, type Employee } from '../../../shared/api';
import { useConfirm } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { useProducts, useStaff } from '../../../shared/sync';
import { countOpenJobs, describeDeactivation } from '../services/deactivation';
import { storeStaffRecord } from '../services/staffQueries';
import { useStaffWrites } from './useStaffWrites';

export function useEmployeeActivation({ id, name, version }: Employee) {
  const { t } = useTranslation('staff');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const rows = useProducts();
  const staff = useStaff();
  const { client, queryClient, runAction, showActiveChanged } =
    useStaffWrites();
  const jobCounts = useMemo(
    () => countOpenJobs(rows, staff, id),
    [rows, staff, id],
  );

  async function setActive(active: boolean): Promise<void> {
    const { data } = await updateEmployee({
      client,
      path: { employeeId: id },
      body: { baseVersion: version, active },
    });
    storeStaffRecord(queryClient, 'employees', data);
    showActiveChanged(name, active);
  }

  function startReassigning(): void {
    navigation.push('JobList', {
      employeeId: id,
      status: 'needs_reassigning',
      startSelecting: true,
    });
  }

  async function deactivateEmployee(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deactivateTitle', { name }),
      message: describeDeactivation(jobCounts),
      confirmLabel: t('deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await setActive(false);
      if (jobCounts.needsReassigning > 0 && navigation.isFocused()) {
        startReassigning();
      }
    }
  }

  return {
    reassignmentCount: jobCounts.needsReassigning,
    startReassigning,
    deactivateEmployee: () => runAction(deactivateEmployee),
    reactivateEmployee: () => runAction(() => setActive(true)),
  };
}
