import { isCancel, type AxiosError } from 'axios';
import { ApiError } from './ApiError';
import type { ErrorBody } from './generated';
import { createClient, type Client } from './generated/client';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client;

interface Options {
  serverUrl: string;
  token?: string;
  /** Sees every failure before the caller does. */
  onError?(error: ApiError): void;
}

export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Creates a client whose calls reject with `ApiError`, unless the caller aborted them. */
export function createApiClient({
  serverUrl,
  token,
  onError,
}: Options): ApiClient {
  const client = createClient({
    baseURL: serverUrl,
    headers: token ? getAuthorizationHeaders(token) : {},
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
  });
  client.instance.interceptors.response.use(
    response => {
      // axios passes on a body that is not JSON, such as a proxy's page, as text.
      if (typeof response.data === 'string' && response.data !== '') {
        throw new ApiError(response.status);
      }
      return response;
    },
    (cause: AxiosError<ErrorBody>) => {
      const { response } = cause;
      if (isCancel(cause)) {
        throw cause;
      }
      const error = new ApiError(response?.status ?? null, response?.data);
      onError?.(error);
      throw error;
    },
  );
  return client;
}
