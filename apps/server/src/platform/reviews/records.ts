// Vehicles that an import added, and clients who may be one person.
import { DUPLICATE_REASON_LABELS, fullName } from '@fleet/domain';
import { markNotTheSame, type OpenPair } from '../../clients/duplicates';
import { mergeClients } from '../../clients/merge';
import type { ClientRow } from '../../clients/tables';
import type { Scope } from '../../db/scope';
import { choice, type Matter } from './matter';

export async function vehicleMatters(scope: Scope): Promise<Matter[]> {
  const flagged = await scope
    .from('vehicles')
    .selectAll()
    .where('needsReview', '=', 1)
    .where('archived', '=', 0)
    .execute();
  return flagged.map(({ id, plate, make, model }) => ({
    id: `vehicle_${id}`,
    kind: 'new_vehicle',
    at: 0,
    vehicleId: id,
    choices: [
      choice(['keep', 'Keep it as it is', 'neutral'], (tx) => tx.patch('vehicles', id, { needsReview: 0 })),
    ],
    words: () => ({
      title: `New vehicle: ${plate}`,
      explanation: `An import added this ${make} ${model}, as no vehicle had its plate. Complete its details, or join it to one that you already have.`,
    }),
  }));
}

/** Enough to tell two namesakes apart. */
function describe(client: ClientRow): string {
  const bookings = `${client.bookingCount} booking${client.bookingCount === 1 ? '' : 's'}`;
  return `${fullName(client)} (${[client.phone ?? client.email, bookings].filter(Boolean).join(', ')})`;
}

export const DUPLICATE_PREFIX = 'duplicate_';

export const duplicateMatter = (scope: Scope, { ids, reasons }: OpenPair): Matter => ({
  id: DUPLICATE_PREFIX + ids.join('_'),
  kind: 'possible_duplicate',
  at: reasons.length,
  clientId: ids[0],
  otherId: ids[1],
  choices: [
    {
      choice: 'merge',
      label: 'Same person: merge',
      tone: 'primary',
      carryOut: async (tx) => ({ mergeId: (await mergeClients(tx, ids[0], { otherId: ids[1] })).mergeId }),
    },
    choice(['different', 'Different people', 'neutral'], (tx) => markNotTheSame(tx, ids)),
  ],
  words: async () => {
    const names = (await scope.findAll('clients', ids)).map(describe);
    const shared = reasons.map((reason) => DUPLICATE_REASON_LABELS[reason].toLowerCase()).join(', ');
    return { title: 'Are these the same client?', explanation: `${names.join(' and ')}: ${shared}.` };
  },
});
