import type { ApiErrorBody, Booking } from '@fleet/domain';

const NO_REPLY = 0;
const UNREACHABLE = 'unreachable';

/** The one error that the data path throws. Its message is always fit to show. */
export class ApiError extends Error {
  /** 0 when no reply came. */
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly conflicts: Booking[];
  readonly details: unknown;

  constructor(body: ApiErrorBody, status = NO_REPLY) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.conflicts = body.conflicts ?? [];
    this.details = body.details;
  }

  get unreachable(): boolean {
    return this.code === UNREACHABLE;
  }

  /** The server said no, and would say so again. A 401 is about the session, not the request. */
  get isRefusal(): boolean {
    return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}

export const unreachableError = (
  message = 'The server cannot be reached. Check your connection and try again.',
): ApiError => new ApiError({ code: UNREACHABLE, message });

export const storageFullError = (): ApiError =>
  new ApiError({
    code: 'storage_full',
    message: 'This device is out of storage, so this was not saved. Free some space and save again.',
  });

export const asApiError = (error: unknown): ApiError =>
  error instanceof ApiError
    ? error
    : new ApiError({ code: 'unexpected', message: 'Something went wrong on this device. Try again.' });
