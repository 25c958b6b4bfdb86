import mapValues from 'lodash/mapValues';
import type { Columns, ProductRow, WorkingSet } from '../../src/shared/api';
import { buildJob, buildRow } from '../testing/factories';

const ROW_TEMPLATE = buildRow();
const JOB_TEMPLATE = { ...buildJob(), productId: '' };

/** `template` supplies the field names, because `items` may be empty. */
function buildColumns<Item extends object>(
  items: Item[],
  template: Item,
): Columns<Item> {
  return mapValues(template, (_, name) =>
    items.map(item => item[name as keyof Item]),
  ) as Columns<Item>;
}

export function buildWorkingSet(rows: ProductRow[]): WorkingSet {
  const jobs = rows.flatMap(row =>
    row.job ? { ...row.job, productId: row.id } : [],
  );
  return {
    products: buildColumns(rows, ROW_TEMPLATE),
    jobs: buildColumns(jobs, JOB_TEMPLATE),
    timeZone: 'UTC',
  };
}
