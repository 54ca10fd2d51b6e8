import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aBooking, aVehicle } from '@/testing/records';
import { renderApp } from '@/testing/render';

const clio = aVehicle({ insuranceExpiry: '2020-03-31' });
const trafic = aVehicle({ plate: 'EF-456-GH', model: 'Trafic', status: 'maintenance', needsReview: true });
const records = { vehicles: [clio, trafic, aVehicle({ plate: 'ZZ-999-ZZ', archived: true })] };

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const plates = () => screen.queryAllByText(/^\w\w-\d{3}-\w\w$/).map((text) => text.props.children);
const revenueOf = (vehicle, bookings) => ({
  [`GET /vehicles/${vehicle.id}/revenue`]: {
    bookings,
    rentals: bookings,
    revenueExVat: 100 * bookings,
    revenueIncVat: 120 * bookings,
  },
});

test('the list searches plates however they are spaced, and filters by status', async () => {
  await renderApp('vehicles', { records });
  await waitFor(() => expect(plates()).toEqual(['AB-123-CD', 'EF-456-GH']));
  expect(screen.getByText('Insurance expired')).toBeOnTheScreen();

  type('Search vehicles', 'ef456');
  await waitFor(() => expect(plates()).toEqual(['EF-456-GH']));
  press('Clear search');
  fireEvent.press(screen.getByRole('radio', { name: 'Archived' }));
  await waitFor(() => expect(plates()).toEqual(['ZZ-999-ZZ']));
});

test('a vehicle with bookings shows them with its revenue, and can only be archived', async () => {
  const bookings = [aBooking({ vehicleId: clio.id, status: 'completed' })];
  await renderApp(`vehicles/${clio.id}`, { records: { ...records, bookings }, answers: revenueOf(clio, 1) });
  expect(await screen.findByLabelText('Revenue: €100.00, €120.00 with VAT')).toBeOnTheScreen();
  expect(await screen.findByText('Jean Dupont')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Archive' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('reviewing an imported vehicle sends only what changed, and clears the mark', async () => {
  const patch = ({ body }) => ({ ...trafic, ...body, updatedAt: '2025-02-01T00:00:00.000Z' });
  const { requests } = await renderApp(`vehicles/${trafic.id}`, {
    records,
    answers: { ...revenueOf(trafic, 0), [`PATCH /vehicles/${trafic.id}`]: patch },
  });
  expect(await screen.findByRole('button', { name: 'Delete' })).toBeOnTheScreen();
  press('Check details');
  type('Daily rate', '79,9');
  press('Save');
  await waitFor(() =>
    expect(requests.find(({ method }) => method === 'PATCH')?.body).toEqual({
      dailyRate: 79.9,
      needsReview: false,
    }),
  );
  expect(await screen.findByText('€79.90 excl. VAT')).toBeOnTheScreen();
});

test('leaving the form asks before typed text is lost', async () => {
  await renderApp('vehicle-form', { records });
  type('Plate', 'GH-789');
  press('Back');
  fireEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));
  expect(await screen.findByLabelText('Plate')).toHaveDisplayValue('GH-789');
});
