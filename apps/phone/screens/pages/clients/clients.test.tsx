import { clientTotals } from '@fleet/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { aBooking, aClient, aVehicle } from '@/testing/records';
import { renderApp } from '@/testing/render';

const clio = aVehicle();
const helene = aClient({
  firstName: 'Hélène',
  lastName: 'Lefèvre',
  phone: '+33612345678',
  email: 'helene?cc=x@example.test',
  licenceNumber: '12AB34567',
  bookingCount: 2,
});
const bookings = ['2025', '2024'].map((year) =>
  aBooking({
    clientId: helene.id,
    vehicleId: clio.id,
    status: 'completed',
    start: `${year}-03-10T09:00:00.000Z`,
    end: `${year}-03-12T09:00:00.000Z`,
  }),
);
helene.totals = clientTotals(bookings, []);
const jean = aClient({
  doNotRent: { reason: 'Never paid', by: 'ana@example.test', at: '2025-03-01T09:00:00Z' },
});
const records = { vehicles: [clio], clients: [helene, jean], bookings };

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

test('offline, the list searches and filters the clients on the device', async () => {
  await renderApp('clients', { records });
  await expectText('2 clients');
  type('Search clients', 'lefevre hel');
  await expectText('1 client');
  await expectText('€240.00');
  expect(screen.queryByText('Jean Dupont')).toBeNull();

  await press('Clear search');
  fireEvent.press(await screen.findByRole('radio', { name: 'Do not rent · 1' }));
  await expectText('Jean Dupont');
  expect(screen.queryByText('Hélène Lefèvre')).toBeNull();
});

test('a list that the server leaves uncounted does not pass its first page off as the total', async () => {
  const answers = { 'GET /clients': { items: [helene, jean], next: 'more' } };
  await renderApp('clients', { records, answers });
  await expectText('2+ clients');
});

test('offline, the page sums the history that the device holds, and a tile opens its rows', async () => {
  await renderApp(`clients/${helene.id}`, { records });
  expect(await screen.findByLabelText('2024 · 1 rental · €120.00')).toBeOnTheScreen();
  expect(screen.queryByText('This list may be incomplete')).toBeNull();
  fireEvent.press(screen.getByRole('tab', { name: 'Insights' }));
  await expectText('€120.00 · 2 days');
  await press('Days: 4');
  expect(await screen.findAllByText('2 days')).toHaveLength(2);
});

test('offline, a history that the device holds only in part says so and gives no subtotal', async () => {
  await renderApp(`clients/${helene.id}`, { records: { ...records, bookings: bookings.slice(0, 1) } });
  await expectText('This list may be incomplete');
  expect(screen.getByLabelText('2025')).toBeOnTheScreen();
  expect(screen.getByLabelText('Days: —')).toBeOnTheScreen();
});

test('call, text and e-mail open the device’s apps, with the address kept an address', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp(`clients/${helene.id}`, { records });
  for (const action of ['Call', 'Text', 'E-mail']) await press(action);
  expect(openURL.mock.calls.flat()).toEqual([
    'tel:+33612345678',
    'sms:+33612345678',
    'mailto:helene%3Fcc%3Dx@example.test',
  ]);
});

test('the form warns of a duplicate, and a client saved offline opens at once', async () => {
  await renderApp('client-form', { records });
  type('First name', 'Marie');
  type('Last name', 'Roux');
  type('Licence number', '12 ab-34567');
  await expectText('Same licence');
  await press('Save');
  await expectText('No bookings yet');
});

test('a mark set offline shows with its author, and staff cannot erase', async () => {
  await renderApp(`clients/${helene.id}`, { records, role: 'staff' });
  await press('More');
  await expectText('Export their data');
  expect(screen.queryByText('Erase personal details')).toBeNull();
  await press(/Mark do not rent/);
  type('Reason', 'Smoked in the car');
  await press('Mark do not rent');
  await expectText(/^Smoked in the car \(owner@example.com, /);
});

test('offline, booking a marked client from the picker still takes a confirmation', async () => {
  await renderApp(`booking-form?vehicleId=${clio.id}`, { records });
  await press('Client: Choose or add');
  await press(/Jean Dupont/);
  await expectText(/^Never paid/);
  type('Price excluding VAT', '100');
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Book anyway' })).toBeOnTheScreen();
});

test('a suspected pair leads to a merge that sends the chosen values', async () => {
  const pair = { ids: [helene.id, jean.id], reasons: ['phone'], clients: [helene, jean] };
  const preview = {
    client: helene,
    other: jean,
    values: helene,
    choices: ['firstName', 'lastName'],
    notes: '',
    totals: helene.totals,
    moves: { bookings: 0, invoices: 0 },
  };
  const { requests } = await renderApp('client-duplicates', {
    records,
    answers: {
      'GET /clients/duplicates': { items: [pair], next: null, total: 1 },
      [`GET /clients/${helene.id}/merge-preview`]: preview,
      [`POST /clients/${helene.id}/merge`]: { mergeId: jean.id, client: helene },
    },
  });
  await expectText('Same phone');
  await press('Compare');
  fireEvent.press(await screen.findByRole('radio', { name: 'Dupont' }));
  await press('Merge');
  await expectText('Merged into one client');
  expect(requests.find(({ method }) => method === 'POST').body).toEqual({
    otherId: jean.id,
    values: { firstName: 'Hélène', lastName: 'Dupont' },
  });
});

test('a statement asks for the chosen year, and says when it needs a connection', async () => {
  const { requests } = await renderApp(`clients/${helene.id}/statement`, { records });
  const [year] = await screen.findAllByRole('radio', { name: /^\d{4}$/ });
  fireEvent.press(year);
  await press('Share PDF');
  await waitFor(() => expect(screen.getByText(/Making a statement needs a connection/)).toBeOnTheScreen());
  expect(requests.at(-1).query).toEqual({
    from: expect.stringMatching(/-01-01$/),
    to: expect.stringMatching(/-12-31$/),
  });
});
