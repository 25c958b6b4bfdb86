import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import type { ChangeRequest } from '../queue/ChangeQueue';
import type { PendingChange } from '../queue/types';
import { useWorkspace } from './useWorkspace';

/** The queue's operations. Each tells the user itself when it has no effect. */
interface JobActions {
  /** Resolves with the changes that are now on disk. `undoWindowMs` delays sending them. */
  submit(
    requests: readonly ChangeRequest[],
    undoWindowMs?: number,
  ): Promise<PendingChange[]>;
  undo(changeId: string): Promise<boolean>;
  discard(changeId: string): Promise<boolean>;
}

export function useJobActions(): JobActions {
  const { queue } = useWorkspace();
  const toast = useToast();
  const { t } = useTranslation('sync');

  async function reportOutcome(
    operation: Promise<boolean>,
    refusalMessage: string,
  ): Promise<boolean> {
    try {
      if (await operation) {
        return true;
      }
      toast.show({ message: refusalMessage, tone: 'warning' });
    } catch {
      toast.show({ message: t('notSaved'), tone: 'error' });
    }
    return false;
  }

  return {
    async submit(requests, undoWindowMs) {
      const enqueued = queue.enqueue(requests, undoWindowMs);
      const hasChanges = enqueued.then(changes => changes.length > 0);
      return (await reportOutcome(hasChanges, t('noLongerApplies')))
        ? enqueued
        : [];
    },
    undo: id => reportOutcome(queue.undo(id), t('undoTooLate')),
    discard: id => reportOutcome(queue.discard(id), t('discard.tooLate')),
  };
}
