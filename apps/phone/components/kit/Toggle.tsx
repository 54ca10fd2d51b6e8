import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: Props) {
  return (
    <View className="h-11 min-w-12 items-center justify-center">
      {/* The switch is smaller than a thumb, so the room around it takes taps too. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className="absolute inset-0"
      />
      <Switch accessibilityLabel={label} value={value} onValueChange={onChange} disabled={disabled} />
    </View>
  );
}
