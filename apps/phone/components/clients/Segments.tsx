import { Pressable, View } from 'react-native';
import { Text } from '../kit/Text';

interface Props<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the parts of a page. */
export function Segments<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row overflow-hidden rounded-field border border-line bg-card"
    >
      {options.map((option) => (
        <Pressable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          className={`min-h-12 grow items-center justify-center border-b-2 px-1 active:opacity-70 ${option === value ? 'border-primary bg-primary/10' : 'border-transparent bg-transparent'}`}
        >
          <Text variant="strong" tone={option === value ? 'primary' : 'neutral'}>
            {option}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
