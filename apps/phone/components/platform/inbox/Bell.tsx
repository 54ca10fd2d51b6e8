import { useNavigation } from '@react-navigation/native';
import { IconButton } from '@/components/kit/IconButton';
import { usePlatformStatus } from '@/hooks/usePlatformStatus';
import { useReminders } from '@/hooks/useReminders';

export function Bell() {
  const { navigate } = useNavigation();
  const toDecide = usePlatformStatus()?.reviewCount ?? 0;
  const { reminders } = useReminders();
  return (
    <IconButton
      icon="notifications-outline"
      label="Inbox"
      count={toDecide + reminders.length}
      onPress={() => navigate('Inbox')}
    />
  );
}
