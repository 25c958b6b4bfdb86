import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../shared/components';
import { useSession } from '../../../shared/session';
import { useWorkspace } from '../../../shared/sync';

/** Returns a function that signs out, after asking if changes are queued. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('auth');
  const { signOut } = useSession();
  const { queue } = useWorkspace();
  const confirm = useConfirm();

  return async () => {
    const count = queue.store.getState().changes.length;
    const isConfirmed =
      count === 0 ||
      (await confirm({
        title: t('signOut.confirmTitle', { count }),
        message: t('signOut.confirmMessage'),
        confirmLabel: t('signOut.action'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await signOut();
    }
  };
}
