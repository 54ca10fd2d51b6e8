import { newMemberSchema } from '@fleet/domain';
import { SubmitButton } from '../kit/form/SubmitButton';
import { TextField } from '../kit/form/TextField';
import { useSubmit } from '../kit/form/useSubmit';
import { useZodForm } from '../kit/form/useZodForm';
import { Screen } from '../kit/Screen';
import { Text } from '../kit/Text';

export function InviteForm({ onInvite }: { onInvite: (email: string) => Promise<void> }) {
  const form = useZodForm(newMemberSchema, { email: '' });
  const submit = useSubmit(form, ({ email }) => onInvite(email));
  return (
    <Screen>
      <Text tone="neutral">
        Staff work on bookings, clients, vehicles and invoices, and see the finance figures. The team, the
        platform connection and the business profile stay yours to change.
      </Text>
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        kind="email"
        icon="mail-outline"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <SubmitButton
        control={form.control}
        icon="paper-plane-outline"
        label="Send invitation"
        onPress={submit}
      />
    </Screen>
  );
}
