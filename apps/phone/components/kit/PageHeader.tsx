import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from './Badge';
import { HeaderFrame } from './HeaderFrame';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface PageHeaderProps {
  title: string;
  caption?: string;
  /** The text of the pill beside the title, such as `12 invoices`. */
  count?: string;
  actions?: ReactNode;
  wide?: boolean;
}

const MOST_LARGE_LETTERS = 12;

export function PageHeader({ title, caption, count, actions, wide }: PageHeaderProps) {
  const navigation = useNavigation();
  return (
    <HeaderFrame wide={wide}>
      {navigation.canGoBack() && <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />}
      <View className="flex-1">
        <Text
          variant={title.length > MOST_LARGE_LETTERS ? 'heading' : 'figure'}
          role="heading"
          numberOfLines={2}
          className="uppercase"
        >
          {title}
        </Text>
        {caption ? (
          <Text variant="label" numberOfLines={1}>
            {caption}
          </Text>
        ) : null}
      </View>
      {count ? <Badge label={count} tone="primary" /> : null}
      {actions}
    </HeaderFrame>
  );
}
