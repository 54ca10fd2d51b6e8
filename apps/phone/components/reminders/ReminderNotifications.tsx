import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { deviceAlerts, useAlertsInSession, useRescheduling, type Alerts } from '@/hooks/useAlerts';

function WhileOn({ alerts }: { alerts: Alerts }) {
  const navigation = useNavigation();
  useRescheduling(alerts);
  useEffect(
    () =>
      alerts.watchTaps(({ record }) =>
        record ? navigation.navigate(record.page, { id: record.id }) : navigation.navigate('Inbox'),
      ),
    [alerts, navigation],
  );
  return null;
}

function OnDevice({ alerts }: { alerts: Alerts }) {
  return useAlertsInSession(alerts) && <WhileOn alerts={alerts} />;
}

/** Draws nothing. It goes after the navigator, which must be ready for the tap that opened the app. */
export function ReminderNotifications() {
  return deviceAlerts && <OnDevice alerts={deviceAlerts} />;
}
