import { field } from '@fleet/domain';
import { startTransition, useOptimistic } from 'react';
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
  // A letter shows at once, and whatever depends on it is drawn after.
  const [typed, setTyped] = useOptimistic(value);
  const type = (text: string) =>
    startTransition(() => {
      setTyped(text);
      onChange(text);
    });
  return (
    <Input
      role="searchbox"
      aria-label={label}
      icon="search"
      placeholder={placeholder}
      value={typed}
      onChangeText={type}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={field.TEXT_LIMITS.name}
      trailing={
        typed !== '' && <IconButton plain icon="close-circle" label="Clear search" onPress={() => type('')} />
      }
    />
  );
}
