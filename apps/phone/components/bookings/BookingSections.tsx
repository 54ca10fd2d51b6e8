import { dayAt, formatDay, isOverdue, periodOf, rentalDays, wallTimeAt, type Booking } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { Icon } from '@/components/kit/Icon';
import { Notice } from '@/components/kit/Notice';
import { Section } from '@/components/kit/Section';
import { SettingsGroup } from '@/components/kit/SettingsGroup';
import { SettingsRow } from '@/components/kit/SettingsRow';
import { Text } from '@/components/kit/Text';
import { formatMileage, vehicleName } from '@/components/vehicles/wording';
import { useCachedRecord } from '@/hooks/useCached';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecord';
import { ConflictBadge, QueuedBadge, SourceBadge, StatusBadge } from './badges';
import { daysText } from './PriceSection';

interface Props {
  booking: Booking;
}

function Moment({ label, instant, atEnd = false }: { label: string; instant: number; atEnd?: boolean }) {
  const { timeZone } = useFormat();
  return (
    <View accessible className={`flex-1 ${atEnd ? 'items-end' : 'items-start'}`}>
      <Text variant="label">{label}</Text>
      <Text variant="figure">{wallTimeAt(instant, timeZone).slice(11)}</Text>
      <Text variant="strong" className={atEnd ? 'text-right' : ''}>
        {formatDay(dayAt(instant, timeZone))}
      </Text>
    </View>
  );
}

export function PeriodCard({ booking }: Props) {
  const { timeZone } = useFormat();
  const period = periodOf(booking);
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <StatusBadge booking={booking} />
        <SourceBadge booking={booking} />
        <ConflictBadge booking={booking} />
        <QueuedBadge id={booking.id} />
      </View>
      <View className="flex-row items-center gap-1 pt-1">
        <Moment label="From" instant={period.start} />
        <View className="items-center">
          <Icon name="arrow-forward" size={18} />
          <Text variant="caption">{daysText(rentalDays(period, timeZone))}</Text>
        </View>
        <Moment label="Until" instant={period.end} atEnd />
      </View>
    </Card>
  );
}

export function BookingWarnings({ booking }: Props) {
  const navigation = useNavigation();
  const format = useFormat();
  const others = booking.conflictsWith.length;
  return (
    <>
      {isOverdue(booking, useNow()) && (
        <Notice
          kind="error"
          icon="alarm"
          message={`The vehicle was due back on ${format.instant(booking.end)}.`}
          action={
            booking.source === 'manual'
              ? { label: 'Extend', onPress: () => navigation.navigate('BookingForm', { id: booking.id }) }
              : undefined
          }
        />
      )}
      {others > 0 && (
        <Notice
          kind="warning"
          message={`This overlaps ${others === 1 ? 'another booking' : `${others} other bookings`} of the same vehicle.`}
          action={{
            label: 'Resolve',
            onPress: () => navigation.navigate('Conflict', { bookingId: booking.id }),
          }}
        />
      )}
    </>
  );
}

export function PartiesCard({ booking }: Props) {
  const navigation = useNavigation();
  const format = useFormat();
  const { record: client } = useRecord('clients', booking.clientId);
  const vehicle = useCachedRecord('vehicles', booking.vehicleId);
  return (
    <SettingsGroup>
      <SettingsRow
        icon="person-outline"
        title={booking.clientName}
        caption={client?.phone ? format.phone(client.phone) : (client?.email ?? 'Client')}
        onPress={() => navigation.navigate('Client', { id: booking.clientId })}
      />
      <SettingsRow
        icon="car-sport-outline"
        title={vehicle?.plate ?? 'Vehicle'}
        caption={vehicle && vehicleName(vehicle)}
        onPress={() => navigation.navigate('Vehicle', { id: booking.vehicleId })}
      />
    </SettingsGroup>
  );
}

export function AmountsCard({ booking }: Props) {
  const { money } = useFormat();
  return (
    <Card>
      <Section icon="pricetag-outline" title="Amounts">
        <DetailRow label="Price excluding VAT" value={money(booking.priceExVat)} />
        <DetailRow label={`VAT at ${booking.vatRate}%`} value={money(booking.vat)} />
        <View className="border-t border-line pt-3">
          <DetailRow label="Total including VAT" value={money(booking.totalIncVat)} tone="primary" />
        </View>
        {booking.deposit > 0 && <DetailRow label="Deposit" value={money(booking.deposit)} />}
      </Section>
    </Card>
  );
}

export function DetailsCard({ booking: { startMileage, endMileage, notes } }: Props) {
  if (startMileage === null && endMileage === null && !notes) return null;
  return (
    <Card>
      <Section icon="document-text-outline" title="Details">
        {startMileage !== null && <DetailRow label="Start mileage" value={formatMileage(startMileage)} />}
        {endMileage !== null && <DetailRow label="End mileage" value={formatMileage(endMileage)} />}
        {startMileage !== null && endMileage !== null && (
          <DetailRow label="Distance" value={formatMileage(endMileage - startMileage)} />
        )}
        {notes ? <Text selectable>{notes}</Text> : null}
      </Section>
    </Card>
  );
}
