import { fullName, type Client, type Duplicates } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { ClientFacts } from '@/components/clients/ClientFacts';
import { ClientProfile } from '@/components/clients/ClientProfile';
import { ClientRecords } from '@/components/clients/ClientRecords';
import { ClientTotalTiles } from '@/components/clients/ClientTotalTiles';
import { ClientWarnings } from '@/components/clients/ClientWarnings';
import { DuplicatesLink } from '@/components/clients/DuplicatesLink';
import { useClientActions } from '@/components/clients/useClientActions';
import { WithClient } from '@/components/clients/WithClient';
import { Button } from '@/components/kit/Button';
import { Columns } from '@/components/kit/Columns';
import { IconButton } from '@/components/kit/IconButton';
import { Notice } from '@/components/kit/Notice';
import { Page } from '@/components/kit/Page';
import { useCached, useIsQueued } from '@/hooks/useCached';
import { useResource } from '@/hooks/useResource';
import type { PageProps } from '@/navigation/routes';

function ClientPage({ client, refresh }: { client: Client; refresh: () => Promise<void> }) {
  const navigation = useNavigation();
  const { archive, restore, remove } = useClientActions(client);
  const { id, archived, erased } = client;
  const isSettled = !useIsQueued(id) && !erased;
  const pairs = useResource<Duplicates>(isSettled ? '/clients/duplicates' : null, { clientId: id, limit: 1 });
  const bookings = useCached('bookings');
  // The count leaves out a booking that is still queued.
  const neverBooked = client.bookingCount === 0 && ![...bookings.values()].some((b) => b.clientId === id);

  const actions = (
    <>
      {neverBooked && <IconButton icon="trash-outline" tone="danger" label="Delete" onPress={remove} />}
      {!neverBooked && !archived && <IconButton icon="archive-outline" label="Archive" onPress={archive} />}
      <IconButton
        icon="ellipsis-horizontal"
        label="More"
        onPress={() => navigation.navigate('ClientMore', { id })}
      />
    </>
  );
  const footer = (
    <Columns>
      <Button
        variant="secondary"
        icon="create-outline"
        label="Edit"
        onPress={() => navigation.navigate('ClientForm', { id })}
      />
      {archived ? (
        <Button label="Restore" onPress={restore} />
      ) : (
        <Button label="New booking" onPress={() => navigation.navigate('BookingForm', { clientId: id })} />
      )}
    </Columns>
  );

  return (
    <Page
      title="Client"
      caption={fullName(client)}
      scroll={false}
      actions={actions}
      footer={!erased && footer}
    >
      <ClientRecords
        client={client}
        onRefresh={refresh}
        header={(figures) => (
          <>
            <ClientWarnings clientId={id} />
            {erased && (
              <Notice message="Their personal details were erased. Amounts and invoices are kept." />
            )}
            <ClientProfile client={client} />
            <ClientTotalTiles client={client} days={figures?.days} />
            <DuplicatesLink count={pairs.data?.total ?? 0} clientId={id} />
            <ClientFacts client={client} />
          </>
        )}
      />
    </Page>
  );
}

export function ClientScreen({ route }: PageProps<'Client'>) {
  return (
    <WithClient id={route.params.id} title="Client">
      {(client, refresh) => <ClientPage client={client} refresh={refresh} />}
    </WithClient>
  );
}
