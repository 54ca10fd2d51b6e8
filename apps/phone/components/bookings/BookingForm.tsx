import { BOOKING_DEFAULTS, isUnfinished, overlapMessage } from '@fleet/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ClientPicker } from '@/components/clients/ClientPicker';
import { ClientWarnings } from '@/components/clients/ClientWarnings';
import { useGoAhead } from '@/components/clients/useGoAhead';
import { Card } from '@/components/kit/Card';
import { Columns } from '@/components/kit/Columns';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { TextField } from '@/components/kit/form/TextField';
import { useZodForm } from '@/components/kit/form/useZodForm';
import { WholeNumberField } from '@/components/kit/form/WholeNumberField';
import { Notice } from '@/components/kit/Notice';
import { Section } from '@/components/kit/Section';
import { useBusiness } from '@/hooks/useBusiness';
import { useCached } from '@/hooks/useCached';
import type { Draft } from '@/hooks/useDraft';
import { useNow } from '@/hooks/useNow';
import { useToday } from '@/hooks/useToday';
import type { Saved } from '@/hooks/useWrites';
import { bookingsInTheWay, suggestSlot } from './availability';
import { bookingFormSchema, type BookingValues } from './booking-form-schema';
import { LiveTotal, PriceSection } from './PriceSection';
import { ScheduleSection } from './ScheduleSection';

interface Props {
  draft: Draft<'bookings'>;
  /** What a new booking starts from. */
  prefill: { vehicleId?: string; clientId?: string; day?: string };
  onSaved: (saved: Saved) => void;
}

export function BookingForm({ draft, prefill, onSaved }: Props) {
  const { timeZone, defaultVatRate } = useBusiness();
  const now = useNow();
  const today = useToday();
  const bookings = useCached('bookings');
  const vehicles = useCached('vehicles');
  const { original: edited, refusal } = draft;
  const invoice = edited?.invoice;

  const [defaults] = useState(() => ({
    ...BOOKING_DEFAULTS,
    ...suggestSlot(bookings.values(), { ...prefill, day: prefill.day ?? today }, now, timeZone),
    clientId: prefill.clientId ?? '',
    vatRate: defaultVatRate,
    ...draft.initial,
  }));
  const form = useZodForm(bookingFormSchema, defaults);
  const { control } = form;
  const [clientId, end] = useWatch({ control, name: ['clientId', 'end'] });
  const mayGoAhead = useGoAhead();

  async function save(values: BookingValues) {
    const plate = vehicles.get(values.vehicleId)?.plate;
    // Offline, this is the only check there is until the booking is sent.
    const [inTheWay] = bookingsInTheWay(bookings.values(), values, edited);
    if (inTheWay) throw new Error(overlapMessage(inTheWay, timeZone, plate));
    if (values.clientId !== edited?.clientId && !(await mayGoAhead(values, 'Book'))) return;
    onSaved(await draft.save(values));
  }

  return (
    <FormScreen
      title={draft.isNew ? 'New booking' : 'Edit booking'}
      form={form}
      onSubmit={save}
      summary={<LiveTotal form={form} />}
    >
      {refusal && <Notice kind="error" title="Not saved" message={refusal.message} />}
      {invoice && (
        <Notice
          icon="lock-closed"
          message={`The client, price and VAT rate are locked by invoice ${invoice.number}. Void it to change them.`}
        />
      )}
      {edited?.source === 'platform' && <Notice message="Changes made here do not reach the platform." />}
      <Card sections>
        <ScheduleSection form={form} edited={edited} />
        <Section icon="person-outline" title="Client">
          <ClientPicker control={control} name="clientId" label="Client" disabled={Boolean(invoice)} />
          {(!edited || isUnfinished(edited.status)) && <ClientWarnings clientId={clientId} end={end} />}
        </Section>
        <PriceSection form={form} suggests={draft.isNew && !refusal} locked={Boolean(invoice)} />
        <Section icon="document-text-outline" title="Details">
          <Columns minWidth={130}>
            <WholeNumberField control={control} name="startMileage" label="Start mileage" unit="km" />
            {edited?.status === 'completed' && (
              <WholeNumberField control={control} name="endMileage" label="End mileage" unit="km" />
            )}
          </Columns>
          <TextField control={control} name="notes" label="Notes" multiline />
        </Section>
      </Card>
    </FormScreen>
  );
}
