import { View } from 'react-native';
import { Text } from '../kit/Text';

/** An inset row of small figures, by label. */
export function FigureStrip({ figures }: { figures: Record<string, string> }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2 rounded-field bg-page px-3 py-2.5">
      {Object.entries(figures).map(([label, value]) => (
        <View key={label}>
          <Text variant="label">{label}</Text>
          <Text variant="strong">{value}</Text>
        </View>
      ))}
    </View>
  );
}
