import { addMonths, formatMonth, monthAt } from '@fleet/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { axisAmount } from '@/components/finance/axis-amount';
import { aBooking, nextId } from '@/testing/records';
import { renderApp } from '@/testing/render';

const thisMonth = monthAt(Date.now(), 'Europe/Paris');
const revenue = (exVat) => ({ revenueExVat: exVat, vat: exVat / 5, revenueIncVat: exVat * 1.2, rentals: 2 });
const answersWith = (given = {}) => ({
  'GET /invoices/summary': { issued: { count: 2, totalIncVat: 240 } },
  'GET /finance': ({ query: { month } }) => ({
    ...revenue(month === thisMonth ? 150 : 75),
    month,
    currency: 'EUR',
    utilisationPct: 4.3,
    months: Array.from({ length: 12 }, (_, index) => ({
      ...revenue(index),
      month: addMonths(month, index - 11),
    })),
    vehicles: [],
    platformAmounts: [],
    conflictBookingIds: [],
    ...given,
  }),
});
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('the figures and the chart follow the month', async () => {
  await renderApp('finance', { answers: answersWith() });
  expect(await screen.findByLabelText('VAT collected: €30.00')).toBeOnTheScreen();
  expect(await screen.findByText(/^€240.00 owed on 2 invoices/)).toBeOnTheScreen();

  await press('Previous month');
  expect(await screen.findByLabelText('VAT collected: €15.00')).toBeOnTheScreen();
  fireEvent(screen.getByTestId('revenue-chart'), 'layout', { nativeEvent: { layout: { width: 270 } } });
  const lastBar = `${formatMonth(addMonths(thisMonth, -1))}, €11.00`;
  expect(
    screen.getByLabelText(new RegExp(`^Revenue excluding VAT by month: .*${lastBar}$`)),
  ).toBeOnTheScreen();

  await press(/^Month: /);
  await press('This month');
  expect(await screen.findByLabelText('VAT collected: €30.00')).toBeOnTheScreen();
});

test('the platform’s amounts are summed apart, and bookings in conflict are a tap away', async () => {
  const booking = aBooking({ status: 'completed', conflictsWith: [nextId()] });
  const platformAmounts = [
    { type: 'commission', label: 'Commission', amount: -30.1 },
    { type: 'tolls', label: 'Tolls', amount: 4.2 },
  ];
  const answers = answersWith({ platformAmounts, conflictBookingIds: [booking.id] });
  await renderApp('finance', { answers: { ...answers, [`GET /bookings/${booking.id}`]: booking } });
  expect(await screen.findByText('-€25.90')).toBeOnTheScreen();
  expect(screen.getByText('This month counts 1 booking in conflict')).toBeOnTheScreen();
  await press('See the booking');
  expect(await screen.findByRole('button', { name: 'Conflict: resolve' })).toBeOnTheScreen();
});

test('of 200 vehicles, only those near the screen are drawn', async () => {
  const vehicles = Array.from({ length: 200 }, (_, index) => ({
    ...revenue(10),
    vehicleId: nextId(),
    plate: `CAR-${index}`,
    name: 'Renault Clio',
    utilisationPct: 50,
  }));
  await renderApp('finance', { answers: answersWith({ vehicles }) });
  expect((await screen.findAllByText(/^CAR-/)).length).toBeLessThan(40);
});

test('axis amounts are short', () => {
  expect([0, 12.5, 999, 1500, 250_000, 1_250_000].map(axisAmount).join(' ')).toBe(
    '0 12.5 999 1.5k 250k 1.25M',
  );
});
