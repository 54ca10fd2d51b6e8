import type { FieldChange, RentalOutcome } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Badge } from '@/components/kit/Badge';
import { Card } from '@/components/kit/Card';
import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';

export const OUTCOME_LOOKS = {
  skipped: { label: 'Skipped', tone: 'warning' },
  updated: { label: 'Updated', tone: 'primary' },
  imported: { label: 'New', tone: 'success' },
  unchanged: { label: 'Unchanged', tone: 'neutral' },
} as const;

function Change({ change: { label, before, after } }: { change: FieldChange }) {
  return (
    <View>
      <Text variant="label">{label}</Text>
      {before !== null && <Text variant="caption">{`Was ${before}`}</Text>}
      <Text variant="caption" tone="ink">
        {before === null ? after : `Now ${after}`}
      </Text>
    </View>
  );
}

/** What an import did with one rental. */
export function OutcomeCard({ rental }: { rental: RentalOutcome }) {
  const { navigate } = useNavigation();
  const { externalId, outcome, summary, reason, changes, bookingId } = rental;
  return (
    <Card onPress={bookingId ? () => navigate('Booking', { id: bookingId }) : undefined}>
      <View className="gap-1">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {externalId ? `Rental ${externalId}` : 'No rental id'}
          </Text>
          <Badge {...OUTCOME_LOOKS[outcome]} />
          {bookingId && <Icon name="chevron-forward" size={18} />}
        </View>
        {summary ? <Text variant="caption">{summary}</Text> : null}
        {reason && outcome !== 'unchanged' ? (
          <Text variant="caption" tone={outcome === 'skipped' ? 'warning' : 'ink'}>
            {reason}
          </Text>
        ) : null}
      </View>
      {changes.length > 0 && (
        <View className="gap-2 rounded-field bg-page p-3">
          {changes.map((change) => (
            <Change key={change.field} change={change} />
          ))}
        </View>
      )}
    </Card>
  );
}
