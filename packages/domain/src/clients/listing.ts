import { fold } from '../folding';
import { fromCents, toCents } from '../money';
import { dayAt } from '../time';
import {
  CLIENT_FILTERS,
  type Client,
  type ClientCounts,
  type ClientFilter,
  type ClientSearch,
  type ClientSort,
} from './schemas';
import { clientRanker, clientSearchText, MATCH_RANKS, NO_MATCH, type SearchText } from './search';
import { lastLicensedDay } from './warnings';

/** What the list needs of a client, worked out once. The server and the phone both search these. */
export interface ClientListing extends SearchText {
  id: string;
  sortName: string;
  spentCents: number;
  owedCents: number;
  /** 0 with no rental. */
  lastRentalAt: number;
  /** The last day on which the licence is in order; empty when it is missing or a booking outlasts it. */
  licensedUntil: string;
  renting: boolean;
  doNotRent: boolean;
  platform: boolean;
  archived: boolean;
}

export function clientListing(client: Client, timeZone: string): ClientListing {
  const { name, all } = clientSearchText(client);
  return {
    id: client.id,
    name,
    all,
    sortName: [fold(client.lastName), fold(client.firstName)].join('  '),
    spentCents: toCents(client.totals.spent),
    owedCents: toCents(client.totals.owed),
    lastRentalAt: client.lastRentalAt ? Date.parse(client.lastRentalAt) : 0,
    licensedUntil: lastLicensedDay(client, timeZone),
    renting: client.rentingNow,
    doNotRent: client.doNotRent !== null,
    platform: client.fromPlatform,
    archived: client.archived,
  };
}

const PASSES: Record<ClientFilter, (listing: ClientListing, today: string) => boolean> = {
  renting: (listing) => listing.renting,
  owes: (listing) => listing.owedCents > 0,
  licence: (listing, today) => listing.licensedUntil < today,
  doNotRent: (listing) => listing.doNotRent,
  platform: (listing) => listing.platform,
  archived: (listing) => listing.archived,
};

export type ListingPlace = Pick<ClientListing, 'id' | 'sortName' | 'spentCents' | 'lastRentalAt'>;

const compareText = (a: string, b: string) => (a < b ? -1 : Number(a > b));
const byName = (a: ListingPlace, b: ListingPlace) =>
  compareText(a.sortName, b.sortName) || compareText(a.id, b.id);

export const CLIENT_ORDER: Record<ClientSort, (a: ListingPlace, b: ListingPlace) => number> = {
  name: byName,
  lastRental: (a, b) => b.lastRentalAt - a.lastRentalAt || byName(a, b),
  spent: (a, b) => b.spentCents - a.spentCents || byName(a, b),
};

/** Ranks as `clientRanker` does, among the clients that the search's filters let through. */
export function listingRanker({ q = '', filter, archived }: ClientSearch, today: string) {
  const rankOf = clientRanker(q);
  const passes = filter && PASSES[filter];
  const withArchived = archived || filter === 'archived';
  return (listing: ClientListing): number =>
    (listing.archived && !withArchived) || (passes && !passes(listing, today)) ? NO_MATCH : rankOf(listing);
}

export type ListCounts = Omit<ClientCounts, 'duplicates'>;

export function countListings(listings: readonly ClientListing[], today: string): ListCounts {
  const filters = { renting: 0, owes: 0, licence: 0, doNotRent: 0, platform: 0, archived: 0 };
  let owedCents = 0;
  for (const listing of listings) {
    if (listing.archived) {
      filters.archived += 1;
      continue;
    }
    for (const filter of CLIENT_FILTERS) if (PASSES[filter](listing, today)) filters[filter] += 1;
    owedCents += listing.owedCents;
  }
  return { all: listings.length - filters.archived, filters, owed: fromCents(owedCents) };
}

type HeldListing = ClientListing & { client: Client; timeZone: string };
const listingByClient = new WeakMap<Client, HeldListing>();

function heldListing(client: Client, timeZone: string): HeldListing {
  let listing = listingByClient.get(client);
  if (listing?.timeZone !== timeZone) {
    listing = Object.assign(clientListing(client, timeZone), { client, timeZone });
    listingByClient.set(client, listing);
  }
  return listing;
}

/** What `GET /clients` answers, for the clients at hand. Each client object is folded only once. */
export function searchClients(
  clients: readonly Client[],
  search: ClientSearch,
  timeZone: string,
  now = Date.now(),
): Client[] {
  const rankOf = listingRanker(search, dayAt(now, timeZone));
  const ranks = Array.from({ length: MATCH_RANKS }, (): HeldListing[] => []);
  for (const client of clients) {
    const listing = heldListing(client, timeZone);
    const rank = rankOf(listing);
    if (rank !== NO_MATCH) ranks[rank]?.push(listing);
  }
  return ranks
    .flatMap((matches) => matches.sort(CLIENT_ORDER[search.sort ?? 'name']))
    .map((listing) => listing.client);
}

/** What `GET /clients/counts` answers, for the clients at hand. */
export const countClients = (clients: readonly Client[], timeZone: string, now = Date.now()): ListCounts =>
  countListings(
    clients.map((client) => heldListing(client, timeZone)),
    dayAt(now, timeZone),
  );
