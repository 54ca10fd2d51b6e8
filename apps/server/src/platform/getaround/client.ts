import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@fleet/domain';

/** A failure that ends a run, in words that an owner can act on. */
export class PlatformFailure extends Error {
  constructor(
    message: string,
    readonly tokenRefused = false,
  ) {
    super(message);
  }
}

/** The rate limit that all businesses and server processes share. */
export interface Pace {
  /** Resolves when one more request may leave. Background work leaves some of the limit unused. */
  takeTurn(background: boolean, signal: AbortSignal): Promise<void>;
  pause(milliseconds: number): Promise<void>;
}

export interface Reply {
  /** False for a 404. */
  found: boolean;
  /** Undefined if it was not JSON. */
  body: unknown;
  /** The address of the next page. */
  next: string | null;
}

interface ClientOptions {
  baseUrl: string;
  token: string;
  pace: Pace;
  /** Stops waiting and retrying. A request that has left is paid for, so it is heard out. */
  signal: AbortSignal;
  retryDelaysMs?: readonly number[];
}

const RETRY_DELAYS_MS = [200, 600, 1500];
const RETRY_FOR_MS = 10_000;
const TIMEOUT_MS = 4500;
const MOST_THROTTLES = 5;
const LONGEST_PAUSE_MS = 10 * MINUTE_MS;
const MOST_REPLY_BYTES = 2_000_000;

const TRY_LATER = 'Nothing was changed. Try again in a few minutes.';
const TOKEN_REFUSED =
  'Getaround refused the token. Check that it was copied whole, or ask your Getaround account manager for a new one.';
export const THROTTLED = `Getaround is limiting our requests. ${TRY_LATER}`;
export const NOT_UNDERSTOOD = `Getaround’s answer could not be understood. ${TRY_LATER}`;

async function readJson(response: Response): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    bytes += chunk.length;
    if (bytes > MOST_REPLY_BYTES) return undefined;
    chunks.push(chunk);
  }
  try {
    return JSON.parse(Buffer.concat(chunks).toString());
  } catch {
    return undefined;
  }
}

function pauseAskedFor(headers: Headers, throttles: number): number {
  const given = headers.get('retry-after') ?? '';
  const asked = /^\d+$/.test(given) ? Number(given) * 1000 : Date.parse(given) - Date.now();
  return Math.min(LONGEST_PAUSE_MS, Number.isNaN(asked) ? 2000 * 2 ** throttles : Math.max(0, asked));
}

export class GetaroundClient {
  /** Whether the latest answer was a 429. */
  throttled = false;
  private readonly base: URL;

  constructor(private readonly options: ClientOptions) {
    this.base = new URL(options.baseUrl.replace(/\/*$/, '/'));
  }

  /** `address` is a path below the base, or a page address that Getaround gave. */
  async get(address: string, background = false): Promise<Reply> {
    const { pace, signal, retryDelaysMs = RETRY_DELAYS_MS } = this.options;
    const url = this.ownUrl(address, this.base);
    let throttles = 0;
    let retries = 0;
    let spentMs = 0;
    for (;;) {
      await pace.takeTurn(background, signal);
      const leftAt = Date.now();
      const answer = await this.send(url);
      this.throttled = answer?.status === 429;

      if (answer && this.throttled) {
        await pace.pause(pauseAskedFor(answer.headers, throttles));
        if (++throttles > MOST_THROTTLES) throw new PlatformFailure(THROTTLED);
        continue;
      }
      if (answer && answer.status < 500 && answer.status !== 408) return this.interpret(answer, url);

      const delay = retryDelaysMs[retries++];
      spentMs += Date.now() - leftAt + (delay ?? 0);
      if (delay === undefined || spentMs + TIMEOUT_MS > RETRY_FOR_MS) {
        const what = answer ? `is having trouble (error ${answer.status})` : 'could not be reached';
        throw new PlatformFailure(`Getaround ${what}. ${TRY_LATER}`);
      }
      await sleep(delay, undefined, { signal });
    }
  }

  // The token goes along with every request, so no address may lead elsewhere.
  private ownUrl(address: string, from: URL): URL {
    const url = URL.canParse(address, from.href) ? new URL(address, from) : null;
    if (url?.origin === this.base.origin) return url;
    throw new PlatformFailure(`Getaround pointed to another server, which was not followed. ${TRY_LATER}`);
  }

  private async send(url: URL) {
    try {
      const response = await fetch(url, {
        headers: { authorization: `Bearer ${this.options.token}`, accept: 'application/json' },
        redirect: 'manual',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      return { status: response.status, headers: response.headers, body: await readJson(response) };
    } catch {
      return null;
    }
  }

  private interpret(
    { status, headers, body }: { status: number; headers: Headers; body: unknown },
    url: URL,
  ) {
    if (status === 401) throw new PlatformFailure(TOKEN_REFUSED, true);
    if (status === 404) return { found: false, body, next: null };
    if (status >= 300) {
      throw new PlatformFailure(
        `Getaround refused a request (error ${status}). Nothing was changed. If this lasts, ask your account manager to check the token’s access.`,
      );
    }
    const next = /<([^<>]*)>[^<]*?\brel="?next\b/i.exec(headers.get('link') ?? '')?.[1];
    return { found: true, body, next: next ? this.ownUrl(next, url).href : null };
  }
}
