import type { Client, ClientFilter, ClientSort } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ClientCard } from '@/components/clients/ClientCard';
import { ClientChips, ClientCountTiles } from '@/components/clients/ClientFilters';
import { ClientListBar } from '@/components/clients/ClientListBar';
import { DuplicatesLink } from '@/components/clients/DuplicatesLink';
import { noMatch, SEARCH_PLACEHOLDER } from '@/components/clients/search-wording';
import { AddButton } from '@/components/kit/AddButton';
import { Button } from '@/components/kit/Button';
import type { EmptyStateProps } from '@/components/kit/EmptyState';
import { List } from '@/components/kit/List';
import { Screen } from '@/components/kit/Screen';
import { SearchField } from '@/components/kit/SearchField';
import { Text } from '@/components/kit/Text';
import { useClientCounts } from '@/hooks/useClientCounts';
import { useClientSearch } from '@/hooks/useClientSearch';

const keyOf = (client: Client) => client.id;
const renderCard = (client: Client) => <ClientCard client={client} />;

export function ClientsScreen() {
  const navigation = useNavigation();
  const [q, setQuery] = useState('');
  const [filter, setFilter] = useState<ClientFilter>();
  const [sort, setSort] = useState<ClientSort>('name');
  const search = useClientSearch({ q, filter, sort });
  const { counts, refresh } = useClientCounts();
  const isNarrowed = q !== '' || filter !== undefined;
  const hasClients = isNarrowed || search.items.length + counts.all + counts.filters.archived > 0;
  const filters = { counts, filter, onFilter: setFilter };
  const add = () =>
    navigation.navigate('ClientForm', q && search.items.length === 0 ? { searched: q } : undefined);

  function whenEmpty(): EmptyStateProps {
    if (!isNarrowed) {
      return {
        icon: 'people-outline',
        title: search.deviceOnly ? 'No clients on this device' : 'No clients yet',
        message: 'Each client gets a page with every rental, what they have spent and what they owe.',
        action: { label: 'Add a client', icon: 'add', onPress: add },
      };
    }
    const empty = q
      ? noMatch(search.deviceOnly)
      : ({ icon: 'funnel-outline', title: 'Nobody here' } as const);
    const action = filter
      ? { label: q ? 'Search all clients' : 'Show all', onPress: () => setFilter(undefined) }
      : { label: 'Search the archive', onPress: () => setFilter('archived') };
    const canWiden = filter !== undefined || counts.filters.archived > 0;
    if (canWiden) return { ...empty, action: { ...action, variant: 'secondary' } };
    return { ...empty, action: { label: 'Add as a new client', icon: 'add', onPress: add } };
  }

  return (
    <Screen scroll={false}>
      <List
        items={search.items}
        keyOf={keyOf}
        renderItem={renderCard}
        header={
          hasClients && (
            <>
              {/* While searching, the matches need the room above the keyboard. */}
              {q === '' && <ClientCountTiles {...filters} />}
              <SearchField
                label="Search clients"
                placeholder={SEARCH_PLACEHOLDER}
                value={q}
                onChange={setQuery}
              />
              <ClientChips {...filters} />
              <ClientListBar
                total={search.total}
                hasUncounted={search.hasUncounted}
                search={{ q, filter, sort }}
                onSort={setSort}
              />
              {!isNarrowed && <DuplicatesLink count={counts.duplicates} />}
            </>
          )
        }
        footer={
          <>
            {!hasClients && !search.loading && (
              <Button
                variant="link"
                label="Import from a file"
                onPress={() => navigation.navigate('ClientImport')}
              />
            )}
            {search.deviceOnly && search.items.length > 0 && (
              <Text variant="caption" className="text-center">
                Offline: these are the clients saved on this device.
              </Text>
            )}
          </>
        }
        empty={whenEmpty()}
        loading={search.loading}
        error={search.error}
        loadingMore={search.loadingMore}
        onEndReached={search.loadMore}
        onRefresh={() => Promise.all([search.refresh(), refresh()])}
      />
      <AddButton label="Add client" onPress={add} />
    </Screen>
  );
}
