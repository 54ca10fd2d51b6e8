import { counted, fullName, type Client } from '@fleet/domain';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Avatar } from '../kit/Avatar';
import { Text } from '../kit/Text';
import { ClientBadges } from './ClientBadges';
import { fieldText, toneOf } from './wording';

/** One of two records being compared, with all that could tell them apart. */
export function PairMember({ client }: { client: Client }) {
  const format = useFormat();
  const { totals, company, email, licenceNumber, createdAt } = client;
  const lines = [
    company,
    fieldText(client, 'phone', format),
    email,
    licenceNumber && `Licence ${licenceNumber}`,
    `Added ${format.dayOf(createdAt)}`,
  ];
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={fullName(client)} tone={toneOf(client)} />
        <View className="flex-1">
          <Text variant="strong">{fullName(client)}</Text>
          <Text variant="caption" tone="ink">
            {`${counted(totals.rentals, 'rental')} · ${format.money(totals.spent)}`}
          </Text>
        </View>
      </View>
      <Text variant="caption">{lines.filter(Boolean).join('\n')}</Text>
      <ClientBadges client={client} />
    </View>
  );
}
