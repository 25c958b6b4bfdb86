import { queryOptions, type QueryClient } from '@tanstack/react-query';
import {
  listUsers,
  type ApiClient,
  type Staff,
  type User,
} from '../../../shared/api';
import { STAFF_QUERY_KEY } from '../../../shared/sync';

/** Nested under the staff key, so that every staff change refetches it. */
const USERS_QUERY_KEY = [...STAFF_QUERY_KEY, 'users'] as const;

export function getUsersQuery(client: ApiClient) {
  return queryOptions({
    queryKey: USERS_QUERY_KEY,
    queryFn: async () => (await listUsers({ client })).data,
  });
}

function upsertRecord<Item extends { id: string }>(
  items: readonly Item[],
  record: Item,
): Item[] {
  return items.some(({ id }) => id === record.id)
    ? items.map(item => (item.id === record.id ? record : item))
    : [...items, record];
}

/** Shows a saved record at once. The refetch brings side effects, such as changed teams. */
export function storeStaffRecord<List extends keyof Staff>(
  queryClient: QueryClient,
  list: List,
  record: Staff[List][number],
): void {
  queryClient.setQueryData<Staff>(
    STAFF_QUERY_KEY,
    staff =>
      staff && {
        ...staff,
        [list]: upsertRecord<Staff[List][number]>(staff[list], record),
      },
  );
  queryClient.invalidateQueries({ queryKey: STAFF_QUERY_KEY, exact: true });
}

export function storeUser(queryClient: QueryClient, user: User): void {
  queryClient.setQueryData<User[]>(
    USERS_QUERY_KEY,
    users => users && upsertRecord(users, user),
  );
  queryClient.invalidateQueries({ queryKey: USERS_QUERY_KEY });
}
