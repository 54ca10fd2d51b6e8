import { useController, type FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { SelectProps } from './picker-props';
import { Select } from './Select';

export function SelectField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & Pick<SelectProps, 'options' | 'placeholder'>,
) {
  const { control, name, hint, ...select } = props;
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error && (field.value ? fieldState.error.message : 'Choose one.');
  return (
    <FieldFrame label={select.label} hint={hint} error={error}>
      <Select value={field.value ?? ''} onChange={field.onChange} invalid={fieldState.invalid} {...select} />
    </FieldFrame>
  );
}
