import { Pressable, View } from 'react-native';
import type { Tone } from '@/theme/tones';
import { FittedFigure } from './FittedFigure';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  label: string;
  value: string | number;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
  /** For a tile that acts as a filter. */
  selected?: boolean;
  /** Shows that a tile without an icon leads to a page. */
  opens?: boolean;
}

export function StatTile({ label, value, caption, icon, tone, onPress, selected, opens }: Props) {
  const look = `grow rounded-[20px] border p-3 ${selected ? 'border-primary bg-primary/10' : 'border-line bg-card'}`;
  const spoken = [`${label}: ${value}`, caption].filter(Boolean).join(', ');
  const content = (
    <>
      {icon && (
        <View className="mb-2 flex-row items-center justify-between">
          <IconTile icon={icon} tone={tone} small />
          {onPress && <Icon name="chevron-forward" size={16} />}
        </View>
      )}
      {/* Read label first, drawn figure first. */}
      <View className="flex-col-reverse">
        <View className="flex-row items-center justify-between">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {opens && <Icon name="chevron-forward" size={14} />}
        </View>
        <FittedFigure value={String(value)} tone={icon ? undefined : tone} />
      </View>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </>
  );
  return onPress ? (
    <Pressable role="button" aria-label={spoken} onPress={onPress} className={`${look} active:bg-raised`}>
      {content}
    </Pressable>
  ) : (
    <View accessible role="group" aria-label={spoken} className={look}>
      {content}
    </View>
  );
}
