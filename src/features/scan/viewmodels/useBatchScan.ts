import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductRow } from '../../../shared/api';
import { useLeaveGuard } from '../../../shared/components';
import { indexById } from '../../../shared/domain';
import { useProducts } from '../../../shared/sync';
import { useFailedProductIds } from '../../assignment';
import { checkBatchAddition } from '../services/batch';
import type { FeedbackKind } from '../services/feedback';

export interface BatchScan {
  /** In scan order, with live state and pending changes. */
  rows: readonly ProductRow[];
  addRow(row: ProductRow): FeedbackKind;
  removeRows(productIds: readonly string[]): void;
  clearRows(): void;
}

/** Holds the collected garments, and asks before the screen closes with any. */
export function useBatchScan(): BatchScan {
  const { t } = useTranslation('scan');
  const products = useProducts();
  const failedProductIds = useFailedProductIds();
  const [scannedRows, setScannedRows] = useState<readonly ProductRow[]>([]);
  // One frame can hold several labels, whose lookups all end before the next render.
  const scannedRowsRef = useRef(scannedRows);

  const rows = useMemo(() => {
    const productsById = indexById(scannedRows.length > 0 ? products : []);
    return scannedRows.map(row => productsById.get(row.id) ?? row);
  }, [products, scannedRows]);

  useLeaveGuard(rows.length > 0, {
    title: t('batch.discardTitle'),
    message: t('batch.discardMessage'),
    confirmLabel: t('batch.discardConfirm'),
    cancelLabel: t('batch.discardCancel'),
    isDestructive: true,
  });

  function replaceRows(nextRows: readonly ProductRow[]): void {
    scannedRowsRef.current = nextRows;
    setScannedRows(nextRows);
  }

  return {
    rows,
    addRow(serverRow) {
      const row = products.find(({ id }) => id === serverRow.id) ?? serverRow;
      const kind = checkBatchAddition(
        scannedRowsRef.current,
        row,
        failedProductIds,
      );
      if (kind === 'added') {
        replaceRows([...scannedRowsRef.current, row]);
      }
      return kind;
    },
    removeRows: productIds =>
      replaceRows(
        scannedRowsRef.current.filter(({ id }) => !productIds.includes(id)),
      ),
    clearRows: () => replaceRows([]),
  };
}
