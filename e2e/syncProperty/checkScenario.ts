import { deepStrictEqual } from 'node:assert';
import { isDeepStrictEqual } from 'node:util';
import { waitUntil } from '../../dev/stack/waitUntil';
import {
  getProduct,
  type ApiClient,
  type StatusEvent,
} from '../../src/shared/api';
import type { JobActionType } from '../../src/shared/domain';
import type { PendingChange } from '../../src/shared/sync/queue/types';
import type { Scenario } from './Scenario';

export interface ChangeCounts {
  applied: number;
  reported: number;
}

function getActionType({ from, to }: StatusEvent): JobActionType {
  if (from === null) {
    return 'assign';
  }
  if (from === 'completed') {
    return to === 'approved' ? 'approve' : 'reject';
  }
  if (from === to) {
    return 'reassign';
  }
  return to === 'paused' ? 'pause' : 'resume';
}

function describeEvent(event: StatusEvent): string {
  return `${getActionType(event)} job=${event.jobId} form=${event.formId}`;
}

function describeChange({ patch, docId }: PendingChange): string {
  const formId = 'formId' in patch ? patch.formId : null;
  return `${patch.type} job=${docId} form=${formId}`;
}

/**
 * Asserts that the server's history holds each supervisor's changes exactly once and in
 * order, except those in a sync error, and that every phone shows the server's rows.
 */
export async function checkScenario(
  { seed, productIds, participants }: Scenario,
  client: ApiClient,
): Promise<ChangeCounts> {
  const counts = { applied: 0, reported: 0 };
  for (const id of productIds) {
    const { data } = await getProduct({ client, query: { id } });
    for (const { name, phone, changes } of participants) {
      const reportedIds = phone.queueState.syncErrors
        .filter(({ productId }) => productId === id)
        .flatMap(syncError => syncError.changes.map(change => change.id));
      const expectedChanges = changes.filter(
        change => change.productId === id && !reportedIds.includes(change.id),
      );
      // A rejection writes a second event, which is no change of its own.
      const events = data.events.filter(
        event => event.actorName === name && event.from !== 'rejected',
      );
      deepStrictEqual(
        { seed, productId: id, history: events.map(describeEvent) },
        { seed, productId: id, history: expectedChanges.map(describeChange) },
      );
      await waitUntil(`seed=${seed} to show the server's productId=${id}`, () =>
        isDeepStrictEqual(phone.getShownRow(id), data.row),
      );
      counts.applied += expectedChanges.length;
      counts.reported += reportedIds.length;
    }
  }
  return counts;
}
