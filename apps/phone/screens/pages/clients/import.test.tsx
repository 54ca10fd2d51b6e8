import { TABLE_LIMITS } from '@fleet/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { refusal } from '@/testing/fake-fleet';
import { renderApp } from '@/testing/render';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

async function chooseFile(size) {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'clients.csv', uri: 'file:///clients.csv', size }] });
  await press('Choose a file');
}

test('the import goes from the columns, through a question, to a preview', async () => {
  const layout = {
    columns: [{ index: 0, heading: 'Who', samples: ['Jean Dupont'] }],
    fields: [{ key: 'fullName', label: 'Full name', required: true }],
    mapping: { fullName: 0 },
  };
  const choices = [{ value: 'dmy', label: '3 Apr 2031' }];
  const question = { option: 'dateOrder', line: 2, heading: 'Until', value: '03/04/2031', choices };
  const replies = [
    refusal(400, 'needs_mapping', 'Say which column is which.', { details: layout }),
    refusal(400, 'ambiguous', 'Which day is 03/04/2031?', { details: question }),
    {
      imported: 1,
      updated: 0,
      skipped: 0,
      outcomes: { created: 1, updated: 0, unchanged: 0, skipped: 0 },
      rows: [{ line: 2, name: 'Jean Dupont', outcome: 'created', reason: null, clientId: null }],
      layout,
    },
  ];
  await renderApp('client-import', { answers: { 'POST /clients/import': () => replies.shift() } });
  await chooseFile(100);
  expect(await screen.findByText('For example: Jean Dupont')).toBeOnTheScreen();
  await press('Preview');
  await press('3 Apr 2031');
  expect(await screen.findByRole('button', { name: 'Import 1 client' })).toBeOnTheScreen();
  expect(screen.getByText('Jean Dupont')).toBeOnTheScreen();
});

test('a file over the limit is refused before it is sent', async () => {
  const { requests } = await renderApp('client-import');
  await chooseFile(TABLE_LIMITS.bytes + 1);
  expect(await screen.findByText(/This file is over 20 MB/)).toBeOnTheScreen();
  expect(requests.filter(({ method }) => method === 'POST')).toEqual([]);
});
