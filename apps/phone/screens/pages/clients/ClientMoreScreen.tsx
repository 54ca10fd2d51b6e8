import { fullName, type Client } from '@fleet/domain';
import { MergeHistory } from '@/components/clients/MergeHistory';
import { useClientActions } from '@/components/clients/useClientActions';
import { WithClient } from '@/components/clients/WithClient';
import { Page } from '@/components/kit/Page';
import { SettingsGroup } from '@/components/kit/SettingsGroup';
import { SettingsRow } from '@/components/kit/SettingsRow';
import { useSession } from '@/hooks/useSession';
import type { PageProps } from '@/navigation/routes';

type Props = PageProps<'ClientMore'>;

function Tasks({ client, navigation }: { client: Client } & Pick<Props, 'navigation'>) {
  const { isOwner } = useSession();
  const { liftMark, exportData, erase } = useClientActions(client);
  const { id, doNotRent, erased, bookedUntil } = client;

  return (
    <Page title="More" caption={fullName(client)}>
      <SettingsGroup label="Documents">
        <SettingsRow
          icon="document-text-outline"
          title="Statement"
          caption="Rentals and invoices of a period, as a PDF"
          onPress={() => navigation.navigate('ClientStatement', { id })}
        />
        <SettingsRow
          icon="download-outline"
          title="Export their data"
          caption="All that is held about them, in one file"
          onPress={exportData}
        />
      </SettingsGroup>
      {!erased && (
        <>
          <SettingsGroup label="Record">
            <SettingsRow
              icon="git-merge-outline"
              title="Merge with another client"
              caption="When one person has two records"
              onPress={() => navigation.replace('ClientMerge', { id })}
            />
            <SettingsRow
              icon="ban"
              tone="warning"
              title={doNotRent ? 'Change the reason' : 'Mark do not rent'}
              caption={doNotRent?.reason ?? 'Warns everyone before a booking or a handover'}
              onPress={() => navigation.replace('DoNotRent', { id })}
            />
            {doNotRent && (
              <SettingsRow icon="key-outline" tone="success" title="Lift the mark" onPress={liftMark} />
            )}
          </SettingsGroup>
          <MergeHistory clientId={id} />
          <SettingsGroup label="Privacy">
            {isOwner && (
              <SettingsRow
                icon="eye-off-outline"
                tone={bookedUntil ? 'neutral' : 'danger'}
                title="Erase personal details"
                caption={
                  bookedUntil
                    ? 'Possible once their bookings are completed or cancelled'
                    : 'For good. Amounts and issued invoices stay'
                }
                onPress={bookedUntil ? undefined : erase}
              />
            )}
          </SettingsGroup>
        </>
      )}
    </Page>
  );
}

export function ClientMoreScreen({ route, navigation }: Props) {
  return (
    <WithClient id={route.params.id} title="More">
      {(client) => <Tasks client={client} navigation={navigation} />}
    </WithClient>
  );
}
