import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/kit/Icon';
import { Notice } from '@/components/kit/Notice';
import { Text } from '@/components/kit/Text';
import { useDialogs } from '@/components/kit/useDialogs';
import { usePlatformStatus } from '@/hooks/usePlatformStatus';
import { useSession } from '@/hooks/useSession';
import { tones } from '@/theme/tones';

const TITLES = { token_refused: 'Getaround refuses the token', no_recent_sync: 'No sync for over a day' };

/** Tells everyone that the calendar may lack platform rentals. Short, to leave the grid its room. */
export function PlatformWarning({ className }: { className?: string }) {
  const { navigate } = useNavigation();
  const { isOwner } = useSession();
  const { choose } = useDialogs();
  const { warning, syncing, lastSuccessAt } = usePlatformStatus() ?? {};
  if (!warning && syncing && !lastSuccessAt)
    return (
      <View className={className}>
        <Notice
          icon="sync"
          message="Importing from Getaround. Its first rentals show within three minutes."
        />
      </View>
    );
  if (!warning) return null;

  const title = TITLES[warning.kind];
  const explain = () => choose({ title, message: warning.message, choices: [], cancelLabel: 'OK' });
  return (
    <View role="alert" className={className}>
      <Pressable
        role="button"
        onPress={() => (isOwner ? navigate('Platform') : explain())}
        className={`flex-row items-center gap-2.5 rounded-field border px-3 py-2 active:opacity-70 ${tones.warning.tint}`}
      >
        <Icon name="warning" color={tones.warning.color} />
        <View className="flex-1">
          <Text variant="strong" tone="warning">
            {title}
          </Text>
          <Text variant="caption" tone="ink">
            {isOwner ? 'Rentals may be missing here.' : 'Rentals may be missing. Tell the owner.'}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color={tones.warning.color} />
      </Pressable>
    </View>
  );
}
