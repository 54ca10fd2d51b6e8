import type { Client, Invoice } from '@fleet/domain';
import { useState, type ReactNode } from 'react';
import {
  useClientHistory,
  type HistoryEntry,
  type HistoryFigures,
  type HistoryFilter,
} from '@/hooks/useClientHistory';
import { usePagedList } from '@/hooks/usePagedList';
import { InvoiceCard } from '../invoices/InvoiceCard';
import type { EmptyStateProps } from '../kit/EmptyState';
import { List } from '../kit/List';
import { ClientHabits } from './ClientHabits';
import { HistoryFilters } from './HistoryFilters';
import { HistoryRow } from './HistoryRow';
import { Segments } from './Segments';

const PARTS = ['Bookings', 'Invoices', 'Insights'] as const;
type Part = (typeof PARTS)[number];

type Row =
  | HistoryEntry
  | { kind: 'invoice'; key: string; invoice: Invoice }
  | { kind: 'habits'; key: string; figures: HistoryFigures };

const EMPTY: Record<Part, EmptyStateProps> = {
  Bookings: {
    icon: 'calendar-outline',
    title: 'No bookings yet',
    message: 'Every booking will be listed here, newest first.',
  },
  Invoices: {
    icon: 'receipt-outline',
    title: 'No invoices yet',
    message: 'Open one of their bookings to create its invoice.',
  },
  Insights: { icon: 'pulse-outline', title: 'Nothing to sum up yet' },
};

function renderRow(row: Row) {
  if (row.kind === 'invoice') return <InvoiceCard invoice={row.invoice} showBuyer={false} />;
  return row.kind === 'habits' ? <ClientHabits figures={row.figures} /> : <HistoryRow entry={row} />;
}

interface Props {
  client: Client;
  /** The top of the page, which scrolls away with the rows. */
  header: (figures: HistoryFigures | undefined) => ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** Every booking and invoice of a client, and what they add up to, in one virtualised list. */
export function ClientRecords({ client, header, onRefresh }: Props) {
  const [part, setPart] = useState<Part>('Bookings');
  const [chosen, setFilter] = useState<HistoryFilter>({});
  const filter = part === 'Bookings' ? chosen : {};
  const history = useClientHistory(client, filter);
  const invoices = usePagedList('invoices', { clientId: client.id }, { enabled: part === 'Invoices' });
  const { figures } = history;

  const rows: Record<Part, Row[]> = {
    Bookings: history.entries,
    Invoices: invoices.items.map((invoice) => ({ kind: 'invoice', key: invoice.id, invoice })),
    Insights: figures ? [{ kind: 'habits', key: 'habits', figures }] : [],
  };
  const list = part === 'Invoices' ? invoices : history;
  const isFiltered = Boolean(filter.statuses ?? filter.source);
  const noMatch: EmptyStateProps = {
    icon: 'funnel-outline',
    title: 'No booking matches',
    action: { label: 'Show all', variant: 'secondary', onPress: () => setFilter({}) },
  };

  return (
    <List
      header={
        <>
          {header(figures)}
          <Segments label="History" options={PARTS} value={part} onChange={setPart} />
          {part === 'Bookings' && (client.bookingCount > 1 || isFiltered) && (
            <HistoryFilters filter={filter} onChange={setFilter} />
          )}
        </>
      }
      items={rows[part]}
      keyOf={(row) => row.key}
      kindOf={(row) => row.kind}
      renderItem={renderRow}
      empty={isFiltered ? noMatch : EMPTY[part]}
      loading={list.loading}
      error={part === 'Insights' && figures ? null : list.error}
      loadingMore={list.loadingMore}
      onEndReached={part === 'Insights' ? undefined : list.loadMore}
      onRefresh={() => Promise.all([onRefresh(), history.refresh(), invoices.refresh()])}
    />
  );
}
