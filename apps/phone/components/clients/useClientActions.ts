import { fullName, type Client, type ClientPatch } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useWrites } from '@/hooks/useWrites';
import { useDialogs } from '../kit/useDialogs';

/** What can be done to a client, each with the question it needs. */
export function useClientActions(client: Client) {
  const navigation = useNavigation();
  const writes = useWrites();
  const { call, share } = useOnline();
  const { money } = useFormat();
  const { confirm, attempt } = useDialogs();
  const { id } = client;
  const name = fullName(client);
  const { owed } = client.totals;
  // An archived client's debt leaves the list's count, and an erased one can no longer be called.
  const debt = owed > 0 ? `They still owe ${money(owed)}. ` : '';

  const change = (patch: ClientPatch, done: string) =>
    attempt(() => writes.update('clients', client, patch), done);

  return {
    restore: () => change({ archived: false }, 'Client restored'),

    async archive() {
      const isSure = await confirm({
        title: `Archive ${name}?`,
        message: `${debt}They leave the list and the booking form. Their history is kept, and you can restore them.`,
        confirmLabel: 'Archive',
      });
      if (isSure) await change({ archived: true }, 'Client archived');
    },

    async remove() {
      const isSure = await confirm({
        title: `Delete ${name}?`,
        message: 'They have no bookings. This cannot be undone.',
        confirmLabel: 'Delete',
        danger: true,
      });
      if (isSure && (await attempt(() => writes.remove('clients', id), 'Client deleted')))
        navigation.goBack();
    },

    async liftMark() {
      const isSure = await confirm({
        title: `Rent to ${name} again?`,
        message: `The mark and its reason are removed: ${client.doNotRent?.reason}`,
        confirmLabel: 'Lift the mark',
      });
      if (isSure && (await change({ doNotRent: null }, 'Mark lifted'))) navigation.goBack();
    },

    exportData: () =>
      attempt(() => share(`/clients/${id}/export`, { name: `${name}.json`, what: 'Exporting a client' })),

    async erase() {
      const isSure = await confirm({
        title: `Erase ${name} for good?`,
        message: `${debt}Their name, contact details, licence and notes are removed everywhere. Amounts and issued invoices stay. Neither this nor their merges can be undone afterwards.`,
        confirmLabel: 'Erase for good',
        danger: true,
      });
      const erase = () => call('POST', `/clients/${id}/erase`, { kind: 'clients', what: 'Erasing a client' });
      if (isSure && (await attempt(erase, 'Personal details erased'))) navigation.goBack();
    },
  };
}
