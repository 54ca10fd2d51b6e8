import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Select } from '@/components/kit/form/Select';
import { aBooking, aClient, aVehicle } from '@/testing/records';
import { renderApp } from '@/testing/render';

// Only the native modules are replaced, so each library's own JavaScript checks what we pass it.
const mockPicker = {
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
};
jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  __esModule: true,
  get default() {
    return mockPicker;
  },
}));
jest.mock('@/services/photo-compression', () => ({ compressPhoto: async (uri) => `${uri}.small.jpg` }));

const vehicle = aVehicle({ mileage: 42_000 });
const client = aClient();
const bookingThatIs = (status, fields = {}) =>
  aBooking({ vehicleId: vehicle.id, clientId: client.id, status, ...fields });
const openAt = (booking, rest = '', answers = {}) =>
  renderApp(`bookings/${booking.id}${rest}`, {
    records: { vehicles: [vehicle], clients: [client], bookings: [booking] },
    answers,
  });

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}
const picked = (...uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });
const queued = (fleet) => fleet.store.getState().workspace.queue.writes;

beforeEach(() => Object.values(mockPicker).forEach((call) => call.mockReset()));

test('a checkout with a camera photo is saved offline, and starts the booking', async () => {
  mockPicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  mockPicker.launchCameraAsync.mockResolvedValue(picked('file:///cache/1.heic'));
  const fleet = await openAt(bookingThatIs('confirmed'), '/inspection/checkout');
  expect(await screen.findByLabelText('Mileage')).toHaveDisplayValue('42000');
  expect(await screen.findByText('No licence')).toBeOnTheScreen();

  fireEvent(screen.getByLabelText('Fuel level'), 'valueChange', 60);
  await press('Add damage');
  await press('Save and start');
  expect(await screen.findByText('Add at least one photo.')).toBeOnTheScreen();
  expect(screen.getByText('Describe the damage.')).toBeOnTheScreen();

  fireEvent(screen.UNSAFE_getByType(Select), 'change', 'Front');
  fireEvent.changeText(screen.getByLabelText('Description'), 'Chipped paint');
  await press('Camera');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await press('Save and start');

  expect(await screen.findByText('1 photo waiting to upload')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Return' })).toBeOnTheScreen();
  expect(queued(fleet).map(({ body }) => body)).toMatchObject([
    { kind: 'checkout', mileage: 42_000, fuelPct: 60, damages: [{ zone: 'Front', photoCount: 1 }] },
    { damageIndex: 0 },
  ]);
});

test('with the camera refused, the library opens and settings are offered', async () => {
  mockPicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  mockPicker.launchImageLibraryAsync.mockResolvedValue(picked('file:///cache/1.png', 'file:///cache/2.png'));
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openAt(bookingThatIs('active', { startMileage: 42_000 }), '/inspection/return');
  await press('Add damage');
  await press('Camera');

  expect(await screen.findByRole('button', { name: 'Remove photo 2' })).toBeOnTheScreen();
  expect(mockPicker.launchCameraAsync).not.toHaveBeenCalled();
  expect(mockPicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ['images'], selectionLimit: 6 }),
  );
  await press('Open settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});

test('a return before the start says what to do first', async () => {
  await openAt(bookingThatIs('confirmed'), '/inspection/return');
  expect(await screen.findByText('Start this booking before returning it.')).toBeOnTheScreen();
});

test('a booking that the platform completed can still get its inspections', async () => {
  const booking = bookingThatIs('completed', {
    source: 'platform',
    startMileage: 39_000,
    endMileage: 39_400,
  });
  const fleet = await openAt(booking);
  expect(await screen.findByRole('button', { name: 'Add return inspection' })).toBeOnTheScreen();
  await press('Add checkout inspection');
  expect(await screen.findByLabelText('Mileage')).toHaveDisplayValue('39000');
  await press('Save inspection');

  expect(await screen.findByText('39,000 km · fuel 100%')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add checkout inspection' })).toBeNull();
  expect(queued(fleet)).toHaveLength(1);
});

test('a late return says so, and how to charge for it', async () => {
  await openAt(bookingThatIs('active'));
  expect(await screen.findByRole('button', { name: 'Extend' })).toBeOnTheScreen();
  await press('Return');
  expect(await screen.findByText(/^It was due back on 12 Mar 2025.*edit the booking/)).toBeOnTheScreen();
});

test('starting a rental before its day is pointed out', async () => {
  await openAt(
    bookingThatIs('confirmed', { start: '2199-03-10T09:00:00.000Z', end: '2199-03-12T09:00:00.000Z' }),
  );
  await press('Start');
  expect(await screen.findByText('Not booked for today')).toBeOnTheScreen();
});
