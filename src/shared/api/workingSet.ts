import type { ApiClient } from './createApiClient';
import { getWorkingSet, type JobSummary, type ProductRow } from './generated';

export type Columns<Item> = { [Name in keyof Item]: Item[Name][] };

export interface WorkingSetRows {
  rows: ProductRow[];
  timeZone: string;
}

function transposeColumns<Item extends { id: string }>(
  columns: Columns<Item>,
): Item[] {
  const entries: [string, unknown[]][] = Object.entries(columns);
  return columns.id.map((_, index) => {
    // Starting from a copy gives all items one shape, which engines read fastest.
    const item: Record<string, unknown> = { ...columns };
    for (const [name, values] of entries) {
      item[name] = values[index];
    }
    return item as Item;
  });
}

/** The server sends one array a field, which compresses better than rows. */
export async function fetchWorkingSet(
  client: ApiClient,
): Promise<WorkingSetRows> {
  const { products, jobs, timeZone } = (await getWorkingSet({ client })).data;
  const { productId: productIds, ...jobColumns } = jobs;
  const jobsByProductId = new Map(
    transposeColumns<JobSummary>(jobColumns).map((job, index) => [
      productIds[index],
      job,
    ]),
  );
  const rows = transposeColumns<ProductRow>({
    ...products,
    job: products.id.map(id => jobsByProductId.get(id) ?? null),
  });
  return { rows, timeZone };
}
