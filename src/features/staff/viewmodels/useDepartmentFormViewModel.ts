import { createDepartment, updateDepartment } from '../../../shared/api';
import { useSaveForm } from '../../../shared/forms';
import { useRouteParameters } from '../../../shared/navigation';
import { useStaff } from '../../../shared/sync';
import { createDepartmentSchema } from '../services/staffForms';
import { storeStaffRecord } from '../services/staffQueries';
import { useStaffWrites } from './useStaffWrites';

export function useDepartmentFormViewModel() {
  const { departmentId = '' } = useRouteParameters<'DepartmentForm'>() ?? {};
  const department = useStaff().departmentsById.get(departmentId);
  const { client, queryClient, getHeaders, showSaved } = useStaffWrites();

  const { form, layoutProps } = useSaveForm({
    schema: createDepartmentSchema(),
    savedValues: { name: department?.name ?? '' },
    async save(body) {
      const { data } = department
        ? await updateDepartment({
            client,
            path: { departmentId },
            body: { baseVersion: department.version, ...body },
          })
        : await createDepartment({ client, headers: getHeaders(body), body });
      storeStaffRecord(queryClient, 'departments', data);
      showSaved(data.name);
    },
  });

  return { control: form.control, layoutProps, isNew: !department };
}
