import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { MINUTE_MS, toIso } from '@fleet/domain';
import { Account } from './account';
import { answer, refusal, type Answer, type Reading } from './endpoints';

const BASE_PATH = '/owner/v1';

export interface GetaroundOptions extends Partial<Reading> {
  port?: number;
  token?: string;
  webhookSecret?: string;
  /** Requests beyond this in any minute get a 429. The real limit is 100. */
  ratePerMin?: number;
  /** Starts with no rentals, in place of the two samples. */
  empty?: boolean;
}

export interface Fault {
  /** Only requests whose path matches. */
  path?: RegExp;
  /** Lets this many matching requests through first. */
  after?: number;
  /** How many requests it affects; all of them unless given. */
  times?: number;
  /** What to send in place of the right answer, or `drop` to cut the connection. */
  reply?: Answer | 'drop';
  /** Runs before the answer is sent, and holds it back until it resolves. */
  meanwhile?: () => unknown;
}

/** Getaround's Owner API on loopback. Change its data at any time; nothing is cached. */
export class GetaroundStandIn extends Account implements Reading {
  /** For `GETAROUND_URL`. */
  url = '';
  token = '';
  webhookSecret = '';
  dateFilter: Reading['dateFilter'] = 'booked';
  cancelledRentals: Reading['cancelledRentals'] = 'kept';
  mostPerPage = 100;
  /** Every request so far; `path` is what follows `/owner/v1`, without the query. */
  requests: { path: string; at: number }[] = [];
  private faults: (Fault & { after: number; times: number })[] = [];
  private readonly server = createServer((request, response) => void this.serve(request, response));

  constructor(private readonly options: GetaroundOptions) {
    super();
    this.reset();
  }

  /** Back to how it started. */
  reset(): void {
    const { options } = this;
    this.clear();
    this.heal();
    this.requests = [];
    this.token = options.token ?? 'stand-in-token';
    this.webhookSecret = options.webhookSecret ?? 'stand-in-webhook-secret';
    this.dateFilter = options.dateFilter ?? 'booked';
    this.cancelledRentals = options.cancelledRentals ?? 'kept';
    this.mostPerPage = options.mostPerPage ?? 100;
    if (!options.empty) this.addSampleRentals();
  }

  async listen(): Promise<void> {
    await once(this.server.listen(this.options.port ?? 0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}${BASE_PATH}`;
  }

  async close(): Promise<void> {
    const closed = once(this.server.close(), 'close');
    this.server.closeAllConnections();
    await closed;
  }

  count(path = /./): number {
    return this.requests.filter((request) => path.test(request.path)).length;
  }

  inject(fault: Fault): void {
    this.faults.push({ ...fault, after: fault.after ?? 0, times: fault.times ?? Infinity });
  }

  heal(): void {
    this.faults = [];
  }

  /** A webhook's body and headers, signed. */
  event(type: string, data: Record<string, unknown>): { body: string; headers: Record<string, string> } {
    const body = JSON.stringify({ type, data, occurred_at: toIso(Date.now()) });
    const signature = `sha1=${createHmac('sha1', this.webhookSecret).update(body).digest('hex')}`;
    return { body, headers: { 'content-type': 'application/json', 'x-drivy-signature': signature } };
  }

  /** Posts an event to our server, and gives the status of the answer. */
  async sendEvent(webhookUrl: string, type: string, data: Record<string, unknown>): Promise<number> {
    const response = await fetch(webhookUrl, { method: 'POST', ...this.event(type, data) });
    await response.arrayBuffer();
    return response.status;
  }

  private faultFor(path: string): Fault | undefined {
    return this.faults.find(
      (fault) => (fault.path?.test(path) ?? true) && fault.after-- <= 0 && fault.times-- > 0,
    );
  }

  private rightAnswer(request: IncomingMessage, url: URL, path: string): Answer {
    const oldestAllowed = this.requests.at(-1 - (this.options.ratePerMin ?? Infinity));
    if (oldestAllowed && Date.now() - oldestAllowed.at < MINUTE_MS) return refusal(429, 'Too many requests');
    if (request.headers.authorization !== `Bearer ${this.token}`) return refusal(401, 'Unauthorized');
    if (request.headers.accept !== 'application/json') return refusal(406, 'Accept application/json');
    if (request.method !== 'GET' || !url.pathname.startsWith(BASE_PATH)) return refusal(404, 'Not found');
    return answer(this, this, path, url);
  }

  private async serve(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const url = new URL(request.url ?? '', this.url);
    const path = url.pathname.slice(BASE_PATH.length);
    this.requests.push({ path, at: Date.now() });
    const fault = this.faultFor(path);
    await fault?.meanwhile?.();
    const reply = fault?.reply ?? this.rightAnswer(request, url, path);
    if (reply === 'drop') return void response.destroy();
    response.writeHead(reply.status, { 'content-type': 'application/json', ...reply.headers });
    response.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body ?? {}));
  }
}

export async function startGetaround(options: GetaroundOptions = {}): Promise<GetaroundStandIn> {
  const standIn = new GetaroundStandIn(options);
  await standIn.listen();
  return standIn;
}
