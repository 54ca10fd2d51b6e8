import { Pressable, View } from 'react-native';
import { palette } from '@/theme/palette';
import { tones, type Tone } from '@/theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Without the square around it. */
  plain?: boolean;
  /** How many things wait behind it. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  plain = false,
  count = 0,
  disabled = false,
}: Props) {
  const usualColor = plain ? palette.muted : palette.ink;
  return (
    <Pressable
      role="button"
      aria-label={count > 0 ? `${label}, ${count}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-field active:bg-raised ${plain ? '' : 'border border-line bg-card'} ${disabled ? 'opacity-50' : 'opacity-100'}`}
    >
      <Icon name={icon} color={tone ? tones[tone].color : usualColor} />
      {count > 0 && (
        <View className="absolute -right-1.5 -top-1.5 h-5 min-w-5 items-center justify-center rounded-full bg-warning px-1">
          <Text variant="label" tone="onPrimary" allowFontScaling={false} numberOfLines={1}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
