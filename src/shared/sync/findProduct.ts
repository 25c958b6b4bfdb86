import { getProduct, hasErrorCode, type ProductRow } from '../api';
import { normalizeProductId } from '../domain';
import { getProductQuery } from './cache/queries';
import type { Workspace } from './openWorkspace';

export type ProductLookup =
  | { outcome: 'found'; productId: string; row: ProductRow }
  | { outcome: 'notFound' | 'unavailableOffline'; productId: string };

/**
 * Looks up a scanned or typed ID in the working set, then on the server. `row` is the
 * server's state, without pending changes. Rejects if the server fails.
 */
export async function findProduct(
  { api, cache, connection }: Workspace,
  input: string,
): Promise<ProductLookup> {
  const productId = normalizeProductId(input);
  const { queryKey } = getProductQuery(api, productId);
  const row = cache.workingSet.getRow(productId);
  if (row) {
    return { outcome: 'found', productId, row };
  }
  // Nothing keeps a viewed row current, so it serves only without a connection.
  const viewedRow = cache.queryClient.getQueryData(queryKey)?.row;
  const offlineLookup: ProductLookup = viewedRow
    ? { outcome: 'found', productId, row: viewedRow }
    : { outcome: 'unavailableOffline', productId };
  if (!connection.getState().isOnline) {
    return offlineLookup;
  }
  try {
    const { data } = await getProduct({
      client: api,
      query: { id: productId },
    });
    cache.queryClient.setQueryData(queryKey, data);
    return { outcome: 'found', productId: data.row.id, row: data.row };
  } catch (error) {
    if (hasErrorCode(error, 'unreachable')) {
      return offlineLookup;
    }
    // A code that is no valid ID, such as a long web address, names no product either.
    if (
      hasErrorCode(error, 'not_found') ||
      hasErrorCode(error, 'invalid_input')
    ) {
      return { outcome: 'notFound', productId };
    }
    throw error;
  }
}
