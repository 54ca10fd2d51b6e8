import { resetConfirmSchema } from '@fleet/domain';
import { useSession } from '@/hooks/useSession';
import { PasswordField } from '../kit/form/PasswordField';
import { SubmitButton } from '../kit/form/SubmitButton';
import { TextField } from '../kit/form/TextField';
import { useSubmit } from '../kit/form/useSubmit';
import { useZodForm } from '../kit/form/useZodForm';

export function NewPasswordForm({ code, onChanged }: { code: string; onChanged: () => void }) {
  const { confirmReset } = useSession();
  const form = useZodForm(resetConfirmSchema, { code, password: '' });
  const submit = useSubmit(form, async (values) => {
    await confirmReset(values);
    onChanged();
  });
  return (
    <>
      <TextField
        control={form.control}
        name="code"
        label="Reset code"
        kind="verbatim"
        icon="key-outline"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        hint="At least 8 characters."
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <SubmitButton control={form.control} label="Change password" icon="checkmark" onPress={submit} />
    </>
  );
}
