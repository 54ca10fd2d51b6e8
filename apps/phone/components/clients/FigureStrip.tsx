import { View } from 'react-native';
import { Text } from '../kit/Text';

// The columns line up from card to card, yet a long figure takes the room it needs.
const LEAST_WIDTHS = ['29%', '39%', '30%'] as const;

/** An inset row of three small figures, by label. */
export function FigureStrip({ figures }: { figures: Record<string, string> }) {
  return (
    <View className="flex-row flex-wrap gap-y-2 rounded-field bg-page py-2.5 pl-3">
      {Object.entries(figures).map(([label, value], place) => (
        <View key={label} className="pr-2" style={{ minWidth: LEAST_WIDTHS[place] }}>
          <Text variant="label">{label}</Text>
          <Text variant="strong">{value}</Text>
        </View>
      ))}
    </View>
  );
}
