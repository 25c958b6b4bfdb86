import { useWatch } from 'react-hook-form';
import { createUser, updateUser } from '../../../shared/api';
import { useSaveForm } from '../../../shared/forms';
import { useRouteParameters } from '../../../shared/navigation';
import { useStaff } from '../../../shared/sync';
import {
  createUserSchema,
  getUserDepartmentId,
  getUserValues,
} from '../services/staffForms';
import { storeUser } from '../services/staffQueries';
import { useStaffWrites } from './useStaffWrites';
import { useUsers } from './useUsers';

export function useUserFormViewModel() {
  const { userId } = useRouteParameters<'UserForm'>() ?? {};
  const { users, loadProps } = useUsers(userId !== undefined);
  const user = users?.find(({ id }) => id === userId);
  const { departments } = useStaff();
  const { client, queryClient, getHeaders, showSaved } = useStaffWrites();

  const { form, layoutProps } = useSaveForm({
    schema: createUserSchema(),
    savedValues: getUserValues(user, departments),
    errorFields: { last_admin: 'role' },
    async save(values, changes) {
      const departmentId = getUserDepartmentId(values);
      const body = { ...values, departmentId };
      const hasScopeChanged = 'role' in changes || 'departmentId' in changes;
      const { data } = user
        ? await updateUser({
            client,
            path: { userId: user.id },
            body: {
              baseVersion: user.version,
              ...changes,
              ...(hasScopeChanged && { departmentId }),
            },
          })
        : await createUser({ client, headers: getHeaders(body), body });
      storeUser(queryClient, data);
      showSaved(data.displayName);
    },
  });
  const { control } = form;

  return {
    control,
    layoutProps: { ...layoutProps, ...loadProps },
    user,
    isNew: userId === undefined,
    needsDepartment: useWatch({ control, name: 'role' }) === 'supervisor',
  };
}
