import { useRef } from 'react';
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { messageOf } from '../message-of';

export type Form<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

const refusalSchema = z.object({
  fields: z.record(z.string(), z.string()).optional(),
  code: z.string().optional(),
});

function showRefusal<Input extends FieldValues, Output>(form: Form<Input, Output>, error: unknown) {
  const { fields = {}, code } = refusalSchema.safeParse(error).data ?? {};
  const faults = Object.entries(fields);
  const inForm = faults.filter(([name]) => get(form.getValues(), name) !== undefined);
  inForm.forEach(([name, message], index) =>
    form.setError(name as Path<Input>, { message }, { shouldFocus: index === 0 }),
  );
  if (inForm.length === 0 || inForm.length < faults.length)
    form.setError('root', { type: code, message: messageOf(error) });
}

/** Checks the form and runs `onSubmit`, once at a time. What it throws is shown at its `fields`, or as the form's error. */
export function useSubmit<Input extends FieldValues, Output>(
  form: Form<Input, Output>,
  onSubmit: (values: Output) => unknown,
) {
  const running = useRef(false);
  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      showRefusal(form, error);
    }
  });
  return async () => {
    if (running.current) return;
    running.current = true;
    await submit().finally(() => (running.current = false));
  };
}
