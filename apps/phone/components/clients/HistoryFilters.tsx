import { BOOKING_STATUSES, type BookingSource } from '@fleet/domain';
import { View } from 'react-native';
import type { HistoryFilter } from '@/hooks/useClientHistory';
import { STATUS_LOOKS } from '../bookings/status-looks';
import { ChipRow, type ChipOption } from '../kit/ChipRow';

const STATUSES = [
  { value: undefined, label: 'Any status' },
  ...BOOKING_STATUSES.map((value) => ({ value, label: STATUS_LOOKS[value].label })),
];

const SOURCES: ChipOption<BookingSource | undefined>[] = [
  { value: undefined, label: 'Any source' },
  { value: 'manual', label: 'Manual' },
  { value: 'platform', label: 'Platform' },
];

interface Props {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({ filter, onChange }: Props) {
  return (
    <View>
      <ChipRow
        label="Status"
        options={STATUSES}
        value={filter.statuses?.[0]}
        onChange={(status) => onChange({ ...filter, statuses: status && [status] })}
      />
      <ChipRow
        label="Source"
        options={SOURCES}
        value={filter.source}
        onChange={(source) => onChange({ ...filter, source })}
      />
    </View>
  );
}
