import { counted, type Twin, type TwinsJoined } from '@fleet/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Chip } from '@/components/kit/Chip';
import { List } from '@/components/kit/List';
import { Page } from '@/components/kit/Page';
import { Text } from '@/components/kit/Text';
import { useDialogs } from '@/components/kit/useDialogs';
import { SideBySide } from '@/components/platform/conflict/SideBySide';
import { useJoins } from '@/components/platform/useJoins';
import { useCachedRecord } from '@/hooks/useCached';
import { useOnline } from '@/hooks/useOnline';
import { usePagedResource } from '@/hooks/usePagedResource';

function TwinRow({ twin, chosen, onToggle }: { twin: Twin; chosen: boolean; onToggle: () => void }) {
  const vehicle = useCachedRecord('vehicles', twin.ours.vehicleId);
  return (
    <View className="gap-1 pb-2">
      <View className="flex-row items-center gap-3">
        <Text variant="heading" numberOfLines={1} className="flex-1">
          {vehicle?.plate}
        </Text>
        <Chip
          label="Same rental"
          icon={chosen ? 'checkmark' : 'ellipse-outline'}
          selected={chosen}
          onPress={onToggle}
        />
      </View>
      <SideBySide pair={[twin.ours, twin.theirs]} />
    </View>
  );
}

export function LikelyTwinsScreen() {
  const twins = usePagedResource<Twin>('/platform/twins', undefined, { pageSize: 200 });
  const { call } = useOnline();
  const { attempt } = useDialogs();
  const joins = useJoins();
  const [leftOut, setLeftOut] = useState<readonly string[]>([]);
  const [joining, setJoining] = useState(false);
  const bookingIds = twins.items.map(({ theirs }) => theirs.id).filter((id) => !leftOut.includes(id));

  const toggle = (id: string) =>
    setLeftOut(leftOut.includes(id) ? leftOut.filter((other) => other !== id) : [...leftOut, id]);

  async function join() {
    if (!(await joins.mayJoin(bookingIds.length))) return;
    setJoining(true);
    await attempt(async () => {
      const request = { body: { bookingIds }, what: 'Joining bookings' };
      joins.announce((await call<TwinsJoined>('POST', '/platform/twins/confirm', request)).joinIds);
    });
    setJoining(false);
  }

  return (
    <Page
      title="Recorded twice?"
      scroll={false}
      footer={
        twins.items.length > 0 && (
          <Button
            label={`Join ${counted(bookingIds.length, 'pair')}`}
            icon="link"
            busy={joining}
            disabled={bookingIds.length === 0}
            onPress={join}
          />
        )
      }
    >
      <List
        header={
          twins.items.length > 0 && (
            <Text tone="neutral">Each pair looks like one rental. Untick any that is not.</Text>
          )
        }
        items={twins.items}
        keyOf={({ ours, theirs }) => ours.id + theirs.id}
        renderItem={(twin) => (
          <TwinRow
            twin={twin}
            chosen={!leftOut.includes(twin.theirs.id)}
            onToggle={() => toggle(twin.theirs.id)}
          />
        )}
        empty={{ icon: 'checkmark-done', title: 'None left', message: 'No rental looks recorded twice.' }}
        loading={twins.loading}
        error={twins.error}
        loadingMore={twins.loadingMore}
        onEndReached={twins.loadMore}
        onRefresh={twins.refresh}
      />
    </Page>
  );
}
