import { CLIENT_FILTERS, formatCount, type ClientCounts, type ClientFilter } from '@fleet/domain';
import { memo } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { ChipRow } from '../kit/ChipRow';
import { Columns } from '../kit/Columns';
import { StatTile } from '../kit/StatTile';

interface Props {
  counts: ClientCounts;
  filter: ClientFilter | undefined;
  onFilter: (filter: ClientFilter | undefined) => void;
}

const LABELS: Record<ClientFilter, string> = {
  renting: 'Renting now',
  owes: 'Owes money',
  licence: 'Licence problem',
  doNotRent: 'Do not rent',
  platform: 'From the platform',
  archived: 'Archived',
};

/** Each tile narrows the list to the clients that it counts. */
export const ClientCountTiles = memo(function ClientCountTiles({ counts, filter, onFilter }: Props) {
  const { money } = useFormat();
  const narrowsTo = (own: ClientFilter) => ({
    selected: filter === own,
    onPress: () => onFilter(filter === own ? undefined : own),
  });
  return (
    <Columns count={3}>
      <StatTile label="Clients" value={formatCount(counts.all)} onPress={() => onFilter(undefined)} />
      <StatTile
        label="Renting"
        tone="success"
        value={formatCount(counts.filters.renting)}
        {...narrowsTo('renting')}
      />
      <StatTile
        label="Owed"
        tone={counts.owed > 0 ? 'warning' : undefined}
        value={money(counts.owed)}
        {...narrowsTo('owes')}
      />
    </Columns>
  );
});

export const ClientChips = memo(function ClientChips({ counts, filter, onFilter }: Props) {
  const options = CLIENT_FILTERS.map((value) => ({
    value,
    label: LABELS[value],
    count: counts.filters[value] || undefined,
  }));
  return (
    <ChipRow
      label="Show"
      options={[{ value: undefined, label: 'All' }, ...options]}
      value={filter}
      onChange={onFilter}
    />
  );
});
