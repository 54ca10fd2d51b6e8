import { Pressable, View } from 'react-native';
import { palette } from '@/theme/palette';
import { tones } from '@/theme/tones';
import { FieldFrame } from '../kit/form/FieldFrame';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';

export type Side = 'client' | 'other';
const SIDES: readonly Side[] = ['client', 'other'];

interface Props {
  label: string;
  textOf: (side: Side) => string;
  chosen: Side;
  onChoose: (side: Side) => void;
}

/** Which of two records' values a field keeps. */
export function MergeChoice({ label, textOf, chosen, onChoose }: Props) {
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} className="gap-1.5">
        {SIDES.map((side) => (
          <Pressable
            key={side}
            role="radio"
            aria-label={textOf(side)}
            aria-checked={side === chosen}
            onPress={() => onChoose(side)}
            className={`min-h-12 flex-row items-center gap-2.5 rounded-field border px-3 py-2 active:opacity-70 ${side === chosen ? tones.primary.tint : 'border-line bg-sheet'}`}
          >
            <Icon
              name={side === chosen ? 'radio-button-on' : 'radio-button-off'}
              color={side === chosen ? palette.primary : palette.muted}
            />
            <View className="flex-1">
              <Text>{textOf(side)}</Text>
            </View>
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}
