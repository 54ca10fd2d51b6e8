import { counted, type SyncRunSummary } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { SettingsGroup } from '@/components/kit/SettingsGroup';
import { SettingsRow } from '@/components/kit/SettingsRow';
import { usePlatformStatus } from '@/hooks/usePlatformStatus';
import { resultOf } from '../wording';

/** What is of use with or without a token. */
export function ImportRows({ latestRun }: { latestRun?: SyncRunSummary }) {
  const { navigate } = useNavigation();
  const waiting = usePlatformStatus()?.reviewCount ?? 0;
  return (
    <SettingsGroup label="Imports">
      {waiting > 0 && (
        <SettingsRow
          icon="notifications-outline"
          tone="warning"
          title={`${counted(waiting, 'item')} to decide`}
          caption="The rest was matched for you"
          onPress={() => navigate('Inbox')}
        />
      )}
      {latestRun && (
        <SettingsRow
          icon="list-outline"
          title="Sync log"
          caption={
            latestRun.status === 'running'
              ? 'A sync is under way'
              : `Latest: ${resultOf(latestRun).toLowerCase()}`
          }
          onPress={() => navigate('SyncRuns')}
        />
      )}
      <SettingsRow
        icon="document-attach-outline"
        title="Import from a file"
        caption="Turo’s export, or any CSV or Excel file"
        onPress={() => navigate('RentalImport')}
      />
    </SettingsGroup>
  );
}
