import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components';
import {
  hasFailed,
  MAXIMUM_ATTEMPTS,
  useFailedChange,
  useIsOnline,
  useJobActions,
  useWorkspace,
  type PendingChange,
} from '../sync';
import { useChangeDescription } from './useChangeDescription';

export function useChangeCardViewModel(change: PendingChange) {
  const { t } = useTranslation(['sync', 'errors']);
  const { retryChanges } = useWorkspace();
  const { discard } = useJobActions();
  const confirm = useConfirm();
  const describeChange = useChangeDescription();
  const isOnline = useIsOnline();
  const isFailed = hasFailed(change);
  const isBlocked =
    useFailedChange(change.productId) !== undefined && !isFailed;

  function describeState(): string {
    if (change.lastError) {
      const reason = t([`errors:${change.lastError}`, 'errors:unknown']);
      const { attempts } = change;
      return isFailed
        ? reason
        : t('state.retrying', { attempts, maximum: MAXIMUM_ATTEMPTS, reason });
    }
    if (isBlocked) {
      return t('state.blocked');
    }
    return isOnline ? t('state.sending') : t('state.offline');
  }

  return {
    isFailed,
    canRetry: !isBlocked,
    stateDescription: describeState(),
    retry: () => retryChanges([change.id]),
    async discard(): Promise<void> {
      const isConfirmed = await confirm({
        title: t('discard.title'),
        message: t('discard.message', {
          change: describeChange(change),
          productId: change.productId,
        }),
        confirmLabel: t('discard.action'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await discard(change.id);
      }
    },
  };
}
