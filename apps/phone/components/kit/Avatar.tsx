import { View } from 'react-native';
import { tones, type Tone } from '@/theme/tones';
import { Text } from './Text';

interface Props {
  name: string;
  tone?: Tone;
  large?: boolean;
}

export function Avatar({ name, tone = 'primary', large = false }: Props) {
  const [initial = '?'] = name.match(/\p{L}/u) ?? [];
  const shape = large ? 'h-16 w-16 rounded-card' : 'h-11 w-11 rounded-field';
  return (
    <View aria-hidden className={`items-center justify-center border ${shape} ${tones[tone].tint}`}>
      <Text variant={large ? 'title' : 'heading'} tone={tone} allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}
