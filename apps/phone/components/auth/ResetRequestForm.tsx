import { resetRequestSchema } from '@fleet/domain';
import { useSession } from '@/hooks/useSession';
import { SubmitButton } from '../kit/form/SubmitButton';
import { useSubmit } from '../kit/form/useSubmit';
import { useZodForm } from '../kit/form/useZodForm';
import { EmailField } from './EmailField';

export function ResetRequestForm({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { requestReset } = useSession();
  const form = useZodForm(resetRequestSchema, { email });
  const submit = useSubmit(form, async (values) => {
    await requestReset(values.email);
    onSent(values.email);
  });
  return (
    <>
      <EmailField control={form.control} name="email" onSubmitEditing={submit} />
      <SubmitButton control={form.control} label="Send reset link" icon="send-outline" onPress={submit} />
    </>
  );
}
