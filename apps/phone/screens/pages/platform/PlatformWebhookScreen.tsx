import { Button } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { PasswordField } from '@/components/kit/form/PasswordField';
import { useZodForm } from '@/components/kit/form/useZodForm';
import { Notice } from '@/components/kit/Notice';
import { PendingPage } from '@/components/kit/PendingPage';
import { Section } from '@/components/kit/Section';
import { useDialogs } from '@/components/kit/useDialogs';
import { webhookSchema } from '@/components/platform/connection/fields';
import { WebhookRequest } from '@/components/platform/connection/WebhookRequest';
import { usePlatformConnection } from '@/hooks/usePlatformConnection';
import { useSession } from '@/hooks/useSession';
import type { PageProps } from '@/navigation/routes';

export function PlatformWebhookScreen({ navigation }: PageProps<'PlatformWebhook'>) {
  const { connection, change, error, refresh } = usePlatformConnection();
  const { server } = useSession();
  const { attempt, confirm, notify } = useDialogs();
  const form = useZodForm(webhookSchema, { webhookSecret: '' });
  if (!connection) return <PendingPage title="Webhook" error={error} onRetry={refresh} />;
  const { webhookSet, webhookPath } = connection;

  async function remove() {
    const message = 'Getaround’s events will be refused, so cancellations will show late.';
    if (await confirm({ title: 'Remove the secret?', message, confirmLabel: 'Remove', danger: true }))
      await attempt(() => change({ webhookSecret: null }), 'Secret removed');
  }

  return (
    <FormScreen
      title="Webhook"
      form={form}
      onSubmit={async (values) => {
        await change(values);
        notify('Secret saved');
        navigation.goBack();
      }}
    >
      {webhookSet ? (
        <Notice
          kind="success"
          title="A secret is saved"
          message="Bookings and cancellations that Getaround sends here show within seconds."
        />
      ) : (
        <Notice
          title="Cancellations show late"
          message="Getaround announces a cancellation only by webhook. Without one, a cancelled rental can hold its vehicle until two days after its end."
        />
      )}
      <Card sections>
        <WebhookRequest address={server + webhookPath} />
        <Section icon="key-outline" title="Enter their secret">
          <PasswordField
            control={form.control}
            name="webhookSecret"
            label={webhookSet ? 'New secret' : 'Secret'}
            autoComplete="off"
            hint="It proves that an event comes from Getaround."
          />
        </Section>
      </Card>
      {webhookSet && <Button variant="danger" label="Remove the secret" onPress={remove} />}
    </FormScreen>
  );
}
