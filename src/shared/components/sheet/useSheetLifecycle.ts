import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import {
  useCallback,
  useContext,
  useEffect,
  useId,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useConfirmDiscard } from '../dialog/useConfirmDiscard';
import { SheetStackContext } from './SheetContext';

interface SheetLifecycle {
  modalRef: RefObject<BottomSheetModal | null>;
  /** True while another sheet is presented above this one. */
  isCovered: boolean;
  requestClose(): Promise<void>;
  handleChange(index: number): void;
  handleDismiss(): void;
}

/** Presents the sheet on mount. The library animates it out on unmount. */
export function useSheetLifecycle(
  onClose: () => void,
  hasUnsavedChanges: boolean,
): SheetLifecycle {
  const modalRef = useRef<BottomSheetModal>(null);
  // Unlike `modalRef`, this survives unmount.
  const presentedModalRef = useRef<BottomSheetModal>(null);
  const confirmDiscard = useConfirmDiscard();
  const sheetId = useId();
  const { sheetIds, pushSheet } = useContext(SheetStackContext);
  const [isPresented, setIsPresented] = useState(false);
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

  // The library misses an unmount that precedes the entry animation, and opens the sheet anyway.
  const handleChange = useCallback((index: number) => {
    setIsPresented(index >= 0);
    if (index >= 0 && !propsRef.current) {
      presentedModalRef.current?.dismiss();
    }
  }, []);

  const requestClose = useCallback(async () => {
    if (!propsRef.current?.hasUnsavedChanges || (await confirmDiscard())) {
      handleDismiss();
    }
  }, [confirmDiscard, handleDismiss]);

  useEffect(() => {
    Keyboard.dismiss();
    presentedModalRef.current = modalRef.current;
    modalRef.current?.present();
    return () => Keyboard.dismiss();
  }, []);

  useEffect(
    () => (isPresented ? pushSheet(sheetId) : undefined),
    [isPresented, pushSheet, sheetId],
  );

  // The newest listener runs first, so Android's back button closes the top sheet.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        requestClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [requestClose]);

  const isCovered = sheetIds.slice(0, -1).includes(sheetId);

  return { modalRef, isCovered, requestClose, handleChange, handleDismiss };
}
