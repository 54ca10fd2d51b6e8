// Plans against the rows as they are inside the write transaction, so an edit made during the fetch is kept.
import { CLIENT_DEFAULTS, VEHICLE_DEFAULTS, type RentalOutcome } from '@fleet/domain';
import { saveBookings } from '../../bookings/save';
import { editClient } from '../../clients/clients';
import { newClientRow } from '../../clients/rows';
import { inBatches, readInBatches } from '../../db/batches';
import type { Write } from '../../db/scope';
import { vehicleRow } from '../../vehicles/rows';
import { keepUnbooked, withoutBooking } from '../amounts';
import { linkRow, linksByExternalId, saveLink } from '../links';
import type { PlatformRental, RentalBatch } from '../rental';
import type { ClientChanges } from './client-matcher';
import { CROWDED_OUT, crowdedOut } from './crowding';
import { planRental, type Held, type Planning, type RentalPlan } from './plan';
import { loadClientMatcher, loadVehicleMatcher, type Sought } from './queries';
import type { VehicleChanges } from './vehicle-matcher';

export interface Applied {
  outcomes: RentalOutcome[];
  newVehicles: number;
  newClients: number;
  conflicts: number;
}

async function saveVehicles(tx: Write, { created, identified, aliases }: VehicleChanges): Promise<void> {
  await tx.insert(
    'vehicles',
    created.map(({ id, ...car }) => vehicleRow(id, { ...VEHICLE_DEFAULTS, ...car, needsReview: true })),
  );
  for (const { id, externalId } of identified) await tx.patch('vehicles', id, { externalId });
  await tx.insert('vehicleExternalIds', aliases);
}

async function saveClients(tx: Write, source: string, { created, changed, externalIds }: ClientChanges) {
  await inBatches(created, async (batch) => {
    const rows = batch.map(({ id, erased, doNotRent, ...person }) =>
      newClientRow(tx, id, { ...CLIENT_DEFAULTS, ...person }),
    );
    await tx.insert('clients', rows);
  });
  await inBatches(changed, async (batch) => {
    for (const { id, erased, doNotRent, externalId, ...details } of batch) {
      await editClient(tx, id, details);
      await tx.patch('clients', id, { externalId });
    }
  });
  await tx.insert(
    'clientExternalIds',
    externalIds.map((row) => ({ ...row, source })),
  );
}

/** Most syncs name nobody new, and are spared the search for clients. */
function clientsSought(
  { rentals, people = [] }: RentalBatch,
  held: (rental: PlatformRental) => Held,
): Sought {
  const sought: Sought = { people: people.map(({ person }) => person), externalIds: [], clientIds: [] };
  for (const rental of rentals) {
    const { link, booking } = held(rental);
    const { person, erasedClientId } = rental;
    if (link && (person.externalId === null || person.externalId === link.last.personId)) continue;
    sought.people.push(person);
    if (link?.last.personId) sought.externalIds.push(link.last.personId);
    if (booking) sought.clientIds.push(booking.clientId);
    if (erasedClientId) sought.clientIds.push(erasedClientId);
  }
  return sought;
}

async function planBatch(
  tx: Write,
  batch: RentalBatch,
): Promise<{ planning: Planning; plans: RentalPlan[] }> {
  const { platform, via, rentals, people = [] } = batch;
  const known = await linksByExternalId(
    tx,
    platform,
    rentals.map((rental) => rental.externalId),
  );
  const links = new Map(known.map((link) => [link.externalId, link]));
  const rows = await tx.findAll(
    'bookings',
    known.map((link) => link.bookingId),
  );
  const bookings = new Map(rows.map((row) => [row.id, row]));
  const held = ({ externalId }: PlatformRental): Held => {
    const link = links.get(externalId);
    return { link, booking: link && bookings.get(link.bookingId) };
  };
  const vehicles = await loadVehicleMatcher(tx, platform);
  const connection = await tx.from('platformConnections').select('token').executeTakeFirst();
  const planning: Planning = {
    platform,
    via,
    vehicles,
    clients: await loadClientMatcher(tx, platform, clientsSought(batch, held)),
    wording: { ...tx.business, plateOf: (id) => vehicles.plateOf(id) },
    defaultVatBp: tx.business.defaultVatBp,
    connected: Boolean(connection?.token),
  };

  for (const update of people) planning.clients.update(update);
  const plans = await readInBatches(rentals, async (some) =>
    some.map((rental) => planRental(rental, held(rental), planning)),
  );
  return { planning, plans };
}

/** Plans again without any rental that does not fit, so that it leaves no client or vehicle behind. */
async function planWhatFits(tx: Write, batch: RentalBatch) {
  const planned = await planBatch(tx, batch);
  const excess = batch.via === 'api' ? await crowdedOut(tx, planned.plans) : new Set<string>();
  if (excess.size === 0) return { ...planned, skipped: batch.unreadable ?? [] };
  const rentals = batch.rentals.filter(({ externalId }) => !excess.has(externalId));
  const leftOut = [...excess].map((externalId) => ({ externalId, reason: CROWDED_OUT }));
  return {
    ...(await planBatch(tx, { ...batch, rentals })),
    skipped: [...(batch.unreadable ?? []), ...leftOut],
  };
}

async function saveUnbooked(
  tx: Write,
  { platform, rentals, unbooked = [] }: RentalBatch,
  plans: RentalPlan[],
) {
  const deleted = new Set(plans.flatMap(({ outcome }) => (outcome.bookingId ? [] : outcome.externalId)));
  const kept = await tx
    .from('unbookedPayments')
    .select('externalId')
    .where('platform', '=', platform)
    .execute();
  const wasUnbooked = new Set(kept.map(({ externalId }) => externalId));
  await keepUnbooked(tx, platform, [
    ...unbooked,
    // A file, which lists no charges, must not wipe those that the connection read.
    ...rentals
      .filter(({ externalId, charges }) => deleted.has(externalId) && charges.length > 0)
      .map(withoutBooking),
    ...plans.flatMap(({ newLink }) =>
      newLink && wasUnbooked.has(newLink.externalId) && newLink.via === 'api'
        ? { externalId: newLink.externalId, payments: [] }
        : [],
    ),
  ]);
}

/** Turns a source's rentals into bookings, vehicles and clients, giving way to other requests as it goes. */
export async function applyRentals(tx: Write, batch: RentalBatch): Promise<Applied> {
  const { planning, plans, skipped } = await planWhatFits(tx, batch);
  const [vehicles, clients] = [planning.vehicles.changes, planning.clients.changes()];
  const changes = plans.flatMap((plan) => plan.change ?? []);

  await saveVehicles(tx, vehicles);
  await saveClients(tx, batch.platform, clients);
  await saveBookings(tx, changes);
  await inBatches(plans, async (some) => {
    await tx.insert(
      'platformRentals',
      some.flatMap(({ newLink }) => (newLink ? linkRow(newLink) : [])),
    );
    for (const { changedLink } of some) if (changedLink) await saveLink(tx, changedLink);
  });
  await saveUnbooked(tx, batch, plans);

  const written = new Set(changes.map(({ after }) => after?.id));
  const inConflict =
    written.size > 0
      ? await tx.from('bookings').select('id').where('conflictsWith', 'is not', null).execute()
      : [];
  const unreadable = skipped.map((rental): RentalOutcome => ({
    ...rental,
    outcome: 'skipped',
    bookingId: null,
    summary: '',
    changes: [],
  }));
  return {
    outcomes: [...unreadable, ...plans.map((plan) => plan.outcome)],
    newVehicles: vehicles.created.length,
    newClients: clients.created.length,
    conflicts: inConflict.filter(({ id }) => written.has(id)).length,
  };
}
