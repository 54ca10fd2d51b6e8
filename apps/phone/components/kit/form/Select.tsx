import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, View, type TextStyle } from 'react-native';
import { palette } from '@/theme/palette';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { browserFieldStyle } from './browser-field-style';
import { FieldButton } from './FieldButton';
import type { SelectProps } from './picker-props';

export function Select({
  label,
  value,
  onChange,
  options,
  placeholder = 'Choose',
  invalid,
  disabled,
}: SelectProps) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={chosen ? value : ''}
      onValueChange={(next) => onChange(next)}
      dropdownIconColor={palette.muted}
      itemStyle={{ color: palette.ink, fontSize: 17 }}
      style={Platform.select<TextStyle>({
        web: { ...browserFieldStyle({ invalid, disabled }), paddingRight: 40 },
        android: { color: palette.ink },
      })}
    >
      {(chosen ? options : [{ value: '', label: placeholder }, ...options]).map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  if (Platform.OS === 'web') {
    return (
      <View className="justify-center">
        {picker}
        <View className="pointer-events-none absolute right-4">
          {!disabled && <Icon name="chevron-down" size={16} />}
        </View>
      </View>
    );
  }
  if (Platform.OS === 'android') {
    return (
      <View className={`rounded-field border bg-sheet pl-2 ${invalid ? 'border-dangerInk' : 'border-line'}`}>
        {picker}
      </View>
    );
  }

  // On iOS the picker is a tall wheel, so it opens under the field.
  const toggle = () => {
    Keyboard.dismiss();
    setOpen(!open);
  };
  return (
    <>
      <FieldButton
        label={label}
        text={chosen?.label ?? ''}
        placeholder={placeholder}
        invalid={invalid}
        disabled={disabled}
        onPress={toggle}
      />
      {open && picker}
      {open && <Button label="Done" variant="link" onPress={toggle} />}
    </>
  );
}
