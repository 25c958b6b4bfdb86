import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useConfirmDiscard } from '../dialog/useConfirmDiscard';

interface SheetLifecycle {
  modalRef: RefObject<BottomSheetModal | null>;
  requestClose(): Promise<void>;
  handleDismiss(): void;
}

/**
 * Presents the sheet on mount. The library animates an unmounted sheet out, so `dismiss()`,
 * which blocks later `present()` calls if the sheet is already closed, is never called.
 */
export function useSheetLifecycle(
  onClose: () => void,
  hasUnsavedChanges: boolean,
): SheetLifecycle {
  const modalRef = useRef<BottomSheetModal>(null);
  const confirmDiscard = useConfirmDiscard();
  // Null after unmount: the end of the exit animation must not close a sheet that has opened since.
  const propsRef = useRef<{ onClose(): void; hasUnsavedChanges: boolean }>(
    null,
  );

  useEffect(() => {
    propsRef.current = { onClose, hasUnsavedChanges };
    return () => {
      propsRef.current = null;
    };
  }, [onClose, hasUnsavedChanges]);

  const handleDismiss = useCallback(() => propsRef.current?.onClose(), []);

  const requestClose = useCallback(async () => {
    if (!propsRef.current?.hasUnsavedChanges || (await confirmDiscard())) {
      handleDismiss();
    }
  }, [confirmDiscard, handleDismiss]);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => Keyboard.dismiss();
  }, []);

  // The newest listener runs first, so Android's back button closes the top sheet.
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        requestClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [requestClose]);

  return { modalRef, requestClose, handleDismiss };
}
