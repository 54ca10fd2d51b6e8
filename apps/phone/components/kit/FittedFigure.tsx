import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Tone } from '@/theme/tones';
import { Text } from './Text';

const LARGEST = 22;
const SMALLEST = 11;
const HEAVY_DIGIT_EMS = 0.66;

/** A figure that shrinks to its room, and wraps rather than lose a digit. */
export function FittedFigure({ value, tone }: { value: string; tone?: Tone }) {
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const fitting = width ? Math.floor(width / (value.length * HEAVY_DIGIT_EMS)) : SMALLEST;
  const fontSize = Math.max(SMALLEST, Math.min(LARGEST * fontScale, fitting));
  return (
    <View onLayout={({ nativeEvent: { layout } }) => setWidth((known) => layout.width || known)}>
      <Text
        variant="figure"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: 28 * fontScale }}
      >
        {value}
      </Text>
    </View>
  );
}
