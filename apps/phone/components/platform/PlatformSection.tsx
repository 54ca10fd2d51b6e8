import { platformName, type Booking, type PlatformDetails } from '@fleet/domain';
import { View } from 'react-native';
import { PLATFORM_ICON } from '@/components/bookings/status-looks';
import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { Icon, type IconName } from '@/components/kit/Icon';
import { LoadingState } from '@/components/kit/LoadingState';
import { Notice } from '@/components/kit/Notice';
import { Section } from '@/components/kit/Section';
import { Text } from '@/components/kit/Text';
import { useDialogs } from '@/components/kit/useDialogs';
import { useFormat } from '@/hooks/useFormat';
import { useResource } from '@/hooks/useResource';
import { useJoins } from './useJoins';

function Charges({ details }: { details: PlatformDetails }) {
  const { money } = useFormat();
  const { charges, payout } = details;
  const groups = [
    { label: 'In your revenue', lines: charges.filter((charge) => charge.inRevenue) },
    { label: 'Outside your revenue', lines: charges.filter((charge) => !charge.inRevenue) },
  ].filter(({ lines }) => lines.length > 0);

  return (
    <>
      {groups.length > 0 && (
        <View className="gap-2 rounded-field bg-page p-3">
          {groups.flatMap(({ label, lines }) => [
            <Text key={label} variant="label">
              {label}
            </Text>,
            ...lines.map((line) => (
              <DetailRow key={line.type} label={line.label} value={money(line.amount)} />
            )),
          ])}
        </View>
      )}
      {payout !== null && <DetailRow label="Payout" value={money(payout)} tone="success" />}
      {payout === null && details.via === 'api' && (
        <Text variant="caption">The commission and payout show once the platform has invoiced it.</Text>
      )}
    </>
  );
}

const lowered = (sentence: string) => sentence.charAt(0).toLowerCase() + sentence.slice(1);

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={16} />
      <Text variant="caption" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function Details({ booking, details }: { booking: Booking; details: PlatformDetails }) {
  const format = useFormat();
  const { confirm } = useDialogs();
  const { undo } = useJoins();
  const [join] = details.joins;
  const theirDates = format.period(details);

  async function separate(joinId: string) {
    const message = 'The two bookings come back as they were, and so does their conflict.';
    if (await confirm({ title: 'Separate them again?', message, confirmLabel: 'Separate' }))
      await undo([joinId]);
  }

  return (
    <>
      <DetailRow label="Reference" value={details.externalId} />
      {theirDates !== format.period(booking) && (
        <DetailRow label="Their dates" value={theirDates} tone="warning" />
      )}
      <DetailRow
        label={`Amount ${details.amountIncludesVat ? 'incl.' : 'excl.'} VAT`}
        value={format.money(details.amount)}
      />
      <Charges details={details} />
      <View className="gap-2 border-t border-raised pt-3">
        <Fact icon="car-sport-outline" text={`Vehicle: ${lowered(details.vehicleMatch.text)}.`} />
        <Fact icon="person-outline" text={`Client: ${lowered(details.clientMatch.text)}.`} />
        <Fact
          icon={details.via === 'api' ? 'sync-outline' : 'document-text-outline'}
          text={`Last changed by ${details.via === 'api' ? 'a sync' : 'a file'} on ${format.instant(details.importedAt)}.`}
        />
      </View>
      {join && (
        <Notice
          icon="link"
          message={join.text}
          action={{ label: 'Undo the join', onPress: () => separate(join.id) }}
        />
      )}
    </>
  );
}

/** What the platform says about an imported booking. Nothing, for a typed one. */
export function PlatformSection({ booking }: { booking: Booking }) {
  const { id, platform } = booking;
  const { data, error, refresh } = useResource<PlatformDetails>(platform && `/bookings/${id}/platform`);
  if (!platform) return null;

  return (
    <Card>
      <Section icon={PLATFORM_ICON} title={platformName(platform)}>
        <Text tone="platform">Changes here do not reach the platform.</Text>
        {data && <Details booking={booking} details={data} />}
        {!data && !error && <LoadingState />}
        {!data && error && (
          <Notice kind="warning" message={error.message} action={{ label: 'Try again', onPress: refresh }} />
        )}
      </Section>
    </Card>
  );
}
