import xor from 'lodash/xor';
import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { createTeam, updateTeam } from '../../../shared/api';
import { useSaveForm } from '../../../shared/forms';
import { useRouteParameters } from '../../../shared/navigation';
import { useStaff } from '../../../shared/sync';
import { listMemberEntries } from '../services/staffEntries';
import { createTeamSchema, getTeamValues } from '../services/staffForms';
import { storeStaffRecord } from '../services/staffQueries';
import { useStaffWrites } from './useStaffWrites';

export function useTeamFormViewModel() {
  const { teamId = '' } = useRouteParameters<'TeamForm'>() ?? {};
  const staff = useStaff();
  const team = staff.teamsById.get(teamId);
  const { client, queryClient, getHeaders, showSaved } = useStaffWrites();

  const { form, layoutProps } = useSaveForm({
    schema: createTeamSchema(staff),
    savedValues: getTeamValues(team, staff.departments),
    async save(body, changes) {
      const { data } = team
        ? await updateTeam({
            client,
            path: { teamId },
            body: { baseVersion: team.version, ...changes },
          })
        : await createTeam({ client, headers: getHeaders(body), body });
      storeStaffRecord(queryClient, 'teams', data);
      showSaved(data.name);
    },
  });
  const { control } = form;
  const departmentId = useWatch({ control, name: 'departmentId' });
  const { field, fieldState } = useController({ control, name: 'memberIds' });
  const candidates = useMemo(
    () => listMemberEntries(staff, departmentId),
    [staff, departmentId],
  );

  return {
    control,
    layoutProps,
    isNew: !team,
    memberFieldProps: {
      candidates,
      hasDepartment: departmentId !== '',
      memberIds: field.value,
      error: fieldState.error?.message,
      // Sorted like the server's list, so that toggling a member twice leaves the form unchanged.
      onToggle: (id: string) => field.onChange(xor(field.value, [id]).sort()),
    },
  };
}
