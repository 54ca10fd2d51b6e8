import { useState } from 'react';

/**
 * The text of a field whose value is not text. What was typed stays on screen for as long as it
 * means the value; a value set from elsewhere is formatted.
 */
export function useTypedText<Value>(
  field: { value: Value; onChange: (value: Value) => void },
  read: (text: string) => Value,
  format: (value: Value) => string,
): [string, (text: string) => void] {
  const [typed, setTyped] = useState<string | null>(null);
  const text = typed !== null && Object.is(read(typed), field.value) ? typed : format(field.value);
  const type = (next: string) => {
    setTyped(next);
    field.onChange(read(next));
  };
  return [text, type];
}
