import { resetRequestSchema } from '@fleet/domain';
import { useSession } from '@/hooks/useSession';
import { SubmitButton } from '../kit/form/SubmitButton';
import { TextField } from '../kit/form/TextField';
import { useSubmit } from '../kit/form/useSubmit';
import { useZodForm } from '../kit/form/useZodForm';

export function ResetRequestForm({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { requestReset } = useSession();
  const form = useZodForm(resetRequestSchema, { email });
  const submit = useSubmit(form, async (values) => {
    await requestReset(values.email);
    onSent(values.email);
  });
  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        kind="email"
        icon="mail-outline"
        autoComplete="email"
        onSubmitEditing={submit}
      />
      <SubmitButton control={form.control} label="Send reset link" icon="send-outline" onPress={submit} />
    </>
  );
}
