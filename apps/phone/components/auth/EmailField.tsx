import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../kit/form/TextField';

/** The user's own address, which the device may offer to fill in. */
export function EmailField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label'>,
) {
  return <TextField label="E-mail" kind="email" icon="mail-outline" autoComplete="email" {...props} />;
}
