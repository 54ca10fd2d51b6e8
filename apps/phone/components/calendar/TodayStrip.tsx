import { isOverdue, periodOfDays, type Booking, type Vehicle } from '@fleet/domain';
import { memo, useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/kit/Text';
import { useBusiness } from '@/hooks/useBusiness';
import { useNow } from '@/hooks/useNow';
import { useToday } from '@/hooks/useToday';
import type { Tone } from '@/theme/tones';
import { todayOf, type Today } from './today';
import { TodaySheet } from './TodaySheet';

interface TileProps {
  label: string;
  count: number;
  tone: Tone;
  note?: string;
  onPress: () => void;
}

/** Lower than a stat tile, to leave the screen to the grid. */
function Tile({ label, count, tone, note, onPress }: TileProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="grow basis-0 rounded-field border border-line bg-card px-2.5 py-1.5 active:bg-raised"
    >
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="figure" tone={count > 0 ? tone : 'neutral'}>
          {count}
        </Text>
        {note ? (
          <Text variant="caption" tone="danger" className="font-bold">
            {note}
          </Text>
        ) : null}
      </View>
      <Text variant="label">{label}</Text>
    </Pressable>
  );
}

interface Props {
  vehicles: readonly Vehicle[];
  byVehicle: ReadonlyMap<string, readonly Booking[]>;
}

export const TodayStrip = memo(function TodayStrip({ vehicles, byVehicle }: Props) {
  const now = useNow();
  const day = useToday();
  const { timeZone } = useBusiness();
  const [opened, setOpened] = useState<keyof Today | null>(null);
  const today = useMemo(
    () => todayOf(vehicles, byVehicle, { start: now, end: periodOfDays(day, day, timeZone).end }),
    [vehicles, byVehicle, now, day, timeZone],
  );
  const late = today.dueBack.filter((booking) => isOverdue(booking, now)).length;

  return (
    <View role="group" aria-label="Today" className="flex-row gap-2 px-gutter">
      <Tile label="Out" count={today.out.length} tone="success" onPress={() => setOpened('out')} />
      <Tile
        label="Due back"
        count={today.dueBack.length}
        tone="warning"
        note={late > 0 ? `${late} late` : undefined}
        onPress={() => setOpened('dueBack')}
      />
      <Tile label="Free" count={today.free.length} tone="primary" onPress={() => setOpened('free')} />
      {opened && <TodaySheet today={today} part={opened} onClose={() => setOpened(null)} />}
    </View>
  );
});
