import { fromCents, periodOf, rentalDays, toCents, withVat } from '@fleet/domain';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Columns } from '@/components/kit/Columns';
import { AmountField } from '@/components/kit/form/AmountField';
import { Section } from '@/components/kit/Section';
import { Text } from '@/components/kit/Text';
import { useCachedRecord } from '@/hooks/useCached';
import { useFormat } from '@/hooks/useFormat';
import type { BookingFormState } from './booking-form-schema';

export const daysText = (days: number): string => `${days} ${days === 1 ? 'day' : 'days'}`;

function useSuggestedPrice({ control }: BookingFormState) {
  const { money, timeZone } = useFormat();
  const [vehicleId, start, end] = useWatch({ control, name: ['vehicleId', 'start', 'end'] });
  const dailyRate = useCachedRecord('vehicles', vehicleId)?.dailyRate;
  if (!dailyRate || !start || end <= start) return null;
  const days = rentalDays(periodOf({ start, end }), timeZone);
  return { price: fromCents(toCents(dailyRate) * days), reason: `${daysText(days)} at ${money(dailyRate)}` };
}

interface Props {
  form: BookingFormState;
  /** Whether the price follows the daily rate until someone types one. */
  suggests: boolean;
  locked: boolean;
}

export function PriceSection({ form, suggests, locked }: Props) {
  const { control, getValues, setValue } = form;
  const { money, currency } = useFormat();
  const price = useWatch({ control, name: 'priceExVat' });
  const suggestion = useSuggestedPrice(form);
  const suggested = suggestion?.price;

  const lastSuggested = useRef<number | undefined>(undefined);
  useEffect(() => {
    if (!suggests || suggested === undefined) return;
    const current = getValues('priceExVat') ?? lastSuggested.current;
    if (current === lastSuggested.current) setValue('priceExVat', suggested, { shouldValidate: true });
    lastSuggested.current = suggested;
  }, [suggests, suggested, getValues, setValue]);

  return (
    <Section icon="pricetag-outline" title="Price">
      <AmountField
        control={control}
        name="priceExVat"
        label="Price excluding VAT"
        unit={currency}
        disabled={locked}
        hint={price === suggested ? suggestion?.reason : undefined}
      />
      {suggestion && price !== suggested && !locked && (
        <Button
          variant="link"
          label={`Use ${money(suggestion.price)} (${suggestion.reason})`}
          onPress={() =>
            setValue('priceExVat', suggestion.price, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <Columns>
        <AmountField control={control} name="vatRate" label="VAT rate" unit="%" disabled={locked} />
        <AmountField control={control} name="deposit" label="Deposit" unit={currency} emptyAs={0} />
      </Columns>
    </Section>
  );
}

export function LiveTotal({ form: { control } }: { form: BookingFormState }) {
  const { money } = useFormat();
  const [price, rate] = useWatch({ control, name: ['priceExVat', 'vatRate'] });
  const amounts = Number.isFinite(price) && Number.isFinite(rate) ? withVat(price, rate) : null;
  return (
    <View aria-live="polite" className="flex-row items-center justify-between gap-3 px-1">
      <View className="shrink">
        <Text variant="label">Total including VAT</Text>
        <Text variant="caption">{amounts ? `VAT ${money(amounts.vat)}` : 'Enter a price'}</Text>
      </View>
      <Text variant="figure">{amounts ? money(amounts.totalIncVat) : '—'}</Text>
    </View>
  );
}
