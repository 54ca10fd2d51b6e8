import { counted, type Finance } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { Notice } from '../kit/Notice';

/** Why the figures below may not be the last word. */
export function FinanceNotices({ finance, outdated }: { finance: Finance; outdated: boolean }) {
  const { navigate } = useNavigation();
  const { online, pending } = useSyncStatus();
  const conflicts = finance.conflictBookingIds.length;
  return (
    <>
      {(outdated || !online) && (
        <Notice
          icon="cloud-offline-outline"
          message={`These are the last figures received${pending > 0 ? ', without your unsent changes' : ''}.`}
        />
      )}
      {conflicts > 0 && (
        <Notice
          kind="warning"
          title={`This month counts ${counted(conflicts, 'booking')} in conflict`}
          message="If the same rental was both typed and imported, it may be counted twice."
          action={{
            label: conflicts === 1 ? 'See the booking' : 'See the bookings',
            onPress: () => navigate('FinanceConflicts', { month: finance.month }),
          }}
        />
      )}
    </>
  );
}
