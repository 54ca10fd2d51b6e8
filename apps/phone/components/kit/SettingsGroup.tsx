import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function SettingsGroup({ label, children }: { label?: string; children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View className="gap-2">
      {label ? (
        <Text variant="label" role="heading" aria-level={2} className="px-1">
          {label}
        </Text>
      ) : null}
      <View className="overflow-hidden rounded-card border border-line bg-card">
        {rows.map((row, index) => (
          <View key={row.key} className={index > 0 ? 'border-t border-raised' : ''}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}
