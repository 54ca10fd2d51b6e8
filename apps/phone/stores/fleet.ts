import type { Account, Business, Credentials, NewBusiness, Session } from '@fleet/domain';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../services/api';
import { ApiError, asApiError } from '../services/api-error';
import type { Ports } from '../services/ports';
import { serverAddressSchema } from '../services/server-address';
import { sessionStorageOf, type SignedIn } from './session-storage';
import { TIMING, type Timing } from './timing';
import { openWorkspace, type Workspace } from './workspace';

export interface SessionState {
  phase: 'loading' | 'signedOut' | 'needsBusiness' | 'ready';
  server: string;
  account: Account | null;
  /** The server ended the last session. */
  expired: boolean;
  /** Outlives its session, closed, because screens render once more on their way out. */
  workspace: Workspace | null;
}

const addressError = (message: string) =>
  new ApiError({ code: 'invalid', message, fields: { server: message } });

/** The app's data on one device: the session, and the workspace that it opens. */
export function createFleet(ports: Ports, timing: Timing = TIMING) {
  const stored = sessionStorageOf(ports);
  const store = createStore<SessionState>(() => ({
    phase: 'loading',
    server: ports.defaultServer,
    account: null,
    expired: false,
    workspace: null,
  }));
  let current: SignedIn | null = null;
  let restoring: Promise<void> | undefined;

  const expire = (token?: string) => () => {
    if (token && token === current?.token) void leave({ expired: true });
  };

  function apiWith(token?: string) {
    const { server } = store.getState();
    if (!server) throw addressError('Enter the address of your server.');
    return createApi({ server, token, adapter: ports.adapter, onUnauthorized: expire(token) });
  }

  async function enter(session: SignedIn): Promise<void> {
    const { server, token, account, business } = session;
    await store.getState().workspace?.close({ eraseCache: false });
    current = session;
    if (!business) return store.setState({ phase: 'needsBusiness', server, account, expired: false });
    const author = { uid: account.uid, email: account.email, business };
    const workspace = await openWorkspace({
      ports,
      timing,
      server,
      token,
      author,
      onUnauthorized: expire(token),
    });
    store.setState({ phase: 'ready', server, account, expired: false, workspace });
  }

  /** Asks the server who a token belongs to, and opens their business. */
  async function adopt(token: string): Promise<void> {
    const api = apiWith(token);
    const account = await api<Account>('GET', '/auth/me');
    const business = account.businessId
      ? await api<Business>('GET', `/businesses/${account.businessId}`)
      : null;
    const session = { server: store.getState().server, token, account, business };
    await stored.write(session);
    await enter(session);
  }

  async function leave({ expired }: { expired: boolean }): Promise<void> {
    current = null;
    await Promise.all([store.getState().workspace?.close({ eraseCache: true }), stored.clear()]);
    store.setState({ phase: 'signedOut', account: null, expired });
  }

  async function authenticate(path: string, credentials: Credentials): Promise<void> {
    await adopt((await apiWith()<Session>('POST', path, { body: credentials })).token);
  }

  /** An earlier try may have gone through unanswered, in which case there is a business to open. */
  async function gainBusiness(path: string, body: unknown): Promise<void> {
    const token = current?.token ?? '';
    try {
      await apiWith(token)('POST', path, { body });
    } catch (error) {
      if (!asApiError(error).isRefusal) throw error;
      if (!(await apiWith(token)<Account>('GET', '/auth/me')).businessId) throw error;
    }
    await adopt(token);
  }

  const actions = {
    async setServer(address: string): Promise<void> {
      const { data: server, error } = serverAddressSchema.safeParse(address);
      if (!server) throw addressError(error?.issues[0]?.message ?? '');
      if (server === store.getState().server) return;
      if (current) await actions.signOut();
      await stored.writeServer(server);
      store.setState({ server });
    },
    signUp: (credentials: Credentials) => authenticate('/auth/signup', credentials),
    signIn: (credentials: Credentials) => authenticate('/auth/login', credentials),
    async signOut(): Promise<void> {
      // Signing out works offline too; the token is then forgotten here and expires there.
      if (current) apiWith(current.token)('POST', '/auth/logout').catch(() => {});
      await leave({ expired: false });
    },
    requestReset: async (email: string) => apiWith()<undefined>('POST', '/auth/reset', { body: { email } }),
    confirmReset: async (body: { code: string; password: string }) =>
      apiWith()<undefined>('POST', '/auth/reset/confirm', { body }),
    join: (inviteCode: string) => gainBusiness('/auth/join', { inviteCode }),
    createBusiness: (business: NewBusiness) => gainBusiness('/businesses', business),
    async deleteBusiness(password: string): Promise<void> {
      const { workspace } = store.getState();
      await apiWith(current?.token)('DELETE', `/businesses/${current?.business?.id}`, { body: { password } });
      await workspace?.queue.remove(workspace.queue.writes);
      await actions.signOut();
    },
  };

  async function restore(): Promise<void> {
    const session = await stored.read();
    if (session) await enter(session);
    else store.setState({ phase: 'signedOut', server: await stored.readServer() });
  }

  return {
    store,
    actions,
    /** Opens the stored session, with no need of a network. */
    restore: () => (restoring ??= restore()),
  };
}
export type Fleet = ReturnType<typeof createFleet>;
