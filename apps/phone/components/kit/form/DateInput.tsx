import { formatDay, formatInstant, toIso } from '@fleet/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { palette } from '@/theme/palette';
import { Button } from '../Button';
import { FieldButton } from './FieldButton';
import type { DateInputProps } from './picker-props';

// The picker is told that the wall clock is UTC, so the device's own zone can never shift a value.
const ZONE = 'UTC';

export function DateInput({ label, value, onChange, mode, clearable, ...look }: DateInputProps) {
  const [open, setOpen] = useState(false);
  const wallTime = value || dayjs().format('YYYY-MM-DDTHH:00');
  const shown = new Date(wallTime.includes('T') ? `${wallTime}Z` : `${wallTime}T12:00Z`);
  const text = mode === 'date' ? formatDay(wallTime) : formatInstant(shown.getTime(), ZONE);
  const pick = (date: Date) => onChange(toIso(date.getTime()).slice(0, mode === 'date' ? 10 : 16));

  const askAndroid = (step: 'date' | 'time', from: Date) =>
    DateTimePickerAndroid.open({
      mode: step,
      value: from,
      timeZoneName: ZONE,
      is24Hour: true,
      onValueChange: (_, date) =>
        step === 'date' && mode === 'datetime' ? askAndroid('time', date) : pick(date),
    });

  const toggle = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return askAndroid('date', shown);
    // The wheels report only a change, so the value they open on must be taken here.
    if (!open && !value) pick(shown);
    setOpen(!open);
  };

  const clear = () => {
    setOpen(false);
    onChange('');
  };

  return (
    <>
      <FieldButton
        label={label}
        text={value && text}
        placeholder="Choose a date"
        icon="calendar-outline"
        onPress={toggle}
        onClear={clearable ? clear : undefined}
        {...look}
      />
      {open && (
        <>
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="dark"
            accentColor={palette.primary}
            timeZoneName={ZONE}
            value={shown}
            onValueChange={(_, date) => pick(date)}
            style={{ alignSelf: 'center' }}
          />
          <Button label="Done" variant="link" onPress={toggle} />
        </>
      )}
    </>
  );
}
