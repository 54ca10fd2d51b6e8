import type { ConnectionPatch, PlatformConnection } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SettingsGroup } from '@/components/kit/SettingsGroup';
import { SettingsRow } from '@/components/kit/SettingsRow';
import { Toggle } from '@/components/kit/Toggle';
import { useDialogs } from '@/components/kit/useDialogs';
import { useFormat } from '@/hooks/useFormat';
import type { PlatformLink } from '@/hooks/usePlatformConnection';

interface Props {
  connection: PlatformConnection;
  change: PlatformLink['change'];
  /** The VAT basis has changed, which the next sync applies. */
  onRepriced: () => void;
}

export function ConnectionSettings({ connection, change, onRepriced }: Props) {
  const { navigate } = useNavigation();
  const { attempt, confirm } = useDialogs();
  const format = useFormat();
  // A switch moves under the finger, and goes back if the server refuses.
  const [sending, setSending] = useState<ConnectionPatch>({});
  const { autoSync, pricesIncludeVat } = { ...connection, ...sending };
  const { webhookSet, lastWebhookAt } = connection;

  async function flip(patch: ConnectionPatch) {
    setSending(patch);
    const saved = await attempt(() => change(patch));
    setSending((latest) => (latest === patch ? {} : latest));
    return saved;
  }

  async function changeVatBasis(included: boolean) {
    const isSure = await confirm({
      title: included ? 'Read prices as including VAT?' : 'Read prices as excluding VAT?',
      message: `VAT is then ${included ? 'taken out of' : 'added on top of'} Getaround’s amounts. Rentals already imported are worked out again, which changes your revenue.`,
      confirmLabel: 'Change',
    });
    if (isSure && (await flip({ pricesIncludeVat: included }))) onRepriced();
  }

  async function disconnect() {
    const isSure = await confirm({
      title: 'Disconnect Getaround?',
      message: 'The token is deleted and no more rentals arrive. Everything imported so far stays.',
      confirmLabel: 'Disconnect',
      danger: true,
    });
    if (isSure) await attempt(() => change({ token: null }), 'Disconnected');
  }

  const lastEvent = lastWebhookAt ? `Last event ${format.instant(lastWebhookAt)}` : 'No event received yet';
  return (
    <>
      <SettingsGroup label="Automatic">
        <SettingsRow
          icon="sync-outline"
          title="Auto-sync"
          caption={autoSync ? 'Also while the app is closed' : 'Only when you sync'}
          trailing={<Toggle label="Auto-sync" value={autoSync} onChange={(on) => flip({ autoSync: on })} />}
        />
        <SettingsRow
          icon="flash-outline"
          tone={webhookSet ? 'success' : 'warning'}
          title="Webhook"
          caption={webhookSet ? lastEvent : 'Not set, so cancellations show late. Ask Getaround for one.'}
          onPress={() => navigate('PlatformWebhook')}
        />
      </SettingsGroup>
      <SettingsGroup label="What is imported">
        <SettingsRow
          icon="pricetag-outline"
          title="Prices include VAT"
          caption={pricesIncludeVat ? 'VAT is taken out of them' : 'VAT is added on top'}
          trailing={<Toggle label="Prices include VAT" value={pricesIncludeVat} onChange={changeVatBasis} />}
        />
        <SettingsRow
          icon="time-outline"
          title="History"
          caption={`From ${format.day(connection.historyFrom)}`}
          onPress={() => navigate('PlatformHistory')}
        />
      </SettingsGroup>
      <SettingsGroup label="Access">
        <SettingsRow icon="key-outline" title="Replace the token" onPress={() => navigate('PlatformToken')} />
        <SettingsRow icon="unlink-outline" tone="danger" title="Disconnect" onPress={disconnect} />
      </SettingsGroup>
    </>
  );
}
