import type { VehicleRevenue } from '@fleet/domain';
import { useFormat } from '@/hooks/useFormat';
import { Columns } from '../kit/Columns';
import { StatTile } from '../kit/StatTile';

/** Dashes until the server has given the figures: a partial sum of the rows on the device would mislead. */
export function VehicleRevenueTiles({ revenue }: { revenue?: VehicleRevenue }) {
  const { money } = useFormat();
  return (
    <Columns>
      <StatTile
        icon="cash-outline"
        tone="success"
        label="Revenue"
        value={revenue ? money(revenue.revenueExVat) : '—'}
        caption={revenue && `${money(revenue.revenueIncVat)} with VAT`}
      />
      <StatTile
        icon="key-outline"
        label="Rentals"
        value={revenue?.rentals ?? '—'}
        caption="Active and completed"
      />
    </Columns>
  );
}
