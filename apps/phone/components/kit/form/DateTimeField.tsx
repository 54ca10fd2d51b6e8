import { field as rules, instantAt, toIso, wallTimeAt } from '@fleet/domain';
import { useController, type FieldValues } from 'react-hook-form';
import { DateInput } from './DateInput';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useTypedText } from './useTypedText';

/** An ISO instant, shown and typed as the wall time of `timeZone`. It is empty while incomplete. */
export function DateTimeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { timeZone: string },
) {
  const { control, name, label, hint, disabled, timeZone } = props;
  const { field, fieldState } = useController({ control, name });
  const [wallTime, setWallTime] = useTypedText<string>(
    field,
    (text) => (rules.day.safeParse(text.slice(0, 10)).success ? toIso(instantAt(text, timeZone)) : ''),
    (instant) => (instant ? wallTimeAt(Date.parse(instant), timeZone) : ''),
  );
  const error = fieldState.error && (field.value ? fieldState.error.message : 'Choose a date and time.');
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <DateInput
        mode="datetime"
        label={label}
        value={wallTime}
        onChange={setWallTime}
        invalid={fieldState.invalid}
        disabled={disabled}
      />
    </FieldFrame>
  );
}
