import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, type ConfirmOptions } from './ConfirmContext';

/** Returns a function that asks whether unsaved input may be discarded. `prompt` replaces the default wording. */
export function useConfirmDiscard(
  prompt?: ConfirmOptions,
): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm(
        prompt ?? {
          title: t('discardChanges.title'),
          message: t('discardChanges.message'),
          confirmLabel: t('discardChanges.confirm'),
          cancelLabel: t('discardChanges.cancel'),
          isDestructive: true,
        },
      ),
    [confirm, prompt, t],
  );
}
