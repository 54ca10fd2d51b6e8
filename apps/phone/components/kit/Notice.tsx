import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tones } from '@/theme/tones';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  info: { tone: 'primary', icon: 'information-circle' },
  success: { tone: 'success', icon: 'checkmark-circle' },
  warning: { tone: 'warning', icon: 'warning' },
  error: { tone: 'danger', icon: 'alert-circle' },
} as const;

interface Props {
  kind?: keyof typeof KINDS;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy'>;
  children?: ReactNode;
}

export function Notice({ kind = 'info', title, message, icon, action, children }: Props) {
  const { tone, icon: usualIcon } = KINDS[kind];
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row gap-2.5 rounded-field border p-3 ${tones[tone].tint}`}
    >
      <Icon name={icon ?? usualIcon} color={tones[tone].color} />
      <View className="flex-1 gap-1">
        {title ? (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text>{message}</Text> : null}
        {children}
        {action && (
          <View className="mt-1 items-start">
            <Button compact variant="secondary" {...action} />
          </View>
        )}
      </View>
    </View>
  );
}
