import { randomUUID } from 'node:crypto';
import { PASSWORD, startApiStandIn, type ApiStandIn, type Caller } from '@fleet/stand-ins/api';
import { AxiosError, getAdapter, type AxiosAdapter, type AxiosResponse } from 'axios';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { MemoryPhotos, MemoryStorage } from '../../testing/memory-ports';
import { recordRead } from '../cache/questions';
import { createFleet, type Fleet } from '../fleet';
import type { Kind } from '../records';
import { TIMING, type Timing } from '../timing';

/** What the network does with one request, named `METHOD /path`. `drop` gives the error of a lost connection. */
export type Network = (
  request: string,
  send: () => Promise<AxiosResponse>,
  drop: () => never,
) => Promise<AxiosResponse>;

export const ONLINE: Network = (_, send) => send();
export const OFFLINE: Network = async (_, __, drop) => drop();
export const LOSES_REPLIES: Network = async (_, send, drop) => send().then(drop, drop);

// Nothing happens by itself unless a test shortens one of these.
const HOUR = 3_600_000;
const STILL: Timing = {
  ...TIMING,
  formWaitMs: HOUR,
  firstRetryMs: HOUR,
  longestRetryMs: HOUR,
  storeAfterMs: HOUR,
};

const http = getAdapter('http');
const devices: Device[] = [];

/** A phone: the app's stores on storage that outlives a restart, behind a network of its own. */
export class Device {
  storage = new MemoryStorage();
  secrets = new MemoryStorage();
  photos = new MemoryPhotos();
  network = ONLINE;
  requests: string[] = [];
  fleet!: Fleet;

  constructor(
    private readonly server: string,
    private readonly timing: Partial<Timing> = {},
  ) {
    devices.push(this);
  }

  static async of(person: Caller, timing?: Partial<Timing>) {
    const device = new Device(person.url, timing);
    await device.restart();
    await device.signIn(person);
    await device.sync();
    return device;
  }

  get session() {
    return this.fleet.store.getState();
  }
  get workspace() {
    return this.session.workspace!;
  }
  get saving() {
    return this.workspace.saving;
  }
  get view() {
    return this.workspace.view.getState();
  }
  get tables() {
    return this.view.tables;
  }
  get writes() {
    return this.workspace.queue.writes;
  }

  signIn = ({ email }: Caller) => this.fleet.actions.signIn({ email, password: PASSWORD });
  stop = async () => this.session.workspace?.close({ eraseCache: false });
  open = (kind: Kind, id: string) => recordRead(this.workspace.source, kind, id).load();

  /** Twice, since the first may only find that the network is back. */
  async sync() {
    await this.workspace.sync();
    await this.workspace.sync();
  }

  /** As if the app were killed: only what has been stored is left. */
  async restart() {
    if (this.fleet) await this.stop();
    const adapter: AxiosAdapter = (config) => {
      const request = `${config.method?.toUpperCase()} ${config.url}`;
      this.requests.push(request);
      const drop = () => {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      };
      return this.network(request, () => http({ ...config, proxy: false }), drop);
    };
    const { storage, secrets, photos } = this;
    const ports = { storage, secrets, photos, adapter, newId: randomUUID, defaultServer: this.server };
    this.fleet = createFleet(ports, { ...STILL, ...this.timing });
    await this.fleet.restore();
  }

  /** Leaves a picture in the system's cache folder, as the camera does. */
  async takePhoto(background: string, damageIndex = 0) {
    const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background } })
      .jpeg()
      .toBuffer();
    const uri = `cache:${background}`;
    this.photos.sources.set(uri, new Uint8Array(jpeg));
    return { uri, damageIndex };
  }
}

/** One server for the file; each test makes its own business. */
export function standInForFile(): () => ApiStandIn {
  let server: ApiStandIn;
  beforeAll(async () => void (server = await startApiStandIn()));
  afterEach(async () => {
    server.faults = {};
    await Promise.all(devices.splice(0).map((device) => device.stop()));
  });
  afterAll(() => server.close());
  return () => server;
}
