import { joinSchema } from '@fleet/domain';
import { Card } from '@/components/kit/Card';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { TextField } from '@/components/kit/form/TextField';
import { useZodForm } from '@/components/kit/form/useZodForm';
import { useSession } from '@/hooks/useSession';

export function JoinBusinessScreen() {
  const { account, join } = useSession();
  const form = useZodForm(joinSchema, { inviteCode: '' });
  return (
    <FormScreen
      title="Join a team"
      caption={account?.email}
      form={form}
      onSubmit={({ inviteCode }) => join(inviteCode)}
      submitLabel="Join"
    >
      <Card>
        <TextField
          control={form.control}
          name="inviteCode"
          label="Invitation code"
          kind="verbatim"
          icon="ticket-outline"
          hint="It is in your invitation. The owner also sees it under Settings, Team."
        />
      </Card>
    </FormScreen>
  );
}
