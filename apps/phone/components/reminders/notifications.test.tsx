import { addDays, DAY_MS, dayAt, instantAt, toIso } from '@fleet/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { deviceAlerts } from '@/hooks/useAlerts';
import { centre, resetCentre, tap } from '@/testing/fake-notifications';
import { aBooking, aVehicle } from '@/testing/records';
import { renderApp } from '@/testing/render';

const ZONE = 'Europe/Paris';
const inDays = (days) => addDays(dayAt(Date.now(), ZONE), days);
const clio = aVehicle({ nextServiceDate: inDays(30), insuranceExpiry: inDays(-2) });
const rental = aBooking({
  vehicleId: clio.id,
  status: 'active',
  end: toIso(instantAt(`${inDays(3)}T18:00`, ZONE)),
});
const records = { vehicles: [clio], bookings: [rental] };

const flip = async (on) => fireEvent(await screen.findByLabelText('Notifications'), 'valueChange', on);
const titles = (requests) => [...requests.values()].map(({ content }) => content.title);
const expectPending = (expected) => waitFor(() => expect(titles(centre.pending)).toEqual(expected));
const BOTH = ['AB-123-CD: due back today', 'AB-123-CD: service due in 14 days'];
// Steps run in turn, so one more that changes nothing waits for them all.
const settle = () => act(() => deviceAlerts.restore());

async function turnedOn(options = { records }) {
  const fleet = await renderApp('settings', options);
  await flip(true);
  await waitFor(() => expect(centre.pending.size).toBeGreaterThan(0));
  await settle();
  return fleet;
}

beforeEach(async () => {
  await deviceAlerts.forget();
  resetCentre();
});
afterEach(() => jest.restoreAllMocks());

test('nothing is scheduled until asked for; then what is due shows and the rest waits for its morning', async () => {
  await renderApp('settings', { records });
  await settle();
  expect([centre.pending.size, centre.shown, centre.channels]).toEqual([0, [], []]);

  await flip(true);
  await expectPending(BOTH);
  expect(titles(centre.shown)).toEqual(['AB-123-CD: insurance expired']);
  expect([...centre.pending.values()].map(({ trigger }) => trigger)).toEqual(
    [3, 16].map((days) => ({
      type: 'date',
      date: instantAt(`${inDays(days)}T08:00`, ZONE),
      channelId: 'reminders',
    })),
  );
  expect(centre.channels).toEqual(Platform.OS === 'android' ? ['reminders'] : []);

  await flip(false);
  await expectPending([]);
});

test('the bell lists a reminder, which opens its vehicle', async () => {
  await renderApp('inbox', { records, role: 'staff' });
  fireEvent.press(await screen.findByText('AB-123-CD: insurance expired'));
  expect(await screen.findByText('Out with Jean Dupont')).toBeOnTheScreen();
});

test('a refusal is explained and leads to the settings of the phone', async () => {
  centre.granted = false;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp('settings', { records });
  await flip(true);
  expect(await screen.findByText('Notifications are blocked')).toBeOnTheScreen();
  expect(deviceAlerts.store.getState().enabled).toBe(false);
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
  expect(centre.pending.size).toBe(0);
});

test('a change of data reschedules, without repeating what was shown', async () => {
  const fleet = await turnedOn();
  const { cache } = fleet.store.getState().workspace.source;
  act(() => cache.keep('bookings', [{ ...rental, status: 'completed', updatedAt: toIso(Date.now()) }]));
  await expectPending(['AB-123-CD: service due in 14 days']);
  expect(centre.shown).toHaveLength(1);
});

test('what came while the app was closed is not told again when it opens', async () => {
  await turnedOn();
  screen.unmount();
  centre.pending.clear();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5 * DAY_MS);
  await renderApp('settings', { records });
  await expectPending(['AB-123-CD: service due in 14 days']);
  expect(centre.shown).toHaveLength(1);
});

test('a fleet of 200 keeps to the 64 soonest, and a crowd is one notification', async () => {
  const vehicles = Array.from({ length: 200 }, (_, index) =>
    aVehicle({ plate: `V${index}`, nextServiceDate: inDays(20 + index), insuranceExpiry: inDays(1) }),
  );
  await turnedOn({ records: { vehicles } });
  expect(titles(centre.shown)).toEqual(['200 reminders']);
  expect(centre.pending.size).toBeLessThanOrEqual(64);
  expect(titles(centre.pending).slice(0, 63)).toEqual(
    vehicles.slice(0, 63).map(({ plate }) => `${plate}: service due in 14 days`),
  );
});

test('signing out clears them all, and turns the switch off', async () => {
  const fleet = await turnedOn();
  await act(() => fleet.actions.signOut());
  await expectPending([]);
  await settle();
  expect(centre.shown).toEqual([]);
  expect(deviceAlerts.store.getState().enabled).toBe(false);
});

test('a tap opens the booking', async () => {
  await turnedOn();
  act(() => tap([...centre.pending.values()][0]));
  expect(await screen.findByRole('button', { name: 'Return' })).toBeOnTheScreen();
});

test('a tap that starts the app opens the vehicle, and only that once', async () => {
  await turnedOn();
  screen.unmount();
  tap(centre.shown[0]);
  await renderApp('settings', { records });
  expect(await screen.findByText('Insurance expired')).toBeOnTheScreen();
  expect(centre.lastTap).toBeNull();
});
