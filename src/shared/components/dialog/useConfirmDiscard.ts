import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './ConfirmContext';

/** Returns a function that asks whether unsaved input may be discarded. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('discardChanges.title'),
        message: t('discardChanges.message'),
        confirmLabel: t('discardChanges.confirm'),
        cancelLabel: t('discardChanges.cancel'),
        isDestructive: true,
      }),
    [confirm, t],
  );
}
