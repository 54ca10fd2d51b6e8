import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSignOut } from '@/components/account/useSignOut';
import { Avatar } from '@/components/kit/Avatar';
import { Badge } from '@/components/kit/Badge';
import { Card } from '@/components/kit/Card';
import { Screen } from '@/components/kit/Screen';
import { SettingsGroup } from '@/components/kit/SettingsGroup';
import { SettingsRow } from '@/components/kit/SettingsRow';
import { Text } from '@/components/kit/Text';
import { NotificationSetting } from '@/components/reminders/NotificationSetting';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function SettingsScreen() {
  const { navigate } = useNavigation();
  const { account, isOwner, server } = useSession();
  const { pending, notSaved } = useSyncStatus();
  const signOut = useSignOut();
  const email = account?.email ?? '';

  return (
    <Screen>
      <Card className="flex-row items-center">
        <Avatar name={email} />
        <View className="flex-1 gap-1">
          <Text variant="strong">{email}</Text>
          <Badge label={isOwner ? 'Owner' : 'Staff'} tone="primary" />
        </View>
      </Card>
      <SettingsGroup label="Business">
        <SettingsRow
          icon="business-outline"
          title="Business profile"
          caption="Legal details, VAT and time zone"
          onPress={() => navigate('BusinessProfile')}
        />
        <SettingsRow
          icon="receipt-outline"
          title="Invoices"
          caption="Issued, paid and void"
          onPress={() => navigate('Invoices')}
        />
        {isOwner && (
          <SettingsRow
            icon="people-outline"
            title="Team"
            caption="Invite and remove staff"
            onPress={() => navigate('Team')}
          />
        )}
        {isOwner && (
          <SettingsRow
            icon="sync-outline"
            tone="platform"
            title="Platform connection"
            caption="Import rentals from Getaround"
            onPress={() => navigate('Platform')}
          />
        )}
      </SettingsGroup>
      <SettingsGroup label="This device">
        <NotificationSetting />
        <SettingsRow
          icon="cloud-upload-outline"
          tone={pending + notSaved > 0 ? 'warning' : 'success'}
          title="Unsent work"
          caption={
            pending + notSaved > 0
              ? `${pending} waiting, ${notSaved} refused`
              : 'Everything has reached the server'
          }
          onPress={() => navigate('NotSaved')}
        />
        <SettingsRow icon="log-out-outline" tone="danger" title="Sign out" onPress={signOut} />
      </SettingsGroup>
      <Text variant="caption" selectable className="text-center">
        {server}
      </Text>
    </Screen>
  );
}
