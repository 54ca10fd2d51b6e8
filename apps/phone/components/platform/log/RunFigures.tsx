import { counted, type SyncRunSummary } from '@fleet/domain';
import { View } from 'react-native';
import { CONFLICT_ICON } from '@/components/bookings/status-looks';
import { Badge } from '@/components/kit/Badge';
import { Columns } from '@/components/kit/Columns';
import { Notice } from '@/components/kit/Notice';
import { StatTile } from '@/components/kit/StatTile';
import { ProgressBar } from '../connection/ProgressBar';
import { problemsOf } from '../wording';

/** What a run did, or what a preview would do. */
export function RunFigures({ run }: { run: SyncRunSummary }) {
  if (run.status === 'running') return <ProgressBar progress={run.progress} />;
  if (run.status === 'failed')
    return <Notice kind="error" title="Nothing was changed" message={run.error ?? undefined} />;

  const { imported, updated, unchanged, conflicts, newVehicles, newClients } = run;
  const problems = problemsOf(run);
  const marks = [
    { count: conflicts, noun: 'conflict', tone: 'danger', icon: CONFLICT_ICON },
    { count: newVehicles, noun: 'new vehicle', tone: 'warning', icon: 'car-sport' },
    { count: newClients, noun: 'new client', tone: 'primary', icon: 'person' },
    { count: unchanged, noun: 'unchanged rental', tone: 'neutral', icon: 'checkmark' },
  ] as const;
  return (
    <View className="gap-3">
      <Columns count={3}>
        <StatTile label="New" value={imported} tone={imported > 0 ? 'success' : undefined} />
        <StatTile label="Updated" value={updated} tone={updated > 0 ? 'primary' : undefined} />
        <StatTile label="Skipped" value={problems} tone={problems > 0 ? 'warning' : undefined} />
      </Columns>
      <View className="flex-row flex-wrap gap-1.5">
        {marks.map(
          ({ count, noun, ...look }) =>
            count > 0 && <Badge key={noun} label={counted(count, noun)} {...look} />,
        )}
      </View>
    </View>
  );
}
