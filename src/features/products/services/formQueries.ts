import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import {
  getTargetTemplate,
  listGarmentTypes,
  listOrders,
  type ApiClient,
} from '../../../shared/api';

export function getOrderOptionsQuery(client: ApiClient, query: string) {
  return queryOptions({
    queryKey: ['orderOptions', query],
    queryFn: async () => (await listOrders({ client, query: { query } })).data,
    placeholderData: keepPreviousData,
    meta: { retention: 'transient' },
  });
}

export function getGarmentTypesQuery(client: ApiClient) {
  return queryOptions({
    queryKey: ['garmentTypes'],
    queryFn: async () => (await listGarmentTypes({ client })).data,
  });
}

export function getTargetTemplateQuery(client: ApiClient, garmentType: string) {
  return queryOptions({
    queryKey: ['targetTemplate', garmentType],
    queryFn: async () =>
      (await getTargetTemplate({ client, query: { garmentType } })).data,
    enabled: garmentType !== '',
    meta: { retention: 'transient' },
  });
}
