import omit from 'lodash/omit';
import { useMemo } from 'react';
import { createEmployee, updateEmployee } from '../../../shared/api';
import { useSaveForm } from '../../../shared/forms';
import { useRouteParameters } from '../../../shared/navigation';
import { useStaff } from '../../../shared/sync';
import { listSkillsInUse } from '../services/skills';
import { joinNames } from '../services/staffEntries';
import {
  createEmployeeSchema,
  getEmployeeValues,
} from '../services/staffForms';
import { storeStaffRecord } from '../services/staffQueries';
import { useStaffWrites } from './useStaffWrites';

export function useEmployeeFormViewModel() {
  const { employeeId = '' } = useRouteParameters<'EmployeeForm'>() ?? {};
  const { employees, employeesById, departments, teams } = useStaff();
  const employee = employeesById.get(employeeId);
  const skillsInUse = useMemo(() => listSkillsInUse(employees), [employees]);
  const { client, queryClient, getHeaders, showSaved } = useStaffWrites();

  const { form, layoutProps } = useSaveForm({
    schema: createEmployeeSchema(skillsInUse),
    savedValues: getEmployeeValues(employee, departments),
    async save(values, changes) {
      const body = omit(values, 'skillDraft');
      const { data } = employee
        ? await updateEmployee({
            client,
            path: { employeeId },
            body: { baseVersion: employee.version, ...changes },
          })
        : await createEmployee({ client, headers: getHeaders(body), body });
      storeStaffRecord(queryClient, 'employees', data);
      showSaved(data.name);
    },
  });

  return {
    control: form.control,
    layoutProps,
    employee,
    skillsInUse,
    teamNames: joinNames(
      teams
        .filter(team => team.memberIds.includes(employeeId))
        .map(team => team.name),
    ),
  };
}
