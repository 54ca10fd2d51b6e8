import { counted } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';
import { tones } from '@/theme/tones';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';

/** Leads to the suspected pairs: all of them, or one client's. */
export function DuplicatesLink({ count, clientId }: { count: number; clientId?: string }) {
  const navigation = useNavigation();
  if (count === 0) return null;
  const { tint, color } = tones.primary;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('ClientDuplicates', { clientId })}
      className={`min-h-11 flex-row items-center gap-2.5 rounded-field border px-3 active:opacity-70 ${tint}`}
    >
      <Icon name="people" size={18} color={color} />
      <Text variant="strong" tone="primary" className="flex-1">
        {counted(count, 'possible duplicate')}
      </Text>
      <Icon name="chevron-forward" size={16} color={color} />
    </Pressable>
  );
}
