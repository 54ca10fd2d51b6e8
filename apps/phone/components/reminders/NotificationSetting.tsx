import { DUE_SOON_DAYS } from '@fleet/domain';
import { Linking, View } from 'react-native';
import { deviceAlerts, useAlertsState, type Alerts } from '@/hooks/useAlerts';
import { Notice } from '../kit/Notice';
import { SettingsRow } from '../kit/SettingsRow';
import { Toggle } from '../kit/Toggle';

const ROW = { icon: 'notifications-outline', title: 'Notifications' } as const;

const PROBLEMS = {
  refused: {
    title: 'Notifications are blocked',
    message: 'Allow them for Fleet Manager in this phone’s settings. Reminders still show under the bell.',
    action: { label: 'Open settings', onPress: () => void Linking.openSettings() },
  },
  failed: {
    title: 'Notifications could not be set',
    message: 'Turn the switch off and on to try again. Reminders still show under the bell.',
  },
};

function NotificationSwitch({ alerts }: { alerts: Alerts }) {
  const { enabled, problem } = useAlertsState(alerts);
  const change = (on: boolean) => void (on ? alerts.turnOn() : alerts.turnOff());
  return (
    <>
      <SettingsRow
        {...ROW}
        caption={`Returns due today, service and insurance within ${DUE_SOON_DAYS} days`}
        trailing={<Toggle label={ROW.title} value={enabled} onChange={change} />}
      />
      {problem && (
        <View className="px-4 pb-4">
          <Notice kind="warning" {...PROBLEMS[problem]} />
        </View>
      )}
    </>
  );
}

/** A row for a `SettingsGroup`. */
export function NotificationSetting() {
  if (deviceAlerts) return <NotificationSwitch alerts={deviceAlerts} />;
  return (
    <SettingsRow {...ROW} tone="neutral" caption="In the phone app. Here, reminders show under the bell." />
  );
}
