import { DAY_MS, toIso } from '@fleet/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Select } from '@/components/kit/form/Select';
import { refusal } from '@/testing/fake-fleet';
import { aBooking, aClient, aVehicle } from '@/testing/records';
import { renderApp } from '@/testing/render';

const clio = aVehicle();
const jean = aClient({ licenceNumber: '12AB34567', licenceExpiry: '2199-01-01' });
const fromNow = (days) => toIso(Date.now() + days * DAY_MS);
const booked = (fields = {}) => aBooking({ vehicleId: clio.id, clientId: jean.id, ...fields });
const recordsWith = (...bookings) => ({ vehicles: [clio], clients: [jean], bookings });

const button = (name) => screen.findByRole('button', { name });
const press = async (name) => {
  const found = await button(name);
  await act(async () => fireEvent.press(found));
};
const writesOf = (fleet) => fleet.store.getState().workspace.queue.writes;

test('an empty calendar asks for the first vehicle', async () => {
  await renderApp('calendar', { answers: { 'GET /vehicles': { items: [], next: null } } });
  expect(await button('Add your first vehicle')).toBeOnTheScreen();
});

test('the calendar names status, source and conflict, lists what is overdue, and swipes', async () => {
  const late = booked({ status: 'active', start: fromNow(-3), end: fromNow(-1) });
  const imported = { source: 'platform', clientName: 'Camille Moreau', conflictsWith: [late.id] };
  await renderApp('calendar', {
    records: recordsWith(late, booked({ ...imported, start: fromNow(-2), end: fromNow(0.01) })),
  });
  expect(await button(/^Jean Dupont, AB-123-CD, .*Overdue, manual$/)).toBeOnTheScreen();
  expect(await button(/^Camille Moreau, .*Pending, imported, conflict$/)).toBeOnTheScreen();

  const swipe = [{ state: State.ACTIVE }, { state: State.END, translationX: -120, velocityX: 0 }];
  await act(async () => fireGestureHandler(getByGestureTestId('calendar-swipe'), swipe));
  expect(await screen.findByText('Go to today')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Jean Dupont/ })).toBeNull();

  await press(/1 late/);
  expect(await screen.findByText('AB-123-CD · Renault Clio')).toBeOnTheScreen();
});

test('the form suggests the price, refuses an overlap offline, and warns of an overdue vehicle', async () => {
  const fleet = await renderApp(`booking-form?vehicleId=${clio.id}&clientId=${jean.id}&day=2025-03-11`, {
    records: recordsWith(booked({ status: 'active' })),
  });
  expect(await screen.findByText('€54.00')).toBeOnTheScreen();
  expect(screen.getByText('This vehicle is overdue')).toBeOnTheScreen();
  await press('Save');
  expect(
    await screen.findByText(/^Booking conflict: AB-123-CD is already booked by Jean Dupont/),
  ).toBeOnTheScreen();
  expect(writesOf(fleet)).toEqual([]);
});

test('an invoiced booking locks its price, and an edit sends only what changed', async () => {
  const booking = booked({
    status: 'confirmed',
    invoice: { id: 'i', number: 'AZ-2025-0001', status: 'issued' },
  });
  const fleet = await renderApp(`booking-form?id=${booking.id}`, { records: recordsWith(booking) });
  expect(await screen.findByLabelText('Price excluding VAT')).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Child seat');
  await press('Save');
  await waitFor(() => expect(writesOf(fleet).map(({ body }) => body)).toEqual([{ notes: 'Child seat' }]));
});

test('a booking confirmed offline moves on at once; refused later, it is listed under Not saved', async () => {
  const booking = booked();
  const answers = {};
  const fleet = await renderApp(`bookings/${booking.id}`, { records: recordsWith(booking), answers });
  await press('Confirm');
  expect(await button('Start')).toBeOnTheScreen();
  expect(screen.getByText('Offline · 1 change pending')).toBeOnTheScreen();

  answers[`PATCH /bookings/${booking.id}`] = refusal(409, 'status_order', 'This booking is completed.');
  await act(() => fleet.store.getState().workspace.sync());
  await press(/1 change not saved/);
  expect(await screen.findByText('Confirm booking: Jean Dupont, AB-123-CD')).toBeOnTheScreen();
  expect(screen.getByText('This booking is completed.')).toBeOnTheScreen();
});

test('an archived vehicle keeps its row and its place in due back only while a rental is unfinished', async () => {
  const [stillOut, retired] = ['AB-123-CD', 'ZZ-999-ZZ'].map((plate) => aVehicle({ plate, archived: true }));
  const period = { start: fromNow(-3), end: fromNow(-1) };
  const bookings = [
    booked({ ...period, vehicleId: stillOut.id, status: 'active' }),
    booked({ ...period, vehicleId: retired.id, status: 'completed' }),
  ];
  await renderApp('calendar', { records: { vehicles: [stillOut, retired], bookings } });
  expect(await button(/^Jean Dupont, AB-123-CD, .*Overdue/)).toBeOnTheScreen();
  expect(await button(/1 late/)).toBeOnTheScreen();
  expect(screen.getByText('Archived')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Book AB|ZZ-999-ZZ/ })).toBeNull();
});

test('the form says which vehicles cannot go out on the typed dates', async () => {
  const others = [aVehicle({ plate: 'B-2', status: 'maintenance' }), aVehicle({ plate: 'C-3' })];
  await renderApp('booking-form?day=2025-03-11', {
    records: { vehicles: [clio, ...others], bookings: [booked()] },
  });
  expect(screen.UNSAFE_getByType(Select).props.options.map(({ label }) => label)).toEqual([
    'AB-123-CD (booked) · Renault Clio',
    'B-2 (maintenance) · Renault Clio',
    'C-3 · Renault Clio',
  ]);
});
