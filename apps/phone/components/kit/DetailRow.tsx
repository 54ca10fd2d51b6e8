import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tones';
import { Text } from './Text';

interface Props {
  label: string;
  value?: string | null;
  tone?: Tone;
  /** Shown under the value, or in place of it: a badge, say. */
  children?: ReactNode;
}

export function DetailRow({ label, value, tone, children }: Props) {
  return (
    <View className="flex-row items-start justify-between gap-4">
      <Text tone="neutral" className="max-w-[55%]">
        {label}
      </Text>
      <View className="flex-1 items-end gap-1">
        {Boolean(value || !children) && (
          <Text variant="strong" tone={value ? tone : 'neutral'} selectable className="max-w-full text-right">
            {value || '—'}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}
