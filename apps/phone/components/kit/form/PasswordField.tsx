import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      kind="verbatim"
      icon="lock-closed-outline"
      secureTextEntry={!shown}
      trailing={
        <IconButton
          plain
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide what is typed' : 'Show what is typed'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
