import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ icon, title, action, children }: Props) {
  return (
    <View className="gap-3 py-1">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} small />
        <Text variant="heading" role="heading" aria-level={2} className="flex-1">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
