import type { Finance } from '@fleet/domain';
import { useFormat } from '@/hooks/useFormat';
import { Columns } from '../kit/Columns';
import { StatTile } from '../kit/StatTile';

export function FinanceTiles({ finance }: { finance: Finance }) {
  const { money } = useFormat();
  return (
    <>
      <Columns>
        <StatTile
          icon="cash-outline"
          tone="success"
          label="Revenue excl. VAT"
          value={money(finance.revenueExVat)}
          caption="Active and completed rentals that end in the month"
        />
      </Columns>
      <Columns>
        <StatTile label="VAT collected" value={money(finance.vat)} />
        <StatTile label="Revenue incl. VAT" value={money(finance.revenueIncVat)} />
        <StatTile label="Rentals" value={finance.rentals} />
        <StatTile label="Utilisation" value={`${finance.utilisationPct}%`} />
      </Columns>
    </>
  );
}
