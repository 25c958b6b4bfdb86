import times from 'lodash/times';
import { buildRow } from '../../../../dev/testing/factories';
import { checkBatchAddition } from './batch';

test('accepts the 1,000th garment and refuses the next', () => {
  const rows = times(1000, () => buildRow());
  expect(checkBatchAddition(rows.slice(1), buildRow(), new Set())).toBe(
    'added',
  );
  expect(checkBatchAddition(rows, buildRow(), new Set())).toBe('batchFull');
});

test('refuses a garment whose earlier change failed', () => {
  const row = buildRow();
  expect(checkBatchAddition([], row, new Set([row.id]))).toBe('failedChange');
});
