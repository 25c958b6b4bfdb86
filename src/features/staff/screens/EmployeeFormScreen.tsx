import { useTranslation } from 'react-i18next';
import { FormLayout, FormTextField } from '../../../shared/components';
import DepartmentField from '../components/DepartmentField';
import EmployeeStatusCard from '../components/EmployeeStatusCard';
import PairingCard from '../components/PairingCard';
import SkillsField from '../components/SkillsField';
import { useEmployeeFormViewModel } from '../viewmodels/useEmployeeFormViewModel';

export default function EmployeeFormScreen() {
  const { t } = useTranslation(['staff', 'common']);
  const { control, layoutProps, employee, skillsInUse, teamNames } =
    useEmployeeFormViewModel();
  return (
    <FormLayout
      {...layoutProps}
      title={t(employee ? 'employees.edit' : 'employees.create')}
      subtitle={employee?.name}
      submitLabel={t('common:actions.save')}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!employee}
      />
      <DepartmentField
        control={control}
        name="departmentId"
        hint={teamNames && t('employees.leavesTeams', { teams: teamNames })}
      />
      <SkillsField control={control} skillsInUse={skillsInUse} />
      {employee?.active && <PairingCard employee={employee} />}
      {employee && <EmployeeStatusCard employee={employee} />}
    </FormLayout>
  );
}
