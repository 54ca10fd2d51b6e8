import { field } from '@fleet/domain';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import * as z from 'zod';
import { renderPart } from '@/testing/render';
import { AmountField } from './AmountField';
import { DateField } from './DateField';
import { DateTimeField } from './DateTimeField';
import { FormScreen } from './FormScreen';
import { useZodForm } from './useZodForm';
import { WholeNumberField } from './WholeNumberField';

const schema = z.object({
  price: field.amount,
  mileage: field.mileage,
  expiry: field.orBlank(field.day),
  start: field.instant,
});

function Sample({ onSubmit }) {
  const form = useZodForm(schema, { price: 1, mileage: 1, expiry: null, start: '2025-03-01T09:00:00.000Z' });
  return (
    <FormScreen title="Sample" form={form} onSubmit={onSubmit}>
      <AmountField control={form.control} name="price" label="Price" />
      <WholeNumberField control={form.control} name="mileage" label="Mileage" />
      <DateField control={form.control} name="expiry" label="Expiry" />
      <DateTimeField control={form.control} name="start" label="Start" timeZone="Europe/Paris" />
    </FormScreen>
  );
}

const onSubmit = jest.fn();
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function expectSaved(values) {
  await press('Save');
  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining(values)));
}

/** Turns the phone's own picker to a wall time; Android asks for the day and the time in turn. */
async function pick(name, wallTime, androidSteps) {
  const date = new Date(`${wallTime}Z`);
  await press(name);
  if (Platform.OS === 'ios')
    return fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
  for (const mode of androidSteps) {
    const [asked] = DateTimePickerAndroid.open.mock.lastCall;
    expect(asked).toMatchObject({ mode, timeZoneName: 'UTC' });
    await act(async () => asked.onValueChange({}, date));
  }
}

beforeEach(async () => {
  onSubmit.mockReset();
  await renderPart(<Sample onSubmit={onSubmit} />);
});

test.each([
  ['Price', '110,7', { price: 110.7 }],
  ['Price', '110.70 €', { price: 110.7 }],
  ['Price', '1 107,00', { price: 1107 }],
  ['Mileage', '45 200', { mileage: 45_200 }],
])('%s typed as %s stays as typed and is read', async (label, typed, values) => {
  fireEvent.changeText(screen.getByLabelText(label), typed);
  await expectSaved(values);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(typed);
});

test.each([
  ['Price', '1,234', /two ways/],
  ['Price', 'ten', 'Enter a number.'],
  ['Price', '', 'Enter a number.'],
  ['Mileage', '12.5', /whole number/],
])('%s typed as "%s" is refused at the field', async (label, typed, message) => {
  fireEvent.changeText(screen.getByLabelText(label), typed);
  await press('Save');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(typed);
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a picked day is saved as that day', async () => {
  await pick(/^Expiry/, '2026-03-31T12:00', ['date']);
  await expectSaved({ expiry: '2026-03-31' });
});

test("a picked time is the business's, across a change of the clocks", async () => {
  await pick('Start: 1 Mar 2025, 10:00', '2025-03-31T10:00', ['date', 'time']);
  await expectSaved({ start: '2025-03-31T08:00:00.000Z' });
  expect(screen.getByText('31 Mar 2025, 10:00')).toBeOnTheScreen();
});
