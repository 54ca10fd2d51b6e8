import { canCancel, isUpcoming, platformName, type Booking, type BookingConflict } from '@fleet/domain';
import { View } from 'react-native';
import { useBookingActions } from '@/components/bookings/useBookingActions';
import { Button } from '@/components/kit/Button';
import { Notice } from '@/components/kit/Notice';
import { SettingsGroup } from '@/components/kit/SettingsGroup';
import { SettingsRow } from '@/components/kit/SettingsRow';
import { Text } from '@/components/kit/Text';
import { FreeVehicles } from './FreeVehicles';

interface Props {
  pair: readonly Booking[];
  /** Absent until the server has answered: dates and cancelling need no connection. */
  advice?: BookingConflict;
  joining: boolean;
  onJoin: () => void;
}

const whose = ({ clientName, platform }: Booking) =>
  `${clientName} · ${platform ? platformName(platform) : 'Manual'}`;

function ChangeDates({ booking }: { booking: Booking }) {
  const { edit } = useBookingActions(booking);
  return (
    <SettingsRow icon="calendar-outline" title="Change the dates" caption={whose(booking)} onPress={edit} />
  );
}

function Cancel({ booking }: { booking: Booking }) {
  const { cancel } = useBookingActions(booking);
  return (
    <SettingsRow
      icon="close-circle-outline"
      tone="danger"
      title="Cancel the booking"
      caption={whose(booking)}
      onPress={cancel}
    />
  );
}

/** A typed booking gives way first, because the platform would not learn of a change to its own. */
function givingWay(bookings: readonly Booking[]): readonly Booking[] {
  const typed = bookings.filter(({ source }) => source === 'manual');
  return typed.length > 0 ? typed : bookings;
}

export function WaysOut({ pair, advice, joining, onJoin }: Props) {
  const isInPair = ({ booking }: { booking: Booking }) => pair.some(({ id }) => id === booking.id);
  const verdict = advice?.others.find(isInPair);
  const sides = advice ? [advice, ...advice.others] : [];
  const movable = givingWay(pair.filter(({ status }) => isUpcoming(status)));
  const isTwin = verdict?.likelyTwin && !verdict.cannotJoin;

  return (
    <>
      {isTwin && (
        <Notice
          icon="link"
          title="This looks like one rental"
          message="It was probably recorded twice. Joining the two keeps your notes and counts it once."
        >
          <View className="mt-2">
            <Button compact label="Same rental" busy={joining} onPress={onJoin} />
          </View>
        </Notice>
      )}
      {movable.map((booking) => {
        const side = sides.find((candidate) => candidate.booking.id === booking.id);
        return side && <FreeVehicles key={booking.id} booking={booking} vehicles={side.freeVehicles} />;
      })}
      <SettingsGroup label={movable.length > 0 && advice ? 'Other ways out' : 'Ways out'}>
        {givingWay(pair).map((booking) => (
          <ChangeDates key={booking.id} booking={booking} />
        ))}
        {verdict && !isTwin && (
          <SettingsRow
            icon="link-outline"
            tone={verdict.cannotJoin ? 'neutral' : 'primary'}
            title="Same rental"
            caption={verdict.cannotJoin ?? 'Join two records of one rental'}
            onPress={verdict.cannotJoin || joining ? undefined : onJoin}
          />
        )}
        {pair.map((booking) => canCancel(booking.status) && <Cancel key={booking.id} booking={booking} />)}
      </SettingsGroup>
      <Text variant="caption" className="text-center">
        Changes here do not reach the platform.
      </Text>
    </>
  );
}
