import { Pressable, View } from 'react-native';
import { palette } from '@/theme/palette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  count?: number;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, selected, onPress, icon, count, role = 'checkbox' }: Props) {
  const look = selected ? 'border-primary bg-primary' : 'border-line bg-card';
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      className="min-h-11 min-w-11 justify-center active:opacity-70"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${look}`}
      >
        {icon && <Icon name={icon} size={14} color={selected ? palette.onPrimary : palette.muted} />}
        <Text variant="label" tone={selected ? 'onPrimary' : undefined}>
          {count === undefined ? label : `${label} · ${count}`}
        </Text>
      </View>
    </Pressable>
  );
}
