import type { Business, Role } from '@fleet/domain';
import { AxiosError, type AxiosAdapter } from 'axios';
import { createFleet } from '../stores/fleet';
import type { Kind, Records } from '../stores/records';
import { sessionStorageOf } from '../stores/session-storage';
import { TIMING } from '../stores/timing';
import { MemoryPhotos, MemoryStorage } from './memory-ports';
import { aBusiness, nextId, UID } from './records';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  body: unknown;
}

interface Options {
  phase?: 'ready' | 'needsBusiness' | 'signedOut';
  role?: Role;
  business?: Partial<Business>;
  records?: { [K in Kind]?: Records[K][] };
  /** By `'GET /path'`: the answer, or a function of the request. Use `refusal(...)` for an error. */
  answers?: Record<string, unknown>;
}

export const refusal = (status: number, code: string, message: string, rest = {}) => ({
  status,
  error: { code, message, ...rest },
});

const SERVER = 'http://127.0.0.1:4000';
const opened: ReturnType<typeof createFleet>[] = [];

afterEach(async () => {
  for (const fleet of opened.splice(0)) await fleet.store.getState().workspace?.close({ eraseCache: false });
});

/** For drawing screens: the real stores with no network. A request with no given answer finds the device offline. */
export async function fakeFleet({
  phase = 'ready',
  role = 'owner',
  records = {},
  answers = {},
  ...rest
}: Options = {}) {
  const requests: FakeRequest[] = [];
  const adapter: AxiosAdapter = async (config) => {
    const [path = '', search = ''] = (config.url ?? '').split('?');
    const pairs = search.split('&').filter(Boolean);
    const request = {
      method: (config.method ?? '').toUpperCase(),
      path,
      query: Object.fromEntries(pairs.map((pair) => pair.split('=').map(decodeURIComponent))),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);
    const given = answers[`${request.method} ${path}`];
    if (given === undefined) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const data = (typeof given === 'function' ? await given(request) : given) ?? null;
    const isRefusal = typeof data?.status === 'number' && data.error;
    const response = { data, status: isRefusal ? data.status : 200, statusText: '', headers: {}, config };
    if (isRefusal) throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
    return response;
  };

  const ports = {
    storage: new MemoryStorage(),
    secrets: new MemoryStorage(),
    photos: new MemoryPhotos(),
    newId: nextId,
    defaultServer: SERVER,
    adapter,
  };
  const business = phase === 'ready' ? aBusiness(rest.business) : null;
  const account = {
    uid: UID,
    email: 'owner@example.com',
    role: business && role,
    businessId: business?.id ?? null,
  };
  if (phase !== 'signedOut')
    await sessionStorageOf(ports).write({ server: SERVER, token: 't', account, business });

  const fleet = createFleet(ports, { ...TIMING, firstRetryMs: TIMING.longestRetryMs });
  opened.push(fleet);
  await fleet.restore();
  const cache = fleet.store.getState().workspace?.source.cache;
  for (const [kind, rows] of Object.entries(records)) cache?.keep(kind as Kind, rows);
  return { ...fleet, requests };
}
