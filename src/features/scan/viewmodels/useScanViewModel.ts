import { useState } from 'react';
import type { ProductRow } from '../../../shared/api';
import { useDisclosure } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { useBatchScan } from './useBatchScan';
import { useCamera } from './useCamera';
import { useProductLookup } from './useProductLookup';

export type ScanMode = 'singleScan' | 'batchScan';

export type ScanViewModel = ReturnType<typeof useScanViewModel>;

export function useScanViewModel() {
  const navigation = useAppNavigation();
  const camera = useCamera();
  const batch = useBatchScan();
  const manualEntry = useDisclosure();
  const assignSheet = useDisclosure();
  const [mode, setMode] = useState<ScanMode>('singleScan');
  const [typedId, setTypedId] = useState('');
  const [isIdMissing, setIsIdMissing] = useState(false);
  const isBatchScan = mode === 'batchScan';
  const lookup = useProductLookup(isBatchScan ? batch.addRow : openProduct);
  const { feedback } = lookup;

  function openProduct(row: ProductRow): null {
    // The first navigation ends the focus, so two labels in one frame open one screen.
    if (navigation.isFocused()) {
      navigation.navigate('ProductDetail', { productId: row.id });
    }
    return null;
  }

  async function submitTypedId(): Promise<void> {
    if (typedId.trim() === '') {
      setIsIdMissing(true);
    } else if (await lookup.lookUpProduct(typedId)) {
      setTypedId(text => (text === typedId ? '' : text));
    }
  }

  return {
    camera,
    isCameraActive: camera.isVisible && !assignSheet.isOpen,
    handleCameraRead: lookup.handleCameraRead,
    closeScreen: () => navigation.isFocused() && navigation.goBack(),
    mode,
    isBatchScan,
    changeMode(nextMode: ScanMode) {
      lookup.cancelLookups();
      setMode(nextMode);
    },
    feedback,
    createProduct:
      feedback?.kind === 'notFound'
        ? () =>
            navigation.navigate('ProductForm', {
              newProductId: feedback.productId,
            })
        : undefined,
    isManualEntryShown: manualEntry.isOpen || camera.problem !== null,
    manualEntry,
    typedId,
    isIdMissing,
    changeTypedId(text: string) {
      setTypedId(text);
      setIsIdMissing(false);
      lookup.clearFeedback();
    },
    submitTypedId,
    batchRows: batch.rows,
    removeRows(productIds: readonly string[]) {
      lookup.clearFeedback();
      batch.removeRows(productIds);
    },
    assignSheet,
    openAssignSheet() {
      lookup.cancelLookups();
      assignSheet.open();
    },
    clearBatch: batch.clearRows,
  };
}
