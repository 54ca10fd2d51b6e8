import { reminderText, type Reminder } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { useBusiness } from '@/hooks/useBusiness';
import { recordOf } from '@/hooks/useReminders';
import { SettingsRow } from '../kit/SettingsRow';

const ICONS = { return: 'key-outline', service: 'build-outline', insurance: 'shield-outline' } as const;

export function ReminderRow({ reminder }: { reminder: Reminder }) {
  const { navigate } = useNavigation();
  const { title, detail } = reminderText(reminder, useBusiness().timeZone);
  const { page, id } = recordOf(reminder);
  return (
    <SettingsRow
      icon={ICONS[reminder.kind]}
      tone={reminder.overdue ? 'danger' : 'warning'}
      title={title}
      caption={detail}
      onPress={() => navigate(page, { id })}
    />
  );
}
