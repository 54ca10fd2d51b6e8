import { field } from '@fleet/domain';
import { BookingForm } from '@/components/bookings/BookingForm';
import { PendingPage } from '@/components/kit/PendingPage';
import { useDraft } from '@/hooks/useDraft';
import type { PageProps } from '@/navigation/routes';

export function BookingFormScreen({ route, navigation }: PageProps<'BookingForm'>) {
  const { id, unsavedId, vehicleId, clientId, day } = route.params ?? {};
  const draft = useDraft('bookings', { id, unsavedId });
  if (!draft.ready) return <PendingPage title="Edit booking" error={draft.error} onRetry={draft.refresh} />;

  // A new booking opens, since confirming it is often the next step.
  const isFresh = draft.isNew && !unsavedId;
  return (
    <BookingForm
      draft={draft}
      prefill={{ vehicleId, clientId, day: field.day.safeParse(day).data }}
      onSaved={(saved) => (isFresh ? navigation.replace('Booking', { id: saved.id }) : navigation.goBack())}
    />
  );
}
