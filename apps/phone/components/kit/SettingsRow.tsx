import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Tone } from '@/theme/tones';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  caption?: string;
  tone?: Tone;
  onPress?: () => void;
  /** In place of the chevron: a `Toggle`, a badge. */
  trailing?: ReactNode;
}

const ROW = 'flex-row items-center gap-3 p-4';

export function SettingsRow({ icon, title, caption, tone, onPress, trailing }: Props) {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="strong" tone={tone === 'danger' ? tone : undefined}>
          {title}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW} active:bg-raised`}>
      {content}
    </Pressable>
  );
}
