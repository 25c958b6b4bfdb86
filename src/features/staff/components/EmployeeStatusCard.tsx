import { useTranslation } from 'react-i18next';
import type { Employee } from '../../../shared/api';
import { Banner } from '../../../shared/components';
import { useEmployeeActivation } from '../viewmodels/useEmployeeActivation';
import ActivationCard from './ActivationCard';

interface Props {
  employee: Employee;
}

export default function EmployeeStatusCard({ employee }: Props) {
  const { t } = useTranslation('staff');
  const activation = useEmployeeActivation(employee);
  const count = activation.reassignmentCount;
  return (
    <ActivationCard
      isActive={employee.active}
      hint={t(
        employee.active ? 'employees.activeHint' : 'employees.inactiveHint',
      )}
      onDeactivate={activation.deactivateEmployee}
      onReactivate={activation.reactivateEmployee}
    >
      {!employee.active && count > 0 && (
        <Banner
          tone="warning"
          icon="account-alert-outline"
          message={t('employees.reassignNotice', { count })}
          action={{
            label: t('employees.reassign'),
            onPress: activation.startReassigning,
          }}
        />
      )}
    </ActivationCard>
  );
}
