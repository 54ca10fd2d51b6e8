import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Footer({ children }: { children: ReactNode }) {
  return (
    <View className="border-t border-raised bg-page">
      <View className="w-full max-w-readable gap-2.5 self-center px-gutter py-3">{children}</View>
    </View>
  );
}
