import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface Props {
  label: string;
  /** What is chosen; empty for nothing. */
  text: string;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  invalid?: boolean;
  disabled?: boolean;
  onClear?: () => void;
}

/** Looks like a field and opens a picker. */
export function FieldButton({
  label,
  text,
  onPress,
  placeholder = 'Choose',
  icon,
  invalid,
  disabled,
  onClear,
}: Props) {
  const clearable = onClear && text !== '' && !disabled;
  return (
    <View
      className={`flex-row items-center overflow-hidden rounded-field border bg-sheet ${invalid ? 'border-dangerInk' : 'border-line'}`}
    >
      <Pressable
        role="button"
        aria-label={`${label}: ${text || placeholder}`}
        disabled={disabled}
        onPress={() => onPress()}
        className="min-h-12 flex-1 flex-row items-center gap-2.5 px-4 py-2 active:bg-raised"
      >
        {icon && <Icon name={icon} size={18} />}
        <Text tone={text && !disabled ? undefined : 'neutral'} className="flex-1">
          {text || placeholder}
        </Text>
        {!clearable && !disabled && <Icon name="chevron-down" size={16} />}
      </Pressable>
      {clearable && <IconButton plain icon="close-circle" label={`Clear ${label}`} onPress={onClear} />}
    </View>
  );
}
