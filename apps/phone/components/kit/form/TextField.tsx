import { useController, type FieldValues } from 'react-hook-form';
import { Input, type InputProps } from '../Input';
import { FieldFrame, type FieldProps } from './FieldFrame';

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  verbatim: { autoCapitalize: 'none', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, InputProps>;

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, InputProps {
  /** Chooses the keyboard. */
  kind?: keyof typeof KINDS;
}

export function TextField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { control, name, label, hint, kind = 'text', ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        error={invalid}
        {...KINDS[kind]}
        {...input}
      />
    </FieldFrame>
  );
}
