import type { Invoice } from '@fleet/domain';
import { useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useDialogs } from '../kit/useDialogs';

type Outcome = 'paid' | 'void';

/** Neither step can be taken back, so both ask first. */
export function useInvoiceActions({ id, number, status, totalIncVat, buyer }: Invoice) {
  const { confirm, attempt } = useDialogs();
  const { call } = useOnline();
  const { money } = useFormat();
  const [busy, setBusy] = useState<Outcome | null>(null);

  async function moveTo(next: Outcome, what: string) {
    setBusy(next);
    await attempt(() => call('PATCH', `/invoices/${id}`, { body: { status: next }, kind: 'invoices', what }));
    setBusy(null);
  }

  return {
    busy,
    async markPaid() {
      const isSure = await confirm({
        title: `Mark ${number} paid?`,
        message: `This records ${money(totalIncVat)} as received from ${buyer.name}.`,
        confirmLabel: 'Mark paid',
      });
      if (isSure) await moveTo('paid', 'Marking an invoice paid');
    },
    async voidInvoice() {
      const payment = status === 'paid' ? 'It is marked paid, and voiding it refunds nothing. ' : '';
      const isSure = await confirm({
        title: `Void ${number}?`,
        message: `${payment}It keeps its number and counts in no total. You can then invoice the booking again. This cannot be undone.`,
        confirmLabel: 'Void',
        cancelLabel: 'Keep invoice',
        danger: true,
      });
      if (isSure) await moveTo('void', 'Voiding an invoice');
    },
  };
}
