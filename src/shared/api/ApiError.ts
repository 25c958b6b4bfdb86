import type { ErrorBody, ErrorCode, ProductRow } from './generated';

/** `unreachable` means no response; `unexpected_response` means a response without an `ErrorBody`. */
export type FailureCode = ErrorCode | 'unreachable' | 'unexpected_response';

export class ApiError extends Error {
  readonly code: FailureCode;
  readonly field: string | null;
  /** The server's state of the product, sent with a conflict. */
  readonly current: ProductRow | null;

  /** `status` is null if no response arrived. */
  constructor(
    readonly status: number | null,
    body?: Partial<ErrorBody> | null,
  ) {
    super(body?.message ?? `Request failed with status=${status}`);
    this.name = 'ApiError';
    this.code =
      status === null ? 'unreachable' : (body?.code ?? 'unexpected_response');
    this.field = body?.field ?? null;
    this.current = body?.current ?? null;
  }

  /** True if the token expired or was revoked, or the account lost its access. */
  get endsSession(): boolean {
    return this.status === 401 || this.code === 'no_access';
  }
}

export function hasErrorCode(
  error: unknown,
  code: FailureCode,
): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
