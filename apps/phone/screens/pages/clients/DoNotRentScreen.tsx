import { clientPatchSchema, fullName, type Client } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { WithClient } from '@/components/clients/WithClient';
import { Card } from '@/components/kit/Card';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { TextField } from '@/components/kit/form/TextField';
import { useZodForm } from '@/components/kit/form/useZodForm';
import { Text } from '@/components/kit/Text';
import { useWrites } from '@/hooks/useWrites';
import type { PageProps } from '@/navigation/routes';

const TITLE = 'Do not rent';
const markSchema = clientPatchSchema.shape.doNotRent.unwrap().unwrap();

function MarkForm({ client }: { client: Client }) {
  const navigation = useNavigation();
  const { update } = useWrites();
  const form = useZodForm(markSchema, { reason: client.doNotRent?.reason ?? '' });
  return (
    <FormScreen
      title={TITLE}
      caption={fullName(client)}
      form={form}
      submitLabel="Mark do not rent"
      onSubmit={async (doNotRent) => {
        await update('clients', client, { doNotRent });
        navigation.goBack();
      }}
    >
      <Card>
        <Text tone="neutral">
          Booking or handing over a vehicle will take a confirmation, for this client and for anyone with the
          same licence, phone or e-mail.
        </Text>
        <TextField
          control={form.control}
          name="reason"
          label="Reason"
          multiline
          autoFocus
          hint="Your team sees it, with your e-mail and today’s date."
        />
      </Card>
    </FormScreen>
  );
}

export function DoNotRentScreen({ route }: PageProps<'DoNotRent'>) {
  return (
    <WithClient id={route.params.id} title={TITLE}>
      {(client) => <MarkForm client={client} />}
    </WithClient>
  );
}
