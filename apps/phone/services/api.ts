import { errorSchema } from '@fleet/domain';
import { create, isAxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';
import { ApiError, unreachableError } from './api-error';

export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';
export type Query = Record<string, string | number | boolean | null | undefined>;

export interface RequestOptions {
  query?: Query;
  body?: unknown;
  idempotencyKey?: string;
  timeoutMs?: number;
  /** Answer with an ArrayBuffer. */
  binary?: boolean;
}

export type Api = <Answer>(method: Method, path: string, options?: RequestOptions) => Promise<Answer>;

interface ApiOptions {
  server: string;
  token?: string;
  adapter?: AxiosAdapter;
  onUnauthorized?: () => void;
  /** After every request: whether a reply came. */
  onOutcome?: (reached: boolean) => void;
}

const TIMEOUT_MS = 15_000;
export const TRANSFER_TIMEOUT_MS = 120_000;

/** Blank values are left out and the rest sorted, so that one question always has one address. */
export function addressOf(path: string, query: Query = {}): string {
  const pairs = Object.entries(query)
    .filter(([, value]) => (value ?? '') !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .sort();
  return pairs.length ? `${path}${path.includes('?') ? '&' : '?'}${pairs.join('&')}` : path;
}

function bodyOf({ data, config }: AxiosResponse): unknown {
  if (config.responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

function errorOf(response: AxiosResponse): ApiError {
  const { status } = response;
  const message =
    status >= 500
      ? 'The server is having trouble. Try again in a moment.'
      : `The server gave an unexpected answer (${status}). Check its address.`;
  const body = errorSchema.safeParse(bodyOf(response)).data?.error;
  return new ApiError(body ?? { code: 'unexpected_answer', message }, status);
}

/** A client tied to one server and one token, so that nothing can be sent in another account's name. */
export function createApi({ server, token, adapter, onUnauthorized, onOutcome }: ApiOptions): Api {
  const http = create({ baseURL: server, allowAbsoluteUrls: false, ...(adapter && { adapter }) });

  http.interceptors.request.use((request) => {
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    return request;
  });

  http.interceptors.response.use(
    (response) => {
      // A Wi-Fi sign-in page answers 200 to anything; taking that for a save would lose the write.
      const isOurs = response.status === 204 || typeof response.data === 'object';
      onOutcome?.(isOurs);
      if (!isOurs) throw unreachableError();
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError(error)) throw error;
      onOutcome?.(Boolean(error.response));
      const failure = error.response ? errorOf(error.response) : unreachableError();
      if (failure.status === 401 && failure.code !== 'wrong_credentials') onUnauthorized?.();
      throw failure;
    },
  );

  return async (method, path, { query, body, idempotencyKey, timeoutMs, binary } = {}) => {
    const isForm = body instanceof FormData;
    const response = await http.request({
      method,
      url: addressOf(path, query),
      data: body,
      timeout: timeoutMs ?? (isForm || binary ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS),
      responseType: binary ? 'arraybuffer' : undefined,
      headers: {
        'Idempotency-Key': idempotencyKey,
        // Left to itself, axios calls both a form and an empty body URL-encoded.
        'Content-Type': isForm ? 'multipart/form-data' : body !== undefined && 'application/json',
      },
    });
    return response.data;
  };
}
