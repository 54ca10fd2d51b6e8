import type { Invoice } from '@fleet/domain';
import { InvoiceSummaryCard } from '@/components/invoices/InvoiceSummaryCard';
import { PdfPreview } from '@/components/invoices/PdfPreview';
import { useInvoiceActions } from '@/components/invoices/useInvoiceActions';
import { VoidNotice } from '@/components/invoices/VoidNotice';
import { Button } from '@/components/kit/Button';
import { Columns } from '@/components/kit/Columns';
import { IconButton } from '@/components/kit/IconButton';
import { Page } from '@/components/kit/Page';
import { PendingPage } from '@/components/kit/PendingPage';
import { useDialogs } from '@/components/kit/useDialogs';
import { useInvoicePdf } from '@/hooks/useInvoicePdf';
import { useRecord } from '@/hooks/useRecord';
import type { PageProps } from '@/navigation/routes';

function InvoicePage({ invoice, onRefresh }: { invoice: Invoice; onRefresh: () => unknown }) {
  const { attempt } = useDialogs();
  const pdf = useInvoicePdf(invoice);
  const { busy, markPaid, voidInvoice } = useInvoiceActions(invoice);
  return (
    <Page
      title="Invoice"
      caption={invoice.number}
      actions={<IconButton icon="print-outline" label="Print" onPress={() => attempt(pdf.print)} />}
      onRefresh={onRefresh}
      footer={
        <Columns>
          {invoice.status === 'issued' && (
            <Button variant="secondary" label="Mark paid" busy={busy === 'paid'} onPress={markPaid} />
          )}
          <Button icon="share-outline" label="Share" onPress={() => attempt(pdf.share)} />
        </Columns>
      }
    >
      {invoice.status === 'void' && <VoidNotice invoice={invoice} />}
      <InvoiceSummaryCard invoice={invoice} />
      <PdfPreview pdf={pdf} />
      {invoice.status !== 'void' && (
        <Button
          variant="danger"
          icon="ban-outline"
          label="Void"
          busy={busy === 'void'}
          onPress={voidInvoice}
        />
      )}
    </Page>
  );
}

export function InvoiceScreen({ route }: PageProps<'Invoice'>) {
  const { record, error, refresh } = useRecord('invoices', route.params.id);
  return record ? (
    <InvoicePage key={record.id} invoice={record} onRefresh={refresh} />
  ) : (
    <PendingPage title="Invoice" error={error} onRetry={refresh} />
  );
}
