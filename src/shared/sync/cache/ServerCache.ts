import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import type {
  ApiClient,
  Notification,
  ProductRow,
  ServerMessage,
} from '../../api';
import { createQueryClient } from './createQueryClient';
import { evictQueries } from './evictQueries';
import {
  getNotificationsQuery,
  getStaffQuery,
  STAFF_QUERY_KEY,
} from './queries';
import { listPendingFormIds, ReviewPrefetcher } from './ReviewPrefetcher';
import type { ServerFiles } from './ServerFiles';
import { WorkingSetCache } from './WorkingSetCache';

const DEPENDENT_REFETCH_INTERVAL_MS = 500;

/** Everything that the phone holds from the server, kept current by responses and socket messages. */
export class ServerCache {
  readonly queryClient: QueryClient = createQueryClient();
  readonly workingSet: WorkingSetCache;
  private readonly prefetcher: ReviewPrefetcher;
  private isClosed = false;

  private readonly refetchDependentQueries = throttle(
    () =>
      this.queryClient.invalidateQueries({
        predicate: query => query.meta?.dependsOnProducts === true,
      }),
    DEPENDENT_REFETCH_INTERVAL_MS,
  );

  constructor(
    private readonly api: ApiClient,
    files: ServerFiles,
    isOnline: () => boolean,
  ) {
    this.workingSet = new WorkingSetCache(this.queryClient, api);
    this.prefetcher = new ReviewPrefetcher({
      queryClient: this.queryClient,
      api,
      files,
      getRows: () => this.workingSet.getRows(),
      canFetch: isOnline,
    });
  }

  /** Fetches the working set, the staff, the inbox and whatever is on screen. */
  async refresh(): Promise<void> {
    const { queryClient, api } = this;
    // A request that began before the subscription may miss a change.
    await queryClient.cancelQueries();
    queryClient.invalidateQueries();
    await Promise.all([
      this.workingSet.refresh(),
      queryClient.fetchQuery(getStaffQuery(api)),
      queryClient.fetchQuery(getNotificationsQuery(api)),
    ]);
    this.prefetcher.prefetch();
  }

  /** Stores changed rows from a response or a socket message. */
  updateRows(
    rows: readonly ProductRow[],
    removedIds: readonly string[] = [],
  ): void {
    if (this.isClosed) {
      return;
    }
    const { queryClient } = this;
    this.workingSet.update({ rows, removedIds });
    const changedIds = new Set<unknown>(rows.map(row => row.id));
    const changedProducts: QueryFilters = {
      queryKey: ['product'],
      predicate: query => changedIds.has(query.queryKey[1]),
    };
    // Invalidation alone would join a first request, whose response may predate the change.
    queryClient.cancelQueries(changedProducts);
    queryClient.invalidateQueries(changedProducts);
    for (const id of removedIds) {
      queryClient.resetQueries({ queryKey: ['product', id] });
    }
    this.refetchDependentQueries();
    if (rows.some(row => row.job?.pendingFormId)) {
      this.prefetcher.prefetch();
    }
  }

  addNotification(notification: Notification): void {
    const { queryKey } = getNotificationsQuery(this.api);
    this.queryClient.setQueryData(queryKey, (notifications = []) =>
      notifications.some(({ id }) => id === notification.id)
        ? notifications
        : [notification, ...notifications],
    );
    // A list request that is under way would overwrite the new item.
    if (this.queryClient.isFetching({ queryKey })) {
      this.queryClient.refetchQueries({ queryKey });
    }
  }

  handleMessage(message: ServerMessage): void {
    if (message.type === 'rows') {
      this.updateRows(message.rows, message.removedIds);
    } else if (message.type === 'notification') {
      this.addNotification(message.notification);
    } else if (message.type === 'staffChanged') {
      this.queryClient.invalidateQueries({
        queryKey: STAFF_QUERY_KEY,
        refetchType: 'all',
      });
    }
  }

  evict(): void {
    const pendingFormIds = listPendingFormIds(this.workingSet.getRows());
    evictQueries(this.queryClient, new Set(pendingFormIds));
  }

  /** Empties every query at once; those on screen are fetched again. */
  reset(): void {
    const { queryClient } = this;
    this.workingSet.cancelRefresh();
    queryClient.removeQueries({
      predicate: query => query.getObserversCount() === 0,
    });
    queryClient.resetQueries();
  }

  close(): void {
    this.isClosed = true;
    this.workingSet.cancelRefresh();
    this.refetchDependentQueries.cancel();
    this.queryClient.clear();
  }
}
