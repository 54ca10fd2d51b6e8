import { ActivityIndicator, View } from 'react-native';
import { palette } from '@/theme/palette';
import { Text } from './Text';

export function LoadingState({ label = 'Loading' }: { label?: string }) {
  return (
    <View className="items-center gap-3 py-12">
      <ActivityIndicator aria-label={label} size="large" color={palette.primary} />
      <Text variant="label" aria-hidden>
        {label}
      </Text>
    </View>
  );
}
