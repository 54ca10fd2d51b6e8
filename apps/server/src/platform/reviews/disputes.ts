// A field that changed on the platform and could not simply be taken.
import { fullName } from '@fleet/domain';
import type { BookingValues } from '../../bookings/tables';
import type { Dispute } from '../links';
import { holdersOf } from '../reconcile/queries';
import { agreeOn, columnsOf, valuesOf } from '../reconcile/three-way';
import { FIELD_LABELS, showField } from '../reconcile/wording';
import type { Asked, Body } from './asked';

async function driverOf({ scope, link }: Asked) {
  const [holderId] = (await holdersOf(scope, link.platform, [link.last.personId ?? ''])).values();
  return holderId === undefined ? undefined : scope.find('clients', holderId);
}

export async function disputeAbout(field: Dispute, asked: Asked): Promise<Body | null> {
  const { link, booking, wording, source, rental, answer } = asked;
  const driver = field === 'client' ? await driverOf(asked) : undefined;
  const theirs = { ...booking, ...valuesOf({ ...link, clientId: driver?.id ?? booking.clientId }) };
  const vehicleIsGone = field === 'vehicle' && !wording.plateOf(theirs.vehicleId);
  if (agreeOn(field, booking, theirs) || vehicleIsGone) return null;

  const locked = booking.invoiceId !== null && (field === 'price' || field === 'client');
  const show = (values: BookingValues, person = booking) =>
    field === 'client' ? fullName(person) : (showField(field, values, wording) ?? '');
  const label = FIELD_LABELS[field];
  const reason = field === 'status' ? 'It is already under way or over here.' : 'It was changed here too.';
  const invoiced = locked
    ? 'It is invoiced: void the invoice to take the new value.'
    : 'It is invoiced, and the invoice stays as it is.';
  return {
    kind: 'disputed_field',
    choices: [
      ...(locked ? [] : [answer(['take_theirs', `Use ${source}’s`, 'primary'], columnsOf(field, theirs))]),
      answer(['keep_ours', 'Keep ours', 'neutral']),
    ],
    words: () => ({
      title: field === 'status' ? `${source} cancelled this rental` : `${label} changed on ${source}`,
      explanation: `${rental} ${booking.invoiceId ? invoiced : reason}`,
      dispute: { field, label, ours: show(booking), theirs: show(theirs, { ...booking, ...driver }) },
    }),
  };
}
