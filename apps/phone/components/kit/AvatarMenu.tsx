import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Divider, Menu } from 'react-native-paper';
import { layout } from '@/theme/layout';
import { Avatar } from './Avatar';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  name: string;
  caption: string;
  items: readonly { title: string; icon: IconName; onPress: () => void }[];
}

export function AvatarMenu({ name, caption, items }: Props) {
  const [open, setOpen] = useState(false);
  const anchor = (
    <Pressable
      role="button"
      aria-label="Account menu"
      onPress={() => setOpen(true)}
      className="active:opacity-70"
    >
      <Avatar name={name} />
    </Pressable>
  );
  if (!open) return anchor;
  return (
    <Menu
      visible
      onDismiss={() => setOpen(false)}
      anchor={anchor}
      anchorPosition="bottom"
      contentStyle={{ borderRadius: layout.fieldRadius, marginTop: 8 }}
    >
      <View className="w-60 px-4 pb-3 pt-2">
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="label">{caption}</Text>
      </View>
      <Divider />
      <View role="menu">
        {items.map(({ title, icon, onPress }) => (
          <Menu.Item
            key={title}
            title={title}
            leadingIcon={() => <Icon name={icon} size={22} />}
            onPress={() => {
              setOpen(false);
              onPress();
            }}
          />
        ))}
      </View>
    </Menu>
  );
}
