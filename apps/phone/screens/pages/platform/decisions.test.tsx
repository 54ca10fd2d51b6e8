import { fireEvent, screen } from '@testing-library/react-native';
import { refusal } from '@/testing/fake-fleet';
import { aReview, aStatus, pageWith } from '@/testing/platform-records';
import { aBooking, aVehicle } from '@/testing/records';
import { renderApp } from '@/testing/render';

const press = async (name: string | RegExp) =>
  void fireEvent.press(await screen.findByRole('button', { name }));

const clio = aVehicle();
const twingo = aVehicle({ plate: 'EF-456-GH', model: 'Twingo' });
const ours = aBooking({ vehicleId: clio.id });
const theirs = aBooking({
  vehicleId: clio.id,
  clientName: 'Camille Moreau',
  source: 'platform',
  platform: 'getaround',
  status: 'confirmed',
  start: '2025-03-11T21:00:00.000Z',
  end: '2025-03-14T09:00:00.000Z',
  conflictsWith: [ours.id],
});
ours.conflictsWith = [theirs.id];
const records = { vehicles: [clio, twingo], bookings: [ours, theirs] };

test('the bell leads to the inbox, where an item decided elsewhere just goes', async () => {
  const review = aReview();
  let waiting = [review];
  await renderApp('settings', {
    role: 'staff',
    answers: {
      'GET /platform/status': aStatus({ reviewCount: 1 }),
      'GET /reviews': () => pageWith(...waiting),
      [`POST /reviews/${review.id}/resolve`]: () => {
        waiting = [];
        return refusal(404, 'not_found', 'There is no such review.');
      },
    },
  });
  await press('Inbox, 1');
  await press('The car is back');
  expect(await screen.findByText('Someone has already dealt with this')).toBeOnTheScreen();
  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

test('a conflict lists the free vehicles, and says why the two cannot be joined', async () => {
  const freeVehicles = [{ ...twingo, sameCategory: true }];
  const others = [{ booking: ours, freeVehicles, likelyTwin: false, cannotJoin: 'Both are invoiced.' }];
  await renderApp(`bookings/${theirs.id}/conflict`, {
    records,
    answers: { [`GET /bookings/${theirs.id}/conflict`]: { booking: theirs, freeVehicles: [], others } },
  });
  expect(await screen.findByText('Booked twice for 12 hours')).toBeOnTheScreen();
  expect(await screen.findByText('EF-456-GH · Same category')).toBeOnTheScreen();
  expect(screen.getByText('Both are invoiced.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Same rental/ })).toBeNull();
});

test('with no signal, a conflict can still be ended by cancelling one booking', async () => {
  await renderApp(`bookings/${theirs.id}/conflict`, { records });
  expect(await screen.findByText('Free vehicles could not be checked')).toBeOnTheScreen();
  fireEvent.press(screen.getAllByText('Cancel the booking')[0]!);
  await press('Cancel booking');
  expect(await screen.findByText('No conflict left')).toBeOnTheScreen();
});

test('an imported booking shows the platform’s figure, its commission and the payout', async () => {
  const details = {
    ...theirs,
    externalId: '9001',
    via: 'api',
    importedAt: theirs.start,
    vehicleMatch: { by: 'plate', text: 'Matched by its plate' },
    clientMatch: { by: 'created', text: 'Added by the import' },
    amount: 56.01,
    amountIncludesVat: true,
    charges: [{ type: 'drivy_service_fee', label: 'Commission', amount: -14, inRevenue: false }],
    payout: 42.01,
    joins: [],
  };
  await renderApp(`bookings/${theirs.id}`, {
    records,
    answers: { [`GET /bookings/${theirs.id}/platform`]: details },
  });
  for (const shown of ['€56.01', '-€14.00', '€42.01', 'Vehicle: matched by its plate.'])
    expect(await screen.findByText(shown)).toBeOnTheScreen();
});

test('a likely twin can be left out of joining', async () => {
  await renderApp('inbox/twins', { records, answers: { 'GET /platform/twins': pageWith({ ours, theirs }) } });
  expect(await screen.findByRole('button', { name: 'Join 1 pair' })).toBeEnabled();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Same rental' }));
  expect(screen.getByRole('button', { name: 'Join 0 pairs' })).toBeDisabled();
});

test('an imported vehicle can be joined to any other, after a question', async () => {
  await renderApp(`vehicles/${clio.id}/join`, { records });
  await press(/EF-456-GH/);
  expect(await screen.findByText('Is AB-123-CD your EF-456-GH?')).toBeOnTheScreen();
});
