import { Pressable, View } from 'react-native';
import { palette } from '@/theme/palette';
import { Gradient } from './Gradient';
import { Icon } from './Icon';

/** Floats at the bottom right of its screen; `List` leaves room for it. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute bottom-gutter right-gutter h-14 w-14 items-center justify-center overflow-hidden rounded-full active:opacity-70"
    >
      <Gradient />
      <View>
        <Icon name="add" size={30} color={palette.onPrimary} />
      </View>
    </Pressable>
  );
}
