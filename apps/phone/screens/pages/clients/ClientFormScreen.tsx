import { blankClient, clientFormSchema } from '@/components/clients/client-form';
import { ClientFields } from '@/components/clients/ClientFields';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { useZodForm } from '@/components/kit/form/useZodForm';
import { Notice } from '@/components/kit/Notice';
import { PendingPage } from '@/components/kit/PendingPage';
import { useDialogs } from '@/components/kit/useDialogs';
import { useDraft, type Draft } from '@/hooks/useDraft';
import type { PageProps } from '@/navigation/routes';

function ClientForm({ draft, route, navigation }: { draft: Draft<'clients'> } & PageProps<'ClientForm'>) {
  const { notify } = useDialogs();
  const form = useZodForm(clientFormSchema, { ...blankClient(route.params?.searched), ...draft.initial });

  return (
    <FormScreen
      title={draft.isNew ? 'New client' : 'Edit client'}
      form={form}
      onSubmit={async (values) => {
        const { id, queued } = await draft.save(values);
        if (!queued) notify('Client saved');
        if (draft.isNew) navigation.replace('Client', { id });
        else navigation.goBack();
      }}
    >
      {draft.refusal && <Notice kind="error" title="Not saved" message={draft.refusal.message} />}
      <ClientFields
        control={form.control}
        clientId={draft.original?.id}
        onSimilar={{ verb: 'Open', onPress: ({ id }) => navigation.push('Client', { id }) }}
      />
    </FormScreen>
  );
}

export function ClientFormScreen({ route, navigation }: PageProps<'ClientForm'>) {
  const draft = useDraft('clients', route.params ?? {});
  return draft.ready ? (
    <ClientForm draft={draft} route={route} navigation={navigation} />
  ) : (
    <PendingPage title="Edit client" error={draft.error} onRetry={draft.refresh} />
  );
}
