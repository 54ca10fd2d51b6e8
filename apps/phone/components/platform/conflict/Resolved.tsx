import type { Booking } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { BookingRow } from '@/components/bookings/BookingRow';
import { Button } from '@/components/kit/Button';
import { Notice } from '@/components/kit/Notice';
import { Page } from '@/components/kit/Page';

export function Resolved({ booking, onUndoJoin }: { booking: Booking; onUndoJoin?: () => void }) {
  const navigation = useNavigation();
  return (
    <Page title="Conflict" footer={<Button label="Done" icon="checkmark" onPress={navigation.goBack} />}>
      <Notice
        kind="success"
        title={onUndoJoin ? 'Joined as one rental' : 'No conflict left'}
        message="This booking no longer overlaps another."
        action={onUndoJoin && { label: 'Undo the join', onPress: onUndoJoin }}
      />
      <BookingRow booking={booking} />
    </Page>
  );
}
