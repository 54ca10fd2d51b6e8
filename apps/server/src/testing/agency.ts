import { formWith, type Caller } from '@fleet/stand-ins/api';
import type { GetaroundStandIn } from '@fleet/stand-ins/getaround';
import type { Connection } from '../db/database';
import { photoOf } from './photo';

/** Details that must show nowhere but in their own business. */
export const PRIVATE = {
  lastName: 'Confidentielle',
  email: 'private@example.test',
  phone: '+33699887766',
  licenceNumber: 'SECRET4242',
};

/** Gives a business one of every kind of record, and answers with their ids. */
export async function fillAgency(owner: Caller, getaround: GetaroundStandIn) {
  const idOf = async (path: string) => (await owner.get<{ items: { id: string }[] }>(path)).items[0]!.id;
  const client = await owner.addClient(PRIVATE);
  const booking = await owner.addBooking({ status: 'confirmed', clientId: client.id });
  const inspection = await owner.inspect(booking.id, 'checkout', { damages: [{ zone: 'Front' }] });
  const photo = await owner.post<{ path: string }>(
    `/inspections/${inspection.id}/photos`,
    formWith(await photoOf(1).toBuffer(), { damageIndex: 0 }),
  );
  const invoice = await owner.post<{ id: string; pdfPath: string }>(`/bookings/${booking.id}/invoice`);
  await owner.get(invoice.pdfPath);
  const { mergeId } = await owner.post<{ mergeId: string }>(`/clients/${client.id}/merge`, {
    otherId: (await owner.addClient()).id,
  });
  const member = await owner.post<{ id: string }>('/members', { email: 'invited@example.test' });

  await owner.patch('/platform/connection', {
    token: getaround.token,
    webhookSecret: getaround.webhookSecret,
    autoSync: false,
    historyFrom: new Date().toISOString().slice(0, 10),
  });
  const run = await owner.post<{ id: string }>('/platform/sync');
  const { items } = await owner.get<{ items: { id: string }[] }>('/bookings?source=platform');
  const { joinId } = await owner.post<{ joinId: string }>(`/bookings/${(await owner.addBooking()).id}/join`, {
    otherId: items[0]!.id,
  });

  const ids = {
    business: owner.businessId,
    member: member.id,
    vehicle: booking.vehicleId,
    client: client.id,
    booking: booking.id,
    imported: items[1]!.id,
    inspection: inspection.id,
    invoice: invoice.id,
    merge: mergeId,
    run: run.id,
    join: joinId,
    review: await idOf('/reviews'),
  };
  return { ids, photoPath: photo.path, pdfPath: invoice.pdfPath };
}

/** Every row of every table, or of one business, in a steady order. */
export async function allRows(db: Connection, businessId?: string): Promise<Record<string, string[]>> {
  const rows: Record<string, string[]> = {};
  for (const { name, columns } of await db.introspection.getTables()) {
    const all = db.selectFrom(name as 'bookings').selectAll();
    if (businessId && !columns.some((column) => column.name === 'businessId')) continue;
    const found = await (businessId ? all.where('businessId', '=', businessId) : all).execute();
    rows[name] = found.map((row) => JSON.stringify(row)).sort();
  }
  return rows;
}
