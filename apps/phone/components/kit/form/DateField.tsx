import { useController, type FieldValues } from 'react-hook-form';
import { DateInput } from './DateInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** A plain `YYYY-MM-DD` day, or null. */
export function DateField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { clearable?: boolean },
) {
  const { control, name, label, hint, disabled, clearable = true } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <DateInput
        mode="date"
        label={label}
        value={field.value ?? ''}
        onChange={(day) => field.onChange(day || null)}
        invalid={fieldState.invalid}
        disabled={disabled}
        clearable={clearable}
      />
    </FieldFrame>
  );
}
