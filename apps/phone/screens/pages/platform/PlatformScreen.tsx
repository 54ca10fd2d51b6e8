import { Button } from '@/components/kit/Button';
import { Page } from '@/components/kit/Page';
import { PendingPage } from '@/components/kit/PendingPage';
import { ConnectForm } from '@/components/platform/connection/ConnectForm';
import { ConnectionSettings } from '@/components/platform/connection/ConnectionSettings';
import { ImportRows } from '@/components/platform/connection/ImportRows';
import { StatusCard } from '@/components/platform/connection/StatusCard';
import { useSyncNow } from '@/components/platform/connection/useSyncNow';
import { usePlatformConnection } from '@/hooks/usePlatformConnection';

const TITLE = 'Platform connection';

export function PlatformScreen() {
  const link = usePlatformConnection();
  const syncNow = useSyncNow(link);
  const { connection, syncing } = link;
  if (!connection) return <PendingPage title={TITLE} error={link.error} onRetry={link.refresh} />;
  if (!connection.connected) return <ConnectForm connection={connection} link={link} onConnected={syncNow} />;

  return (
    <Page
      title={TITLE}
      onRefresh={link.refresh}
      footer={<Button label="Sync now" icon="sync" busy={syncing} onPress={syncNow} />}
    >
      <StatusCard connection={connection} link={link} />
      <ImportRows latestRun={link.latestRun} />
      <ConnectionSettings connection={connection} change={link.change} onRepriced={syncNow} />
    </Page>
  );
}
