import type { Client } from '@fleet/domain';
import { useEffect } from 'react';
import { useWrites } from '@/hooks/useWrites';
import { SubmitButton } from '../kit/form/SubmitButton';
import { useSubmit } from '../kit/form/useSubmit';
import { useZodForm } from '../kit/form/useZodForm';
import { Screen } from '../kit/Screen';
import { useDialogs } from '../kit/useDialogs';
import { blankClient, clientFormSchema } from './client-form';
import { ClientFields } from './ClientFields';

interface Props {
  searched: string;
  onDone: (clientId: string) => void;
  onDirty: (dirty: boolean) => void;
}

/** Adds a client without leaving the booking, or takes the record that the person already has. */
export function QuickClientForm({ searched, onDone, onDirty }: Props) {
  const { create, update } = useWrites();
  const { attempt } = useDialogs();
  const form = useZodForm(clientFormSchema, blankClient(searched));
  const submit = useSubmit(form, async (values) => onDone((await create('clients', values)).id));
  const { isDirty } = form.formState;
  useEffect(() => onDirty(isDirty), [isDirty, onDirty]);

  async function takeExisting(client: Client) {
    const usable = !client.archived || (await attempt(() => update('clients', client, { archived: false })));
    if (usable) onDone(client.id);
  }

  return (
    <Screen
      footer={<SubmitButton control={form.control} icon="checkmark" label="Add client" onPress={submit} />}
    >
      <ClientFields short control={form.control} onSimilar={{ verb: 'Use', onPress: takeExisting }} />
    </Screen>
  );
}
