import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '../Text';
import { Toggle } from '../Toggle';
import type { FieldProps } from './FieldFrame';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  disabled,
}: FieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const note = fieldState.error?.message ?? hint;
  return (
    <View className="flex-row items-center gap-3 px-1">
      <View className="flex-1">
        <Text variant="strong" aria-hidden>
          {label}
        </Text>
        {note ? (
          <Text variant="caption" tone={fieldState.invalid ? 'danger' : undefined}>
            {note}
          </Text>
        ) : null}
      </View>
      <Toggle label={label} value={Boolean(field.value)} onChange={field.onChange} disabled={disabled} />
    </View>
  );
}
