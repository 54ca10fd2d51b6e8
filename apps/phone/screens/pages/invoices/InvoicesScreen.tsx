import { INVOICE_STATUSES, type InvoiceStatus, type InvoiceSummary } from '@fleet/domain';
import { useState } from 'react';
import { InvoiceCard } from '@/components/invoices/InvoiceCard';
import { INVOICE_STATUS_LOOK } from '@/components/invoices/wording';
import { ChipRow } from '@/components/kit/ChipRow';
import { Columns } from '@/components/kit/Columns';
import type { EmptyStateProps } from '@/components/kit/EmptyState';
import { List } from '@/components/kit/List';
import { Page } from '@/components/kit/Page';
import { StatTile } from '@/components/kit/StatTile';
import { useFormat } from '@/hooks/useFormat';
import { usePagedList } from '@/hooks/usePagedList';
import { useResource } from '@/hooks/useResource';

const NONE_YET: EmptyStateProps = {
  icon: 'receipt-outline',
  title: 'No invoices yet',
  message: 'Open a confirmed, active or completed booking and choose Create invoice.',
};

export function InvoicesScreen() {
  const { money } = useFormat();
  const [status, setStatus] = useState<InvoiceStatus>();
  const invoices = usePagedList('invoices', { status });
  const { data: summary, refresh } = useResource<InvoiceSummary>('/invoices/summary');

  const count = summary && INVOICE_STATUSES.reduce((sum, each) => sum + summary[each].count, 0);
  const totalOf = (each: InvoiceStatus) => (summary ? money(summary[each].totalIncVat) : '—');
  const filters = [
    { value: undefined, label: 'All' },
    ...INVOICE_STATUSES.map((value) => ({
      value,
      label: INVOICE_STATUS_LOOK[value].label,
      count: summary?.[value].count,
    })),
  ];
  const noMatch: EmptyStateProps = {
    icon: 'funnel-outline',
    title: `No ${status} invoices`,
    action: { label: 'Show all', variant: 'secondary', onPress: () => setStatus(undefined) },
  };

  return (
    <Page title="Invoices" count={count ? `${count} in all` : undefined} scroll={false}>
      <List
        header={
          count !== 0 && (
            <>
              <Columns>
                <StatTile label="Paid" value={totalOf('paid')} tone="success" />
                <StatTile label="Owed" value={totalOf('issued')} tone="warning" />
              </Columns>
              <ChipRow label="Status" options={filters} value={status} onChange={setStatus} />
            </>
          )
        }
        items={invoices.items}
        keyOf={(invoice) => invoice.id}
        renderItem={(invoice) => <InvoiceCard invoice={invoice} />}
        empty={status ? noMatch : NONE_YET}
        loading={invoices.loading}
        error={invoices.error}
        loadingMore={invoices.loadingMore}
        onEndReached={invoices.loadMore}
        onRefresh={() => Promise.all([invoices.refresh(), refresh()])}
      />
    </Page>
  );
}
