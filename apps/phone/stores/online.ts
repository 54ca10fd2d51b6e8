import { TRANSFER_TIMEOUT_MS, type Method, type Query, type RequestOptions } from '../services/api';
import { asApiError, unreachableError } from '../services/api-error';
import { formWith, type FilePart } from '../services/ports';
import type { Source } from './cache/questions';
import type { AnyRecord, Kind } from './records';

export interface OnlineOptions {
  /** Completes "… needs a connection", such as "Numbering an invoice". */
  what?: string;
  query?: Query;
  timeoutMs?: number;
}

export interface CallOptions extends OnlineOptions {
  body?: unknown;
  /** The answer is a record of this kind, for the cache. */
  kind?: Kind;
}

interface Options {
  source: Source;
  newId(): string;
  sendQueued(): Promise<void>;
  /** Never rejects. */
  refresh(): Promise<void>;
}

/** What cannot wait in the queue, because the server has to decide it. */
export function createOnline({ source, newId, sendQueued, refresh }: Options) {
  /** Keys of calls that may have gone through unanswered: asking the same again must not do it twice. */
  const unanswered = new Map<string, string>();

  async function request<Answer>(method: Method, path: string, options: OnlineOptions & RequestOptions) {
    try {
      return await source.api<Answer>(method, path, options);
    } catch (error) {
      if (!asApiError(error).unreachable) throw error;
      throw unreachableError(`${options.what ?? 'This'} needs a connection. Try again once you are online.`);
    }
  }

  async function call<Answer>(method: Method, path: string, options: CallOptions = {}): Promise<Answer> {
    await sendQueued();
    const question =
      options.body instanceof FormData ? newId() : JSON.stringify([method, path, options.body]);
    const idempotencyKey = unanswered.get(question) ?? newId();
    unanswered.clear();
    try {
      const answer = await request<Answer>(method, path, {
        timeoutMs: TRANSFER_TIMEOUT_MS,
        ...options,
        idempotencyKey,
      });
      if (options.kind) source.cache.keep(options.kind, [answer as AnyRecord]);
      await refresh();
      return answer;
    } catch (error) {
      if (!asApiError(error).isRefusal) unanswered.set(question, idempotencyKey);
      throw error;
    }
  }

  return {
    call,
    get: <Answer>(path: string, options: OnlineOptions = {}) => request<Answer>('GET', path, options),
    upload: <Answer>(
      path: string,
      document: { part: FilePart },
      { fields = {}, ...options }: OnlineOptions & { fields?: Record<string, unknown> } = {},
    ) => call<Answer>('POST', path, { ...options, body: formWith(fields, document.part) }),
    bytes: async (path: string, options: OnlineOptions = {}) =>
      new Uint8Array(await request<ArrayBuffer>('GET', path, { ...options, binary: true })),
  };
}
