import { addMonths, formatMonth, formatShortMonth } from '@fleet/domain';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { palette } from '@/theme/palette';
import { Button } from '../kit/Button';
import { Columns } from '../kit/Columns';
import { Icon } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import { Screen } from '../kit/Screen';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';

interface Props {
  month: string;
  thisMonth: string;
  onChange: (month: string) => void;
}

function Stepper(props: { unit: string; onStep: (by: number) => void; children: ReactNode }) {
  return (
    <View className="flex-row items-center justify-between gap-2">
      <IconButton icon="chevron-back" label={`Previous ${props.unit}`} onPress={() => props.onStep(-1)} />
      {props.children}
      <IconButton icon="chevron-forward" label={`Next ${props.unit}`} onPress={() => props.onStep(1)} />
    </View>
  );
}

function MonthGrid({ month, thisMonth, onChange }: Props) {
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
  return (
    <Screen>
      <Stepper unit="year" onStep={(by) => setYear(year + by)}>
        <Text variant="figure" aria-live="polite">
          {year}
        </Text>
      </Stepper>
      <Columns count={3}>
        {months.map((each) => (
          <Pressable
            key={each}
            role="radio"
            aria-label={formatMonth(each)}
            aria-checked={each === month}
            onPress={() => onChange(each)}
            className={`min-h-14 items-center justify-center rounded-field border active:opacity-70 ${each === month ? 'border-primary bg-primary' : 'border-line bg-card'}`}
          >
            <Text variant="strong" tone={each === month ? 'onPrimary' : undefined}>
              {formatShortMonth(each)}
            </Text>
          </Pressable>
        ))}
      </Columns>
      <Button variant="link" label="This month" onPress={() => onChange(thisMonth)} />
    </Screen>
  );
}

export function MonthPicker({ month, thisMonth, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const choose = (chosen: string) => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <>
      <Stepper unit="month" onStep={(by) => onChange(addMonths(month, by))}>
        <Pressable
          role="button"
          aria-label={`Month: ${formatMonth(month)}`}
          onPress={() => setOpen(true)}
          className="min-h-11 flex-1 flex-row items-center justify-center gap-1 rounded-field border border-line bg-card px-2 active:bg-raised"
        >
          <Text variant="strong" className="shrink text-center">
            {formatMonth(month)}
          </Text>
          <Icon name="chevron-down" size={16} color={palette.primary} />
        </Pressable>
      </Stepper>
      <Sheet visible={open} title="Choose a month" onClose={() => setOpen(false)}>
        <MonthGrid month={month} thisMonth={thisMonth} onChange={choose} />
      </Sheet>
    </>
  );
}
