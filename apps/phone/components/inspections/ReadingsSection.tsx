import type { Inspection } from '@fleet/domain';
import { useWatch } from 'react-hook-form';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { SwitchField } from '../kit/form/SwitchField';
import { WholeNumberField } from '../kit/form/WholeNumberField';
import { Section } from '../kit/Section';
import { formatMileage } from '../vehicles/wording';
import { FuelField } from './FuelField';
import type { Handover, InspectionForm } from './inspection-form';

interface Props {
  form: InspectionForm;
  handover: Handover;
  checkout?: Inspection;
}

function mileageHint({ booking: { startMileage }, kind, knownMileage }: Handover, typed: number) {
  if (kind === 'checkout' || startMileage === null)
    return knownMileage > 0 ? `On record: ${formatMileage(knownMileage)}.` : undefined;
  const start = formatMileage(startMileage);
  return typed > startMileage
    ? `${formatMileage(typed - startMileage)} driven since the start, at ${start}.`
    : `Started at ${start}.`;
}

export function ReadingsSection({ form, handover, checkout }: Props) {
  const { control } = form;
  const { booking, kind } = handover;
  const { instant } = useFormat();
  const now = useNow();
  const [mileage, endsNow] = useWatch({ control, name: ['mileage', 'endBookingNow'] });
  const isEarly = kind === 'return' && now > Date.parse(booking.start) && now < Date.parse(booking.end);
  return (
    <Section icon="speedometer-outline" title="Readings">
      <WholeNumberField
        control={control}
        name="mileage"
        label="Mileage"
        unit="km"
        hint={mileageHint(handover, mileage)}
      />
      <FuelField form={form} hint={checkout && `${checkout.fuelPct}% at checkout.`} />
      {(isEarly || endsNow) && (
        <SwitchField
          control={control}
          name="endBookingNow"
          label="End the rental now"
          hint={`It is booked until ${instant(booking.end)}. Ending it frees the vehicle; the price stays the same.`}
        />
      )}
    </Section>
  );
}
