import { platformName, type SyncRunSummary, type SyncTrigger } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '@/components/kit/Card';
import { Icon } from '@/components/kit/Icon';
import { IconTile } from '@/components/kit/IconTile';
import { Text } from '@/components/kit/Text';
import { useFormat } from '@/hooks/useFormat';
import { problemsOf, resultOf } from '../wording';

const TRIGGERS: Record<SyncTrigger, string> = {
  manual: 'From the app',
  schedule: 'Automatic',
  webhook: 'Webhook',
  history: 'History',
  file: 'File',
};

export const originOf = ({ trigger, platform }: SyncRunSummary) =>
  `${platformName(platform)} · ${TRIGGERS[trigger]}`;

function lookOf(run: SyncRunSummary) {
  if (run.status === 'running') return { icon: 'sync', tone: 'platform' } as const;
  if (run.status === 'failed') return { icon: 'alert-circle', tone: 'danger' } as const;
  if (problemsOf(run) > 0) return { icon: 'warning', tone: 'warning' } as const;
  return { icon: 'checkmark', tone: run.imported + run.updated > 0 ? 'success' : 'neutral' } as const;
}

export function RunCard({ run }: { run: SyncRunSummary }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  return (
    <Card onPress={() => navigate('SyncRun', { id: run.id })}>
      <View className="flex-row items-center gap-3">
        <IconTile {...lookOf(run)} />
        <View className="flex-1">
          <Text variant="strong">{resultOf(run)}</Text>
          <Text variant="caption">{format.instant(run.at)}</Text>
          <Text variant="caption">{originOf(run)}</Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </View>
      {run.error && (
        <Text variant="caption" tone="danger">
          {run.error}
        </Text>
      )}
    </Card>
  );
}
