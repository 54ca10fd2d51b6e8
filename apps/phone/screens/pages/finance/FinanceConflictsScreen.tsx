import { formatMonth } from '@fleet/domain';
import { BookingRow } from '@/components/bookings/BookingRow';
import { List } from '@/components/kit/List';
import { LoadingState } from '@/components/kit/LoadingState';
import { Notice } from '@/components/kit/Notice';
import { Page } from '@/components/kit/Page';
import { useFinance } from '@/hooks/useFinance';
import { useRecord } from '@/hooks/useRecord';
import type { PageProps } from '@/navigation/routes';

function CountedBooking({ id }: { id: string }) {
  const { record, error, refresh } = useRecord('bookings', id);
  if (record) return <BookingRow booking={record} />;
  if (!error) return <LoadingState />;
  return <Notice kind="warning" message={error.message} action={{ label: 'Try again', onPress: refresh }} />;
}

export function FinanceConflictsScreen({ route: { params } }: PageProps<'FinanceConflicts'>) {
  const { data: finance, loading, error, refresh } = useFinance(params.month);
  return (
    <Page title="In conflict" caption={finance && `Counted in ${formatMonth(finance.month)}`} scroll={false}>
      <List
        items={finance?.conflictBookingIds ?? []}
        keyOf={(id) => id}
        renderItem={(id) => <CountedBooking id={id} />}
        loading={loading}
        error={error}
        onRefresh={refresh}
        empty={{
          icon: 'checkmark-circle-outline',
          title: 'No conflicts left',
          message: 'No booking counted in this month overlaps another.',
        }}
      />
    </Page>
  );
}
