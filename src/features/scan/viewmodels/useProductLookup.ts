import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { ProductRow } from '../../../shared/api';
import { useDevice } from '../../../shared/device/DeviceContext';
import { isManagerOrAdmin, normalizeProductId } from '../../../shared/domain';
import { useCurrentUser } from '../../../shared/session';
import { findProduct, useWorkspace } from '../../../shared/sync';
import type { FeedbackKind, ScanFeedback } from '../services/feedback';
import { ReadDebouncer } from '../services/ReadDebouncer';

interface Lookup {
  feedback: ScanFeedback | null;
  /** Resolves with true if the product was found. */
  lookUpProduct(input: string): Promise<boolean>;
  handleCameraRead(code: string): void;
  clearFeedback(): void;
  /** Clears the feedback and drops the results of lookups in flight. */
  cancelLookups(): void;
}

/** `onFound` returns the feedback to show, or null for none. */
export function useProductLookup(
  onFound: (row: ProductRow) => FeedbackKind | null,
): Lookup {
  const workspace = useWorkspace();
  const { haptics } = useDevice();
  const user = useCurrentUser();
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);
  const [debouncer] = useState(() => new ReadDebouncer());
  const generationRef = useRef(0);

  const cancelLookups = useCallback(() => {
    generationRef.current += 1;
    setFeedback(null);
  }, []);

  useFocusEffect(
    useCallback(() => {
      debouncer.reset();
      return cancelLookups;
    }, [debouncer, cancelLookups]),
  );

  function reportResult(
    kind: FeedbackKind | null,
    productId: string,
    garmentType?: string,
  ): void {
    setFeedback(kind && { kind, productId, garmentType });
    haptics.play(kind === null || kind === 'added' ? 'success' : 'error');
  }

  async function lookUpProduct(input: string): Promise<boolean> {
    const productId = normalizeProductId(input);
    const generation = generationRef.current;
    setFeedback({ kind: 'searching', productId });
    const result = await findProduct(workspace, productId).catch(
      () => ({ outcome: 'lookupFailed' }) as const,
    );
    if (generation !== generationRef.current) {
      return false;
    }
    if (result.outcome === 'found') {
      reportResult(onFound(result.row), result.row.id, result.row.garmentType);
    } else if (result.outcome === 'notFound' && !isManagerOrAdmin(user)) {
      reportResult('notFoundInDepartment', productId);
    } else {
      reportResult(result.outcome, productId);
    }
    return result.outcome === 'found';
  }

  return {
    feedback,
    lookUpProduct,
    handleCameraRead(code) {
      if (debouncer.acceptRead(code, Date.now())) {
        void lookUpProduct(code);
      }
    },
    clearFeedback: () => setFeedback(null),
    cancelLookups,
  };
}
