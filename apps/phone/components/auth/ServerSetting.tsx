import { useState } from 'react';
import { Pressable } from 'react-native';
import * as z from 'zod';
import { useSession } from '@/hooks/useSession';
import { serverAddressSchema } from '@/services/server-address';
import { SubmitButton } from '../kit/form/SubmitButton';
import { TextField } from '../kit/form/TextField';
import { useSubmit } from '../kit/form/useSubmit';
import { useZodForm } from '../kit/form/useZodForm';
import { Icon } from '../kit/Icon';
import { Screen } from '../kit/Screen';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';

const schema = z.object({ server: serverAddressSchema });

function ServerForm({ onDone }: { onDone: () => void }) {
  const { server, setServer } = useSession();
  const form = useZodForm(schema, { server });
  const submit = useSubmit(form, async (values) => {
    await setServer(values.server);
    onDone();
  });
  return (
    <Screen>
      <TextField
        control={form.control}
        name="server"
        label="Server address"
        kind="url"
        icon="server-outline"
        placeholder="https://fleet.example.com"
        hint="Where your agency's data is kept. Ask whoever set it up."
        onSubmitEditing={submit}
      />
      <SubmitButton control={form.control} label="Use this server" onPress={submit} />
    </Screen>
  );
}

export function ServerSetting() {
  const { server } = useSession();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const host = server.replace(/^\w+:\/\//, '') || 'not set';
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setOpen(true)}
        className="mb-2 min-h-11 flex-row items-center justify-center gap-2 px-6 active:opacity-70"
      >
        <Icon name="server-outline" size={14} />
        <Text variant="caption" numberOfLines={1} className="shrink">
          {host}
        </Text>
        <Text variant="label" tone="primary">
          Change
        </Text>
      </Pressable>
      <Sheet visible={open} title="Server" onClose={close}>
        <ServerForm onDone={close} />
      </Sheet>
    </>
  );
}
