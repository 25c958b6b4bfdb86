import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../../../shared/components';
import { isManagerOrAdmin } from '../../../shared/domain';
import { useSession } from '../../../shared/session';
import {
  useIsOnline,
  usePendingChanges,
  useStaff,
  useWorkspace,
} from '../../../shared/sync';
import { useSignOut } from '../../auth';

export function useSettingsViewModel() {
  const { t } = useTranslation('settings');
  const { user, serverUrl } = useSession();
  const workspace = useWorkspace();
  const { departmentsById } = useStaff();
  const changes = usePendingChanges();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const toast = useToast();

  return {
    user,
    serverUrl,
    departmentName: isManagerOrAdmin(user)
      ? t('allDepartments')
      : departmentsById.get(user.departmentId ?? '')?.name,
    changes,
    signOut: useSignOut(),
    retryAll: () => workspace.retryChanges(changes.map(change => change.id)),
    async clearCache(): Promise<void> {
      const isConfirmed = await confirm({
        title: t('clearCache.confirmTitle'),
        message: isOnline
          ? t('clearCache.confirmOnline')
          : t('clearCache.confirmOffline'),
        confirmLabel: t('clearCache.action'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      try {
        await workspace.clearCache();
        toast.show({ message: t('clearCache.done') });
      } catch {
        toast.show({ message: t('clearCache.failed'), tone: 'error' });
      }
    },
  };
}
