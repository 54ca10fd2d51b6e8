import type { Client } from '@fleet/domain';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Text } from '../kit/Text';
import { ClientBadges } from './ClientBadges';
import { ClientHeading } from './ClientHeading';
import { counted, joined } from './wording';

/** One of two records being compared, with all that could tell them apart. */
export function PairMember({ client }: { client: Client }) {
  const { money, dayOf } = useFormat();
  const { totals, licenceNumber, createdAt } = client;
  return (
    <View className="gap-2">
      <ClientHeading client={client} inFull />
      <Text variant="caption">
        {joined([
          licenceNumber && `Licence ${licenceNumber}`,
          counted(totals.rentals, 'rental'),
          money(totals.spent),
          `added ${dayOf(createdAt)}`,
        ])}
      </Text>
      <ClientBadges client={client} />
    </View>
  );
}
