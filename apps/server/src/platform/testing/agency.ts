import { DAY_MS, toIso } from '@fleet/domain';
import type {
  Booking,
  Client,
  PlatformConnection,
  PlatformDetails,
  Review,
  SyncRun,
  Vehicle,
} from '@fleet/domain';
import { formWith, type Caller } from '@fleet/stand-ins/api';
import { GetaroundStandIn, type Rental } from '@fleet/stand-ins/getaround';
import { afterAll, afterEach, beforeAll, beforeEach, expect, vi } from 'vitest';
import type { Environment } from '../../settings';
import { useServer } from '../../testing/server';

const NOON_TODAY = Math.floor(Date.now() / DAY_MS) * DAY_MS + DAY_MS / 2;

/** Noon UTC, so many days from today. */
export const inDays = (days: number): string => toIso(NOON_TODAY + days * DAY_MS);
export const during = (from: number, to: number) => ({ starts_at: inDays(from), ends_at: inDays(to) });
export const between = (from: number, to: number) => ({ start: inDays(from), end: inDays(to) });

export const eventually = <Result>(check: () => Promise<Result>) =>
  vi.waitFor(check, { timeout: 30_000, interval: 25 });

/** A business as its owner sees it through the API. */
export class Agency {
  constructor(
    readonly owner: Caller,
    readonly getaround: GetaroundStandIn,
  ) {}

  connect = (settings: object = {}) =>
    this.owner.patch<PlatformConnection>('/platform/connection', {
      token: this.getaround.token,
      webhookSecret: this.getaround.webhookSecret,
      ...settings,
    });

  connection = () => this.owner.get<PlatformConnection>('/platform/connection');

  /** Gives the run once it has ended, however slow the machine. */
  async sync(): Promise<SyncRun> {
    const { id } = await this.owner.post<SyncRun>('/platform/sync');
    return eventually(async () => {
      const run = await this.owner.get<SyncRun>(`/sync-runs/${id}`);
      expect(run.status).not.toBe('running');
      return run;
    });
  }

  idle = () => eventually(async () => expect((await this.connection()).runningSyncId).toBeNull());

  /** Sends a signed event, and waits for the run that it starts. */
  async event(type: string, data: Record<string, unknown>): Promise<void> {
    const address = `${this.owner.url}/platform/webhooks/${this.owner.businessId}`;
    expect(await this.getaround.sendEvent(address, type, data)).toBe(200);
    await this.idle();
  }

  private async all<Item>(path: string): Promise<Item[]> {
    return (await this.owner.get<{ items: Item[] }>(`${path}limit=5000`)).items;
  }

  bookings = () => this.all<Booking>('/bookings?order=oldest&');
  vehicles = () => this.all<Vehicle>('/vehicles?archived=true&');
  clients = () => this.all<Client>('/clients?archived=true&');
  everything = () => Promise.all([this.bookings(), this.vehicles(), this.clients()]);
  reviews = async (kind?: Review['kind']) =>
    (await this.all<Review>('/reviews?')).filter((review) => !kind || review.kind === kind);

  async bookingOf(rental: Pick<Rental, 'id'> | string): Promise<Booking> {
    const externalId = typeof rental === 'string' ? rental : String(rental.id);
    const found = (await this.bookings()).filter((booking) => booking.externalId === externalId);
    expect(found).toHaveLength(1);
    return found[0]!;
  }

  detailsOf = async (rental: Pick<Rental, 'id'> | string) =>
    this.owner.get<PlatformDetails>(`/bookings/${(await this.bookingOf(rental)).id}/platform`);

  edit = async (rental: Pick<Rental, 'id'> | string, changes: object) =>
    this.owner.patch<Booking>(`/bookings/${(await this.bookingOf(rental)).id}`, changes);

  async decide(kind: Review['kind'], choice: string) {
    const [review] = await this.reviews(kind);
    expect(review?.choices).toContain(choice);
    return this.owner.post<{ joinIds: string[] }>(`/reviews/${review?.id}/resolve`, { choice });
  }

  upload = (file: Uint8Array | string, fields: Record<string, unknown> = {}) =>
    this.owner.send<SyncRun>('POST', '/platform/import', formWith(file, fields));
}

/** A server and a Getaround stand-in for a test file, which is emptied before each test. */
export function usePlatform(settings: Environment = {}) {
  const getaround = new GetaroundStandIn({ empty: true });
  beforeAll(() => getaround.listen());
  const server = useServer(() => ({ GETAROUND_URL: getaround.url, ...settings }));
  const agencies: Agency[] = [];
  const disconnectAll = async () => {
    for (const agency of agencies.splice(0)) await agency.connect({ token: null });
  };
  beforeEach(() => getaround.reset());
  afterEach(disconnectAll);
  afterAll(() => getaround.close());

  async function newAgency(business: object = {}, connection: object | null = {}): Promise<Agency> {
    const agency = new Agency(await server.newOwner(business), getaround);
    agencies.push(agency);
    if (connection) await agency.connect(connection);
    return agency;
  }
  return { server, getaround, newAgency, disconnectAll };
}
