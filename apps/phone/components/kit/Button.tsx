import { ActivityIndicator, Pressable, View } from 'react-native';
import { palette } from '@/theme/palette';
import { tones } from '@/theme/tones';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  main: { look: 'border-0 bg-primary', tone: 'onPrimary', color: palette.onPrimary },
  secondary: { look: 'border border-line bg-raised', tone: 'ink', color: palette.ink },
  danger: { look: `border ${tones.danger.tint}`, tone: 'danger', color: tones.danger.color },
  link: { look: 'border-0', tone: 'primary', color: palette.primary },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'main',
  icon,
  busy = false,
  disabled = false,
  compact,
}: ButtonProps) {
  const { look, tone, color } = VARIANTS[variant];
  const size = compact || variant === 'link' ? 'min-h-11 px-3.5' : 'min-h-[52px] px-4';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`justify-center overflow-hidden rounded-full py-1.5 active:opacity-70 ${size} ${look} ${disabled ? 'opacity-50' : 'opacity-100'}`}
    >
      {variant === 'main' && <Gradient />}
      <View className="flex-row items-center justify-center gap-2">
        {busy ? (
          <ActivityIndicator aria-hidden size={18} color={color} />
        ) : (
          icon && <Icon name={icon} size={18} color={color} />
        )}
        <Text variant="strong" tone={tone} className="shrink text-center">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
