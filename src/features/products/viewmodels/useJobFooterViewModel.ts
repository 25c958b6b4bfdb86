import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { PauseReason, ProductRow } from '../../../shared/api';
import { useToast } from '../../../shared/components';
import { getProductStatus, type JobAction } from '../../../shared/domain';
import { useDisclosure, useIsSettled } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { useFailedChange, useJobActions } from '../../../shared/sync';

export function useJobFooterViewModel(row: ProductRow) {
  const { t } = useTranslation('products');
  const navigation = useAppNavigation();
  const toast = useToast();
  const { submit } = useJobActions();
  const isFocused = useIsFocused();
  const assignSheet = useDisclosure();
  const reasonSheet = useDisclosure();

  async function submitAction(action: JobAction, message: string) {
    const changes = await submit([{ row, action }]);
    if (changes.length > 0) {
      toast.show({ message });
    }
  }

  return {
    status: getProductStatus(row),
    failedChange: useFailedChange(row.id),
    assignSheet,
    reasonSheet,
    // Pause and Resume act without a second step, so they ignore stray taps.
    isSettled: useIsSettled(
      isFocused && !assignSheet.isOpen && !reasonSheet.isOpen,
    ),
    pauseJob: (reason?: PauseReason) =>
      submitAction(
        { type: 'pause', reason },
        t('pause.paused', { id: row.id }),
      ),
    resumeJob: () =>
      submitAction({ type: 'resume' }, t('pause.resumed', { id: row.id })),
    pendingFormId: row.job?.pendingFormId,
    openReview: (formId: string) =>
      navigation.navigate('Review', { productId: row.id, formId }),
  };
}
