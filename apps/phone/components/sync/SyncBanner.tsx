import { useNavigation, useRoute } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { tones, type Tone } from '@/theme/tones';

type Status = ReturnType<typeof useSyncStatus>;

const changes = (count: number) => `${count} ${count === 1 ? 'change' : 'changes'}`;

function wordsFor({ online, pending, notSaved, storageFull }: Status): string[] {
  return [
    online ? '' : 'Offline',
    notSaved > 0 ? `${changes(notSaved)} not saved` : '',
    pending > 0 ? `${changes(pending)} pending` : '',
    !online && pending + notSaved === 0 ? 'showing saved data' : '',
    storageFull ? 'Device storage is full, so less is kept for offline use' : '',
  ].filter(Boolean);
}

function lookOf({ online, notSaved, storageFull }: Status): { tone: Tone; icon: IconName } {
  if (notSaved > 0) return { tone: 'danger', icon: 'alert-circle' };
  if (!online) return { tone: 'warning', icon: 'cloud-offline-outline' };
  return storageFull
    ? { tone: 'warning', icon: 'warning' }
    : { tone: 'primary', icon: 'cloud-upload-outline' };
}

/** Says whatever stands between this device and the server. Nothing, when all is saved. */
export function SyncBanner() {
  const navigation = useNavigation();
  const all = useSyncStatus();
  // That page lists the writes itself.
  const status = useRoute().name === 'NotSaved' ? { ...all, pending: 0, notSaved: 0 } : all;
  const text = wordsFor(status).join(' · ');
  if (!text) return null;

  const { tone, icon } = lookOf(status);
  const hasWrites = status.pending + status.notSaved > 0;
  const look = `flex-row items-center gap-2 rounded-field border px-3 py-1.5 ${tones[tone].tint}`;
  const content = (
    <>
      <Icon name={icon} size={16} color={tones[tone].color} />
      <Text variant="caption" tone={tone} className="flex-1 font-bold">
        {text}
      </Text>
    </>
  );
  return (
    <View role="status" aria-live="polite" className="px-gutter pb-2">
      {hasWrites ? (
        <Pressable
          role="button"
          onPress={() => navigation.navigate('NotSaved')}
          className={`min-h-11 active:opacity-70 ${look}`}
        >
          {content}
          <Icon name="chevron-forward" size={16} color={tones[tone].color} />
        </Pressable>
      ) : (
        <View className={look}>{content}</View>
      )}
    </View>
  );
}
