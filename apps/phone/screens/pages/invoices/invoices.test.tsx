import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { aBooking, BUSINESS_ID, nextId } from '@/testing/records';
import { renderApp } from '@/testing/render';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (folder, name) {
    return { uri: `${folder}/${name}`, create() {}, write() {} };
  },
}));

const booking = aBooking({ status: 'completed' });
const anInvoice = (number, status, id = nextId()) => ({
  id,
  number,
  status,
  businessId: BUSINESS_ID,
  bookingId: booking.id,
  clientId: booking.clientId,
  issueDate: '2025-03-12',
  buyer: { name: 'Jean Dupont', company: null, legalId: null, address: null },
  lines: [],
  totalExVat: 100,
  totalVat: 20,
  totalIncVat: 120,
  pdfPath: `/invoices/${id}/pdf`,
  updatedAt: '2025-03-12T10:00:00.000Z',
});
const issued = anInvoice('AZ-2025-0002', 'issued');
const records = { invoices: [anInvoice('AZ-2025-0001', 'void'), issued] };

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}
const numbers = () => screen.queryAllByText(/^AZ-/).map((text) => text.props.children);

test('the list filters by status, offline too', async () => {
  await renderApp('invoices', { records });
  await waitFor(() => expect(numbers()).toEqual(['AZ-2025-0002', 'AZ-2025-0001']));
  fireEvent.press(screen.getByRole('radio', { name: 'Void' }));
  await waitFor(() => expect(numbers()).toEqual(['AZ-2025-0001']));
});

test('the downloaded PDF is what is previewed, shared and printed', async () => {
  const answers = { [`GET ${issued.pdfPath}`]: Uint8Array.from([0x25, 0x50, 0x44, 0x46, 0xff]).buffer };
  await renderApp(`invoices/${issued.id}`, { records, answers });
  await waitFor(() => expect(screen.UNSAFE_getByType('PdfPages').props.base64).toBe('JVBERv8='));

  const uri = 'file:///cache/AZ-2025-0002.pdf';
  await press('Share');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'application/pdf' })),
  );

  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await press('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ uri }));
  expect(screen.queryByText('Printing did not complete')).toBeNull();

  printAsync.mockRejectedValueOnce(new Error('No printing service'));
  await press('Print');
  expect(await screen.findByText('No printing service')).toBeOnTheScreen();
});

test('offline, an invoice stays readable and says why it has no preview', async () => {
  await renderApp(`invoices/${issued.id}`, { records });
  expect(await screen.findByText(/^Getting the PDF needs a connection/)).toBeOnTheScreen();
  expect(screen.getByText('€120.00')).toBeOnTheScreen();
});

test('offline, Create invoice says that numbering needs a connection', async () => {
  await renderApp(`bookings/${booking.id}`, { records: { bookings: [booking] } });
  await press('Create invoice');
  expect(await screen.findByText(/^Numbering an invoice needs a connection\. Try again/)).toBeOnTheScreen();
});

test('a booking with only a void invoice can be invoiced again, but not deleted', async () => {
  await renderApp(`bookings/${booking.id}`, {
    records: { bookings: [booking], invoices: [records.invoices[0]] },
  });
  expect(await screen.findByText('AZ-2025-0001')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create invoice' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('a void invoice names the one that replaces it', async () => {
  const bookings = [{ ...booking, invoice: issued }];
  await renderApp(`invoices/${records.invoices[0].id}`, { records: { ...records, bookings } });
  expect(await screen.findByText(/AZ-2025-0002 replaces it/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create invoice' })).toBeNull();
});
