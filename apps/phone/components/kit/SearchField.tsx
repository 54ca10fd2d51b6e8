import { field } from '@fleet/domain';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, placeholder = label, autoFocus }: Props) {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      icon="search"
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={field.TEXT_LIMITS.name}
      trailing={
        value !== '' && (
          <IconButton plain icon="close-circle" label="Clear search" onPress={() => onChange('')} />
        )
      }
    />
  );
}
