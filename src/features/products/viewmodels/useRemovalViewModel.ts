import { useTranslation } from 'react-i18next';
import {
  cancelProduct,
  deleteProduct,
  type ProductRow,
} from '../../../shared/api';
import { useConfirm, useToast } from '../../../shared/components';
import { useDisclosure } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { useWorkspace } from '../../../shared/sync';
import { useErrorMessage } from '../../../shared/workshop';

/** Cancelling and deleting, which need a connection and bypass the queue. */
export function useRemovalViewModel({ id, version }: ProductRow) {
  const { t } = useTranslation(['products', 'common']);
  const { api, cache } = useWorkspace();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();

  async function sendDeletion(): Promise<void> {
    await deleteProduct({ client: api, query: { id, baseVersion: version } });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    cache.updateRows([], [id]);
    toast.show({ message: t('deletion.deleted', { id }) });
  }

  return {
    cancelSheet: useDisclosure(),
    async sendCancellation(reason: string): Promise<void> {
      const { data } = await cancelProduct({
        client: api,
        query: { id },
        body: { baseVersion: version, reason },
      });
      cache.updateRows([data]);
      toast.show({ message: t('cancellation.cancelled', { id }) });
    },
    async confirmDeletion(): Promise<void> {
      const isConfirmed = await confirm({
        title: t('deletion.title', { id }),
        message: t('deletion.message'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await sendDeletion().catch(error =>
          toast.show({ tone: 'error', message: getErrorMessage(error) }),
        );
      }
    },
  };
}
