import type { PlatformConnection } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { PLATFORM_ICON } from '@/components/bookings/status-looks';
import { Badge } from '@/components/kit/Badge';
import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { IconTile } from '@/components/kit/IconTile';
import { Notice } from '@/components/kit/Notice';
import { Text } from '@/components/kit/Text';
import { useFormat } from '@/hooks/useFormat';
import type { PlatformLink } from '@/hooks/usePlatformConnection';
import { ProgressBar } from './ProgressBar';

function stateOf(connection: PlatformConnection, syncing: boolean) {
  if (!connection.connected) return { label: 'Not connected', tone: 'neutral', icon: 'unlink' } as const;
  if (syncing) return { label: 'Syncing', tone: 'platform', icon: 'sync' } as const;
  if (connection.tokenRefused) return { label: 'Token refused', tone: 'danger', icon: 'key' } as const;
  if (connection.lastError) return { label: 'Sync failed', tone: 'warning', icon: 'warning' } as const;
  return { label: 'Connected', tone: 'success', icon: 'checkmark-circle' } as const;
}

export function StatusCard({ connection, link }: { connection: PlatformConnection; link: PlatformLink }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { connected, lastSuccessAt, lastError, tokenRefused, history, unavailable } = connection;
  const { syncing, latestRun } = link;
  const running = latestRun?.status === 'running' ? latestRun.progress : undefined;

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={PLATFORM_ICON} tone="platform" />
        <View className="flex-1 gap-1">
          <Text variant="heading" role="heading" aria-level={2}>
            Getaround
          </Text>
          <Badge {...stateOf(connection, syncing)} />
        </View>
      </View>
      {connected ? (
        <DetailRow label="Last sync" value={lastSuccessAt ? format.instant(lastSuccessAt) : 'Never'} />
      ) : (
        <Text tone="neutral">
          Paste your token once. Rentals then arrive by themselves, matched to your vehicles and clients.
        </Text>
      )}
      {connected && (syncing || history) && <ProgressBar progress={history ?? running} />}
      {connected && history && (
        <Text variant="caption">
          Getaround limits the pace, so rentals arrive in batches, current ones first. It carries on with the
          app closed.
        </Text>
      )}
      {unavailable && <Notice kind="warning" message={unavailable} />}
      {connected && lastError && !syncing && !unavailable && (
        <Notice
          kind="error"
          message={lastError}
          action={
            tokenRefused
              ? { label: 'Enter a new token', onPress: () => navigate('PlatformToken') }
              : undefined
          }
        />
      )}
    </Card>
  );
}
