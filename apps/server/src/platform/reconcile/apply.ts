// Plans against the rows as they are inside the write transaction, so an edit made during the fetch is kept.
import { CLIENT_DEFAULTS, VEHICLE_DEFAULTS, type RentalOutcome } from '@fleet/domain';
import { saveBookings } from '../../bookings/save';
import { editClient } from '../../clients/clients';
import { newClientRow } from '../../clients/rows';
import { inBatches, readInBatches } from '../../db/batches';
import type { Write } from '../../db/scope';
import { vehicleRow } from '../../vehicles/rows';
import { linkRow, linksByExternalId, saveLink, type Link } from '../links';
import type { RentalBatch } from '../rental';
import { ClientMatcher, type ClientChanges } from './client-matcher';
import { planRental, type Planning, type RentalPlan } from './plan';
import { loadClientMatcher, loadVehicleMatcher } from './queries';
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

/** Most syncs name nobody new, and are spared the reading of every client. */
function needsClients({ rentals, people = [] }: RentalBatch, links: ReadonlyMap<string, Link>): boolean {
  return (
    people.length > 0 ||
    rentals.some(({ externalId, person }) => {
      const link = links.get(externalId);
      return !link || (person.externalId !== null && person.externalId !== link.last.personId);
    })
  );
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
  const vehicles = await loadVehicleMatcher(tx, platform);
  const connection = await tx.from('platformConnections').select('token').executeTakeFirst();
  const planning: Planning = {
    platform,
    via,
    vehicles,
    clients: needsClients(batch, links)
      ? await loadClientMatcher(tx, platform, via === 'file')
      : new ClientMatcher(),
    wording: { ...tx.business, plateOf: (id) => vehicles.plateOf(id) },
    defaultVatBp: tx.business.defaultVatBp,
    connected: Boolean(connection?.token),
  };

  for (const update of people) planning.clients.update(update);
  const plans = await readInBatches(rentals, async (some) =>
    some.map((rental) => {
      const link = links.get(rental.externalId);
      return planRental(rental, { link, booking: link && bookings.get(link.bookingId) }, planning);
    }),
  );
  return { planning, plans };
}

/** Turns a source's rentals into bookings, vehicles and clients, giving way to other requests as it goes. */
export async function applyRentals(tx: Write, batch: RentalBatch): Promise<Applied> {
  const { planning, plans } = await planBatch(tx, batch);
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

  const written = new Set(changes.map(({ after }) => after?.id));
  const inConflict =
    written.size > 0
      ? await tx.from('bookings').select('id').where('conflictsWith', 'is not', null).execute()
      : [];
  const unreadable = (batch.unreadable ?? []).map((rental): RentalOutcome => ({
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
