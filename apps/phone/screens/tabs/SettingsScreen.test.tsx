import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@/testing/render';

test('the owner sees Team and Platform connection, and can edit or delete the business', async () => {
  await renderApp('settings');
  expect(screen.getByText('Team')).toBeOnTheScreen();
  expect(screen.getByText('Platform connection')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Business profile'));
  expect(await screen.findByLabelText('Business name')).toHaveDisplayValue('Azur Location');
  fireEvent.press(screen.getByRole('button', { name: 'Delete business' }));
  expect(await screen.findByLabelText('Your password')).toBeOnTheScreen();
});

test('staff see neither, and can only read the business profile', async () => {
  await renderApp('settings', { role: 'staff' });
  expect(screen.queryByText('Team')).toBeNull();
  expect(screen.queryByText('Platform connection')).toBeNull();

  fireEvent.press(screen.getByText('Business profile'));
  expect(await screen.findByText('812 345 678 00019')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Save|Delete business)$/ })).toBeNull();
});
