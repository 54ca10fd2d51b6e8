import type { Client } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../kit/Card';
import { ClientBadges } from './ClientBadges';
import { ClientHeading } from './ClientHeading';
import { FigureStrip } from './FigureStrip';
import { formatCount } from './wording';

export const ClientCard = memo(function ClientCard({ client }: { client: Client }) {
  const navigation = useNavigation();
  const { money, dayOf } = useFormat();
  const { id, totals, lastRentalAt } = client;
  return (
    <Card onPress={() => navigation.navigate('Client', { id })}>
      <ClientHeading client={client} />
      <FigureStrip
        figures={{
          Rentals: formatCount(totals.rentals),
          Spent: money(totals.spent),
          Last: lastRentalAt ? dayOf(lastRentalAt) : '—',
        }}
      />
      <ClientBadges client={client} />
    </Card>
  );
});
