import { counted, formatCount, type SyncProgress } from '@fleet/domain';
import { View } from 'react-native';
import { Text } from '@/components/kit/Text';
import { timeLeft } from '../wording';

/** A sliver shows from the start, so that the bar reads as one. */
const LEAST_PERCENT = 3;

export function ProgressBar({ progress }: { progress?: SyncProgress }) {
  const known = progress && progress.total > 0 ? progress : null;
  const percent = known ? Math.min(100, Math.round((100 * known.done) / known.total)) : 0;
  return (
    <View className="gap-2">
      <View
        accessible
        role="progressbar"
        aria-label="Import"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-raised"
      >
        <View
          className="h-2 rounded-full bg-platform"
          style={{ width: `${Math.max(LEAST_PERCENT, percent)}%` }}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" tone="ink">
          {known ? `${formatCount(known.done)} of ${counted(known.total, 'rental')}` : 'Looking for rentals…'}
        </Text>
        {known && <Text variant="caption">{timeLeft(known)}</Text>}
      </View>
    </View>
  );
}
