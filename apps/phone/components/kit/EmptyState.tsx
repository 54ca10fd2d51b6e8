import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className="items-center gap-2 px-4 py-10">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full border border-dashed border-muted/50 bg-card">
        <Icon name={icon} size={32} />
      </View>
      <Text variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="neutral" className="w-full max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {action && (
        <View className="mt-3 min-w-44">
          <Button {...action} />
        </View>
      )}
    </View>
  );
}
