import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { renderPart } from '@/testing/render';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { useDialogs } from './useDialogs';

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

function Action({ run }) {
  const dialogs = useDialogs();
  return <Button label="Go" onPress={() => run(dialogs)} />;
}

test('a choice resolves to its value, and to null when dismissed', async () => {
  const answers = [];
  const choices = [{ value: false, label: 'Not paid' }];
  await renderPart(
    <Action run={async ({ choose }) => answers.push(await choose({ title: 'Paid?', choices }))} />,
  );
  for (const name of ['Go', 'Not paid', 'Go', 'Cancel']) await press(name);
  await waitFor(() => expect(answers).toEqual([false, null]));
});

test('a failed action shows its error', async () => {
  await renderPart(
    <Action run={({ attempt }) => attempt(() => Promise.reject(new Error('It has bookings.')), 'Deleted')} />,
  );
  await press('Go');
  expect(await screen.findByText('It has bookings.')).toBeOnTheScreen();
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('a snackbar raised in a sheet stays after the sheet closes', async () => {
  function Picker() {
    const [open, setOpen] = useState(true);
    const finish = ({ notify }) => {
      notify('Joined');
      setOpen(false);
    };
    return (
      <Sheet visible={open} title="Pick" onClose={() => setOpen(false)}>
        <Action run={finish} />
      </Sheet>
    );
  }
  await renderPart(<Picker />);
  await press('Go');
  expect(await screen.findByText('Joined')).toBeOnTheScreen();
  expect(screen.queryByText('Pick')).toBeNull();
});
