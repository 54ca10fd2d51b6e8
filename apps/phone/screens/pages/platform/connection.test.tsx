import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aConnection, aRun, aStatus, pageWith } from '@/testing/platform-records';
import { renderApp } from '@/testing/render';

const press = async (name: string | RegExp) =>
  void fireEvent.press(await screen.findByRole('button', { name }));

test('connecting sends the token without its scheme, then syncs', async () => {
  let connection = aConnection({ connected: false });
  const { requests } = await renderApp('platform', {
    answers: {
      'GET /platform/connection': () => connection,
      'PATCH /platform/connection': () => (connection = aConnection()),
      'POST /platform/sync': aRun({ imported: 2, skipped: 4, unchanged: 3 }),
    },
  });
  fireEvent.changeText(await screen.findByLabelText('Token'), 'Bearer abc123\n');
  await press('Connect');

  expect(await screen.findByText('2 imported · 1 skipped')).toBeOnTheScreen();
  expect(requests.find(({ method }) => method === 'PATCH')?.body).toMatchObject({ token: 'abc123' });
});

test('a long import shows its progress and the time left', async () => {
  const history = { done: 300, total: 1200, secondsLeft: 3900 };
  await renderApp('platform', { answers: { 'GET /platform/connection': aConnection({ history }) } });
  expect(await screen.findByText('300 of 1,200 rentals')).toBeOnTheScreen();
  expect(screen.getByText('About 1 h 5 min left')).toBeOnTheScreen();
});

test('with no signal, a switch goes back and says why', async () => {
  await renderApp('platform', { answers: { 'GET /platform/connection': aConnection() } });
  fireEvent(await screen.findByLabelText('Auto-sync'), 'valueChange', false);
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  await press('OK');
  expect(await screen.findByText('Also while the app is closed')).toBeOnTheScreen();
});

test.each([
  ['platform/token', /account manager issues it/],
  ['platform/history', '10 Mar 2023'],
  ['platform/webhook', 'http://127.0.0.1:4000/platform/webhook/abc'],
  ['platform/file', 'Choose a file'],
])('%s opens', async (link, shown) => {
  await renderApp(link, { answers: { 'GET /platform/connection': aConnection() } });
  expect(await screen.findByText(shown)).toBeOnTheScreen();
});

test('the log leads to each rental’s values before and after', async () => {
  const run = aRun({ updated: 1 });
  const changes = [{ field: 'price', label: 'Price', before: '€100.00', after: '€110.00' }];
  await renderApp('platform/log', {
    answers: {
      'GET /sync-runs': pageWith(run, aRun({ status: 'failed', error: 'Getaround did not answer.' })),
      [`GET /sync-runs/${run.id}`]: run,
      [`GET /sync-runs/${run.id}/outcomes`]: pageWith({ externalId: '9001', outcome: 'updated', changes }),
    },
  });
  expect(await screen.findByText('Getaround did not answer.')).toBeOnTheScreen();
  await press(/1 updated/);
  expect(await screen.findByText('Was €100.00')).toBeOnTheScreen();
  expect(screen.getByText('Now €110.00')).toBeOnTheScreen();
});

test.each([
  ['owner', true, 1],
  ['owner', false, 0],
  ['staff', true, 0],
] as const)('opened by the %s with auto-sync %s, the app starts %i sync', async (role, autoSync, syncs) => {
  const warning = { kind: 'no_recent_sync', message: 'Not synced.' } as const;
  const { requests } = await renderApp('calendar', {
    role,
    answers: { 'GET /platform/status': aStatus({ autoSync, warning }), 'POST /platform/sync': aRun() },
  });
  expect(await screen.findByText('No sync for over a day')).toBeOnTheScreen();
  await waitFor(() => expect(requests.filter(({ path }) => path === '/platform/sync')).toHaveLength(syncs));
});
