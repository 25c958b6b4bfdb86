import { useTranslation } from 'react-i18next';
import { revokeUserSessions, updateUser, type User } from '../../../shared/api';
import { useConfirm, useToast } from '../../../shared/components';
import { useCurrentUser } from '../../../shared/session';
import { storeUser } from '../services/staffQueries';
import { useStaffWrites } from './useStaffWrites';

export function useUserAccess({ id, displayName: name, version }: User) {
  const { t } = useTranslation('staff');
  const confirm = useConfirm();
  const toast = useToast();
  const isCurrentUser = useCurrentUser().id === id;
  const { client, queryClient, runAction, showActiveChanged } =
    useStaffWrites();
  const request = { client, path: { userId: id } };

  async function setActive(active: boolean): Promise<void> {
    const { data } = await updateUser({
      ...request,
      body: { baseVersion: version, active },
    });
    storeUser(queryClient, data);
    showActiveChanged(name, active);
  }

  async function deactivateUser(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deactivateTitle', { name }),
      message: t(
        isCurrentUser
          ? 'users.deactivateSelfMessage'
          : 'users.deactivateMessage',
      ),
      confirmLabel: t('deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await setActive(false);
    }
  }

  async function signOutAllDevices(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('users.signOutAllTitle', { name }),
      message: t(
        isCurrentUser
          ? 'users.signOutAllSelfMessage'
          : 'users.signOutAllMessage',
      ),
      confirmLabel: t('users.signOutAllConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeUserSessions(request);
      toast.show({ message: t('users.signOutAllDone', { name }) });
    }
  }

  return {
    deactivateUser: () => runAction(deactivateUser),
    reactivateUser: () => runAction(() => setActive(true)),
    signOutAllDevices: () => runAction(signOutAllDevices),
  };
}
