import { fullName, type BookingStatus, type Client, type InvoiceStatus } from '@fleet/domain';
import { HistoryRow } from '@/components/clients/HistoryRow';
import { isTotalName, tileOf, TOTALS, type TotalName } from '@/components/clients/totals';
import { WithClient } from '@/components/clients/WithClient';
import { InvoiceCard } from '@/components/invoices/InvoiceCard';
import { List } from '@/components/kit/List';
import { Page } from '@/components/kit/Page';
import { StatTile } from '@/components/kit/StatTile';
import { Text } from '@/components/kit/Text';
import { useClientHistory } from '@/hooks/useClientHistory';
import { useFormat } from '@/hooks/useFormat';
import { usePagedList } from '@/hooks/usePagedList';
import type { PageProps } from '@/navigation/routes';

interface Props {
  client: Client;
  total: TotalName;
}

function Sum({ client, total, days }: Props & { days?: number }) {
  return (
    <>
      <StatTile {...tileOf(total, client, days, useFormat())} />
      <Text variant="caption" className="px-1">
        {TOTALS[total].definition}
      </Text>
    </>
  );
}

function Bookings({ statuses, ...sum }: Props & { statuses: readonly BookingStatus[] }) {
  const { entries, figures, loading, error, loadingMore, loadMore, refresh } = useClientHistory(sum.client, {
    statuses,
  });
  return (
    <List
      header={<Sum {...sum} days={figures?.days} />}
      items={entries}
      keyOf={(entry) => entry.key}
      kindOf={(entry) => entry.kind}
      renderItem={(entry) => <HistoryRow entry={entry} withDays={sum.total === 'days'} />}
      empty={{ icon: 'calendar-outline', title: TOTALS[sum.total].empty }}
      {...{ loading, error, loadingMore }}
      onEndReached={loadMore}
      onRefresh={refresh}
    />
  );
}

function Invoices({ status, ...sum }: Props & { status: InvoiceStatus }) {
  const { items, loading, error, loadingMore, loadMore, refresh } = usePagedList('invoices', {
    clientId: sum.client.id,
    status,
  });
  return (
    <List
      header={<Sum {...sum} />}
      items={items}
      keyOf={(invoice) => invoice.id}
      renderItem={(invoice) => <InvoiceCard invoice={invoice} showBuyer={false} />}
      empty={{ icon: 'receipt-outline', title: TOTALS[sum.total].empty }}
      {...{ loading, error, loadingMore }}
      onEndReached={loadMore}
      onRefresh={refresh}
    />
  );
}

/** The rows behind one of a client's tiles. */
export function ClientTotalScreen({ route: { params } }: PageProps<'ClientTotal'>) {
  const total = isTotalName(params.total) ? params.total : 'spent';
  const { label, rows } = TOTALS[total];
  return (
    <WithClient id={params.id} title={label}>
      {(client) => (
        <Page title={label} caption={fullName(client)} scroll={false}>
          {'statuses' in rows ? (
            <Bookings client={client} total={total} statuses={rows.statuses} />
          ) : (
            <Invoices client={client} total={total} status={rows.invoices} />
          )}
        </Page>
      )}
    </WithClient>
  );
}
