import { toIso, type Booking } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Columns } from '@/components/kit/Columns';
import { DateTimeField } from '@/components/kit/form/DateTimeField';
import { SelectField } from '@/components/kit/form/SelectField';
import { Notice } from '@/components/kit/Notice';
import { Section } from '@/components/kit/Section';
import { useCached, useCachedRecord } from '@/hooks/useCached';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { bookingsInTheWay, dayAfter, overdueWith } from './availability';
import type { BookingFormState } from './booking-form-schema';
import { useVehicleOptions } from './useVehicleOptions';

interface Props {
  form: BookingFormState;
  edited?: Booking;
}

/** What would stop the booking, or deserves a thought, as soon as it is typed. */
function Warnings({ form: { control }, edited }: Props) {
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const bookings = useCached('bookings');
  const [vehicleId, start, end] = useWatch({ control, name: ['vehicleId', 'start', 'end'] });
  const vehicle = useCachedRecord('vehicles', vehicleId);
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  if (!vehicle) return null;

  // Once sent, the booking is in the cache and would seem to be in its own way.
  const isSent = isSubmitting || isSubmitSuccessful;
  const [inTheWay] = isSent ? [] : bookingsInTheWay(bookings.values(), { vehicleId, start, end }, edited);
  const overdue = overdueWith(bookings.values(), vehicleId, now, edited?.id);
  return (
    <>
      {inTheWay && (
        <Notice
          kind="warning"
          title="Already booked"
          message={`${inTheWay.clientName}, ${format.period(inTheWay)}. Choose other dates or another vehicle.`}
          action={{
            label: 'Open that booking',
            onPress: () => navigation.navigate('Booking', { id: inTheWay.id }),
          }}
        />
      )}
      {overdue && (
        <Notice
          kind="warning"
          title="This vehicle is overdue"
          message={`${overdue.clientName} was due to return it on ${format.instant(overdue.end)}.`}
        />
      )}
      {(vehicle.status === 'maintenance' || vehicle.status === 'inactive') && (
        <Notice
          kind="warning"
          message={`${vehicle.plate} is ${vehicle.status === 'inactive' ? 'inactive' : 'in maintenance'}.`}
        />
      )}
    </>
  );
}

/** Moving the start past the end takes the end along, and any new slot clears the last refusal. */
function useEndAfterStart({ subscribe, setValue, clearErrors }: BookingFormState, timeZone: string) {
  useEffect(() => {
    const formState = { values: true };
    const stops = [
      subscribe({ name: ['vehicleId', 'start', 'end'], formState, callback: () => clearErrors('root') }),
      subscribe({
        name: 'start',
        formState,
        callback: ({ name, values: { start, end } }) => {
          if (name !== 'start' || !start || start < end) return;
          setValue('end', toIso(dayAfter(Date.parse(start), timeZone)), { shouldValidate: true });
        },
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [subscribe, setValue, clearErrors, timeZone]);
}

export function ScheduleSection({ form, edited }: Props) {
  const { control } = form;
  const { timeZone } = useFormat();
  const options = useVehicleOptions(form, edited);
  useEndAfterStart(form, timeZone);

  return (
    <Section icon="car-sport-outline" title="Vehicle and dates">
      <SelectField
        control={control}
        name="vehicleId"
        label="Vehicle"
        options={options}
        placeholder="Choose a vehicle"
      />
      <Columns minWidth={230}>
        <DateTimeField control={control} name="start" label="Start" timeZone={timeZone} />
        <DateTimeField control={control} name="end" label="End" timeZone={timeZone} />
      </Columns>
      <Warnings form={form} edited={edited} />
    </Section>
  );
}
