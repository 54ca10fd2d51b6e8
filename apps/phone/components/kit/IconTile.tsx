import { View } from 'react-native';
import { tones, type Tone } from '@/theme/tones';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  small?: boolean;
}

export function IconTile({ icon, tone = 'primary', small = false }: Props) {
  const shape = small ? 'h-8 w-8 rounded-xl' : 'h-11 w-11 rounded-field';
  return (
    <View className={`items-center justify-center border ${shape} ${tones[tone].tint}`}>
      <Icon name={icon} size={small ? 16 : 22} color={tones[tone].color} />
    </View>
  );
}
