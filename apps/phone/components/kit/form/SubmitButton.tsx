import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from '../Button';
import { FormError } from './FormError';

/** A form's error and button, outside a `FormScreen`. It offers a retry when the server was out of reach. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  ...button
}: ButtonProps & { control: Control<Values, unknown, Output> }) {
  const { errors, isSubmitting } = useFormState({ control });
  const retry = errors.root?.type === 'unreachable' && ({ label: 'Try again', icon: 'refresh' } as const);
  return (
    <>
      <FormError control={control} />
      <Button busy={isSubmitting} {...button} {...retry} />
    </>
  );
}
