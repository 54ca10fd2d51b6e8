import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HeaderFrame } from './HeaderFrame';
import { Text } from './Text';

interface Props {
  title: string;
  caption: string;
  wide?: boolean;
  /** The bell and the account menu. */
  children: ReactNode;
}

export function TabHeader({ title, caption, wide, children }: Props) {
  return (
    <HeaderFrame wide={wide}>
      <View className="flex-1">
        <Text variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="label" numberOfLines={1}>
          {caption}
        </Text>
      </View>
      {children}
    </HeaderFrame>
  );
}
