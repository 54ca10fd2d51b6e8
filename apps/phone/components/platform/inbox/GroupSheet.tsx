import type { Review } from '@fleet/domain';
import { BookingRow } from '@/components/bookings/BookingRow';
import { Card } from '@/components/kit/Card';
import { List } from '@/components/kit/List';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { useRecord } from '@/hooks/useRecord';

function GroupRow({ id, onLeave }: { id: string; onLeave: () => void }) {
  const { record, error } = useRecord('bookings', id);
  if (record) return <BookingRow booking={record} onLeave={onLeave} />;
  return (
    <Card className="h-36 justify-center">
      <Text tone="neutral">{error?.message ?? 'Loading…'}</Text>
    </Card>
  );
}

/** The rentals that one decision covers. */
export function GroupSheet({ review, onClose }: { review: Review; onClose: () => void }) {
  return (
    <Sheet visible title={review.title} onClose={onClose}>
      <List
        items={review.bookingIds}
        keyOf={(id) => id}
        renderItem={(id) => <GroupRow id={id} onLeave={onClose} />}
        empty={{ icon: 'checkmark-done', title: 'None left' }}
      />
    </Sheet>
  );
}
