import { useController, type FieldValues } from 'react-hook-form';
import { Input, type InputProps } from '../Input';
import { Text } from '../Text';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useTypedText } from './useTypedText';

export interface NumberFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, InputProps {
  /** Up to three letters at the right end: `EUR`, `%`, `km`. */
  unit?: string;
  /** The value of an empty field. */
  emptyAs?: number | null;
}

interface Notation {
  /** NaN for text that is no number, which every schema refuses. */
  read: (text: string) => number;
  format: (value: number) => string;
  /** A better message than the schema's for this text, if there is one. */
  explain?: (text: string) => string | undefined;
}

/** What `AmountField` and `WholeNumberField` share. */
export function NumberField<Values extends FieldValues, Output>(
  props: NumberFieldProps<Values, Output> & { notation: Notation },
) {
  const { control, name, label, hint, unit, emptyAs = null, notation, ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });
  const [text, type] = useTypedText<number | null>(
    { value: value ?? null, onChange },
    (typed) => (typed.trim() === '' ? emptyAs : notation.read(typed)),
    (number) =>
      number === null || number === emptyAs || Number.isNaN(number) ? '' : notation.format(number),
  );
  return (
    <FieldFrame label={label} hint={hint} error={error && (notation.explain?.(text) ?? error.message)}>
      <Input
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={type}
        onBlur={onBlur}
        error={invalid}
        placeholder={emptyAs === null ? undefined : notation.format(emptyAs)}
        trailing={unit && <Text variant="label">{unit}</Text>}
        {...input}
      />
    </FieldFrame>
  );
}
