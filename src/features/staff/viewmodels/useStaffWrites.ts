import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../shared/api';
import { useToast } from '../../../shared/components';
import {
  useApi,
  useIdempotencyHeaders,
  useIsOnline,
} from '../../../shared/sync';
import { useErrorMessage } from '../../../shared/workshop';

/** What every staff form needs to write to the server and report the outcome. */
export function useStaffWrites() {
  const { t } = useTranslation('staff');
  const toast = useToast();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();

  /** Runs a write that belongs to no field, so its failure is shown in a toast. */
  async function runAction(action: () => Promise<void>): Promise<void> {
    try {
      if (!isOnline) {
        throw new ApiError(null);
      }
      await action();
    } catch (error) {
      toast.show({ tone: 'error', message: getErrorMessage(error) });
    }
  }

  return {
    client: useApi(),
    queryClient: useQueryClient(),
    getHeaders: useIdempotencyHeaders(),
    runAction,
    showSaved: (name: string) => toast.show({ message: t('saved', { name }) }),
    showActiveChanged: (name: string, isActive: boolean) =>
      toast.show({
        message: t(isActive ? 'reactivateDone' : 'deactivateDone', { name }),
      }),
  };
}
