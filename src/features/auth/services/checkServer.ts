import { createApiClient, getHealth } from '../../../shared/api';

/** Rejects unless a Seamline server answers at `serverUrl`; many web sites answer 200 on any path. */
export async function checkServer(serverUrl: string): Promise<void> {
  const { data } = await getHealth({ client: createApiClient({ serverUrl }) });
  if (data.status !== 'ok') {
    throw new Error(`serverUrl=${serverUrl} returned no health status`);
  }
}
