import { randomUUID } from 'node:crypto';
import type {
  Booking,
  Business,
  Client,
  Inspection,
  InspectionKind,
  Invitation,
  Session,
  Vehicle,
} from '@fleet/domain';

export const PASSWORD = 'correct horse battery';
export const ALL_OK = { exterior: 'ok', interior: 'ok', tyres: 'ok', documents: 'ok' } as const;

export interface Answer<Body> {
  status: number;
  /** Parsed if JSON, else a Buffer. */
  body: Body;
  headers: Headers;
}

let platesGiven = 0;

/** Someone who calls the API over HTTP: for tests, the demo and the benchmark. */
export class Caller {
  uid = '';
  email = '';
  businessId = '';

  constructor(
    public url: string,
    public token = '',
  ) {}

  static async signUp(
    url: string,
    given: { email?: string; inviteCode?: string | null } = {},
  ): Promise<Caller> {
    const { email = `${randomUUID()}@example.test`, inviteCode } = given;
    const session = await new Caller(url).post<Session>('/auth/signup', {
      email,
      password: PASSWORD,
      inviteCode,
    });
    return Object.assign(new Caller(url, session.token), {
      email,
      uid: session.uid,
      businessId: session.businessId ?? '',
    });
  }

  /** The owner of a new business in Paris, in euros, at 20%. */
  static async newOwner(url: string, business: object = {}, email?: string): Promise<Caller> {
    const owner = await Caller.signUp(url, { email });
    const profile = {
      name: 'Azur Location',
      legalId: '812 345 678 00019',
      address: '4 rue du Port\n06300 Nice',
      invoicePrefix: 'AZ',
    };
    owner.businessId = (await owner.post<Business>('/businesses', { ...profile, ...business })).id;
    return owner;
  }

  /** Gives the answer whatever its status. */
  async send<Body>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Answer<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: (answersJson ? JSON.parse(bytes.toString()) : bytes) as Body,
    };
  }

  private async succeed<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const answer = await this.send<Body>(method, path, body);
    if (answer.status >= 400)
      throw new Error(`${method} ${path} answered ${answer.status}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  // These give the body, and throw on a refusal.
  get = <Body>(path: string) => this.succeed<Body>('GET', path);
  post = <Body>(path: string, body?: unknown) => this.succeed<Body>('POST', path, body);
  patch = <Body>(path: string, body: unknown) => this.succeed<Body>('PATCH', path, body);
  delete = (path: string, body?: unknown) => this.succeed<unknown>('DELETE', path, body);

  async signIn(): Promise<void> {
    this.token = (await this.post<Session>('/auth/login', { email: this.email, password: PASSWORD })).token;
  }

  async addStaff(email = `${randomUUID()}@example.test`): Promise<Caller> {
    const { inviteCode } = await this.post<Invitation>('/members', { email });
    return Caller.signUp(this.url, { email, inviteCode });
  }

  addVehicle = (given: object = {}) =>
    this.post<Vehicle>('/vehicles', {
      plate: `ZZ-${100 + platesGiven++}-ZZ`,
      make: 'Renault',
      model: 'Clio',
      ...given,
    });

  addClient = (given: object = {}) =>
    this.post<Client>('/clients', { firstName: 'Jean', lastName: 'Dupont', ...given });

  /** 10 to 12 March 2025 at 100.00, with a new vehicle and client unless given; `status` takes it that far. */
  async addBooking({ status = 'pending', ...given }: Partial<Booking> = {}): Promise<Booking> {
    const { id } = await this.post<Booking>('/bookings', {
      vehicleId: given.vehicleId ?? (await this.addVehicle()).id,
      clientId: given.clientId ?? (await this.addClient()).id,
      start: '2025-03-10T09:00:00Z',
      end: '2025-03-12T09:00:00Z',
      priceExVat: 100,
      ...given,
    });
    if (status !== 'pending')
      await this.patch(`/bookings/${id}`, { status: status === 'cancelled' ? status : 'confirmed' });
    if (status === 'active' || status === 'completed')
      await this.inspect(id, 'checkout', { mileage: given.startMileage ?? 1000 });
    if (status === 'completed')
      await this.inspect(id, 'return', { mileage: given.endMileage ?? (given.startMileage ?? 1000) + 200 });
    return this.get<Booking>(`/bookings/${id}`);
  }

  inspect = (bookingId: string, kind: InspectionKind, given: object = {}) =>
    this.post<Inspection>('/inspections', {
      bookingId,
      kind,
      mileage: 1000,
      fuelPct: 100,
      checklist: ALL_OK,
      ...given,
    });
}

/** A multipart body: the fields, then the file. */
export function formWith(
  file: Uint8Array | string,
  fields: Record<string, unknown> = {},
  fileName = 'file',
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    form.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  form.set('file', new Blob([file]), fileName);
  return form;
}
