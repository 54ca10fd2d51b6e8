import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Notice } from '../Notice';
import { Text } from '../Text';

/** Why the form was not saved, for the place beside its button: a marked field may be scrolled out of view. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { errors } = useFormState({ control });
  if (errors.root?.message) return <Notice kind="error" message={errors.root.message} />;
  if (Object.keys(errors).length === 0) return null;
  return (
    <Text variant="caption" tone="danger" className="text-center">
      Check the marked fields.
    </Text>
  );
}
