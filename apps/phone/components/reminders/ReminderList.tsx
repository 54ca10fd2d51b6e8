import type { Reminder } from '@fleet/domain';
import { View } from 'react-native';
import { SettingsGroup } from '../kit/SettingsGroup';
import { useShowMore } from '../kit/useShowMore';
import { ReminderRow } from './ReminderRow';

function ReminderGroup({ label, reminders }: { label: string; reminders: Reminder[] }) {
  const { shown, moreButton } = useShowMore(reminders);
  return (
    <SettingsGroup label={label}>
      {shown.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} />
      ))}
      {moreButton}
    </SettingsGroup>
  );
}

/** Draws nothing when there are no reminders. */
export function ReminderList({ reminders }: { reminders: Reminder[] }) {
  if (reminders.length === 0) return null;
  return (
    <View className="gap-4">
      <ReminderGroup label="Due back" reminders={reminders.filter(({ kind }) => kind === 'return')} />
      <ReminderGroup
        label="Service and insurance"
        reminders={reminders.filter(({ kind }) => kind !== 'return')}
      />
    </View>
  );
}
