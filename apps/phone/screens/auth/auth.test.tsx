import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Select } from '@/components/kit/form/Select';
import { refusal } from '@/testing/fake-fleet';
import { renderApp } from '@/testing/render';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a link to a page of the business leads to Sign in when signed out', async () => {
  await renderApp('vehicles', { phase: 'signedOut' });
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('sign in marks bad fields, then offers a retry when the server is out of reach', async () => {
  const { requests } = await renderApp('sign-in', { phase: 'signedOut' });
  type('E-mail', 'nobody');
  press('Sign in');
  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(requests).toEqual([]);

  type('E-mail', 'owner@example.com');
  type('Password', 'correct horse');
  press('Sign in');
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
});

test("an invitation's link fills in sign-up, and the server's refusal shows at its field", async () => {
  const fields = { inviteCode: 'This code has been used.' };
  await renderApp('sign-up?inviteCode=K7&email=lea%40example.com', {
    phase: 'signedOut',
    answers: { 'POST /auth/signup': refusal(400, 'invalid', 'Check the code.', { fields }) },
  });
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('lea@example.com');
  type('Password', 'correct horse');
  press('Sign up');
  expect(await screen.findByText(fields.inviteCode)).toBeOnTheScreen();
});

test('a reset link goes straight to the new password', async () => {
  const { requests } = await renderApp('reset?code=abc', {
    phase: 'signedOut',
    answers: { 'POST /auth/reset/confirm': null },
  });
  type('New password', 'correct horse');
  press('Change password');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ code: 'abc', password: 'correct horse' });
});

test("business setup starts from the device's region, and offers to join a team", async () => {
  const { requests } = await renderApp('setup', { phase: 'needsBusiness' });
  const select = (label) => screen.UNSAFE_getAllByType(Select).find(({ props }) => props.label === label);
  expect(['Country', 'Time zone', 'Currency'].map((label) => select(label).props.value)).toEqual([
    'BE',
    'Europe/Brussels',
    'EUR',
  ]);
  fireEvent(select('Country'), 'change', 'IT');
  expect(select('Time zone').props.value).toBe('Europe/Rome');
  expect(screen.getByLabelText('VAT rate')).toHaveDisplayValue('20');

  press(/Joining a team/);
  type('Invitation code', ' K7 ');
  press('Join');
  await waitFor(() =>
    expect(requests.find(({ path }) => path === '/auth/join')?.body).toEqual({ inviteCode: 'K7' }),
  );
  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
});
