import type { Client } from '@fleet/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { useClientSearch } from '@/hooks/useClientSearch';
import { Card } from '../kit/Card';
import { List } from '../kit/List';
import { SearchField } from '../kit/SearchField';
import { ClientBadges } from './ClientBadges';
import { ClientHeading } from './ClientHeading';
import { noMatch, SEARCH_PLACEHOLDER } from './search-wording';

interface Props {
  query: string;
  onQuery: (query: string) => void;
  onPick: (client: Client) => void;
  exceptId?: string;
}

const Summary = memo(function Summary({ client }: { client: Client }) {
  return (
    <>
      <ClientHeading client={client} />
      <ClientBadges client={client} />
    </>
  );
});

/** The body of a sheet in which a client is picked. Before anything is typed, recent renters come first. */
export function ClientChoices({ query, onQuery, onPick, exceptId }: Props) {
  const search = useClientSearch({ q: query, sort: 'lastRental' });
  return (
    <>
      <View className="px-gutter pb-2">
        <SearchField
          autoFocus
          label="Search clients"
          placeholder={SEARCH_PLACEHOLDER}
          value={query}
          onChange={onQuery}
        />
      </View>
      <List
        topKey={query}
        items={exceptId ? search.items.filter(({ id }) => id !== exceptId) : search.items}
        keyOf={(client) => client.id}
        renderItem={(client) => (
          <Card onPress={() => onPick(client)}>
            <Summary client={client} />
          </Card>
        )}
        empty={query ? noMatch(search.deviceOnly) : { icon: 'people-outline', title: 'Nobody to choose yet' }}
        loading={search.loading}
        error={search.error}
        onRefresh={search.refresh}
        onEndReached={search.loadMore}
        loadingMore={search.loadingMore}
      />
    </>
  );
}
