import { View } from 'react-native';
import { tones, type Tone } from '@/theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props) {
  return (
    <View className="max-w-full flex-row">
      <View
        className={`shrink flex-row items-center gap-1 rounded-full border px-2.5 py-1 ${tones[tone].tint}`}
      >
        {icon && <Icon name={icon} size={12} color={tones[tone].color} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
