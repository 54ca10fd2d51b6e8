import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { nextId } from '@/testing/records';
import { renderApp } from '@/testing/render';

const EMAIL = 'yanis+desk@example.test';
const invited = {
  id: nextId(),
  email: EMAIL,
  role: 'staff',
  status: 'invited',
  inviteCode: 'ABCD-EFGH-JKLM',
  updatedAt: new Date().toISOString(),
};
const listing = (...items) => ({ 'GET /members': { items, next: null } });

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

async function invite({ mailed }) {
  await renderApp('team', { answers: { ...listing(), 'POST /members': { ...invited, mailed } } });
  await press('Invite staff');
  fireEvent.changeText(screen.getByLabelText('E-mail'), EMAIL);
  await press('Send invitation');
}

test('an invitation that was mailed needs nothing more', async () => {
  await invite({ mailed: true });
  expect(await screen.findByText(`Invitation sent to ${EMAIL}`)).toBeOnTheScreen();
  expect(screen.queryByText(invited.inviteCode)).toBeNull();
});

test('one that was not goes to the share sheet, with its link and code', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await invite({ mailed: false });
  await press('Share invitation');
  expect(share.mock.calls[0][0].message).toContain(
    'http://127.0.0.1:4000/app/sign-up?inviteCode=ABCD-EFGH-JKLM&email=yanis%2Bdesk%40example.test',
  );
});

test('an old invitation shows as expired, and is withdrawn only after a question', async () => {
  const expired = { ...invited, updatedAt: '2020-01-01T00:00:00.000Z' };
  const gone = { ...invited, id: nextId(), email: 'gone@example.test', status: 'removed' };
  const { requests } = await renderApp('team', {
    answers: { ...listing(expired, gone), [`PATCH /members/${invited.id}`]: {} },
  });
  const patches = () => requests.filter(({ method }) => method === 'PATCH').map(({ body }) => body);
  expect(await screen.findByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByText(/Show code|gone@/)).toBeNull();

  await press(`Remove ${EMAIL}`);
  expect(patches()).toEqual([]);
  await press('Remove');
  await waitFor(() => expect(patches()).toEqual([{ status: 'removed' }]));
  expect(await screen.findByText(`${EMAIL} removed`)).toBeOnTheScreen();
});
