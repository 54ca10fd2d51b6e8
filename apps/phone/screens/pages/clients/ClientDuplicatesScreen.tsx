import { counted, type DuplicatePair } from '@fleet/domain';
import { DuplicatePairCard } from '@/components/clients/DuplicatePairCard';
import { List } from '@/components/kit/List';
import { Page } from '@/components/kit/Page';
import { Text } from '@/components/kit/Text';
import { usePagedResource } from '@/hooks/usePagedResource';
import type { PageProps } from '@/navigation/routes';

export function ClientDuplicatesScreen({ route }: PageProps<'ClientDuplicates'>) {
  const query = { clientId: route.params?.clientId };
  const pairs = usePagedResource<DuplicatePair>('/clients/duplicates', query, { pageSize: 20 });
  const total = Number(pairs.extra.total ?? 0);
  return (
    <Page title="Duplicates" caption={total > 0 ? counted(total, 'pair') : undefined} scroll={false}>
      <List
        header={
          pairs.items.length > 0 && (
            <Text tone="neutral">These records may be one person. Nothing is merged until you say so.</Text>
          )
        }
        items={pairs.items}
        keyOf={(pair) => pair.ids.join()}
        renderItem={(pair) => <DuplicatePairCard pair={pair} />}
        empty={{
          icon: 'checkmark-done',
          title: 'No duplicates',
          message: 'Clients who share a name, e-mail, phone or licence will be listed here.',
        }}
        loading={pairs.loading}
        error={pairs.error}
        loadingMore={pairs.loadingMore}
        onEndReached={pairs.loadMore}
        onRefresh={pairs.refresh}
      />
    </Page>
  );
}
