import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';
import type { IconName } from './Icon';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
}

interface Props<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Wrap inside a card, rather than scroll from edge to edge of the page. */
  wrap?: boolean;
}

export function ChipRow<Value>({ label, options, value, onChange, wrap = false }: Props<Value>) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${wrap ? 'flex-wrap' : 'px-gutter'}`}
    >
      {options.map(({ value: own, ...chip }) => (
        <Chip
          key={chip.label}
          role="radio"
          selected={own === value}
          onPress={() => onChange(own)}
          {...chip}
        />
      ))}
    </View>
  );
  if (wrap) return chips;
  return (
    <View className="-mx-gutter">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        {chips}
      </ScrollView>
    </View>
  );
}
