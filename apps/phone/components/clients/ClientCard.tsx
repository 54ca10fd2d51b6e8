import { formatCount, formatShortMonth, monthAt, type Client } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../kit/Card';
import { ClientBadges } from './ClientBadges';
import { ClientHeading } from './ClientHeading';
import { FigureStrip } from './FigureStrip';

export const ClientCard = memo(function ClientCard({ client }: { client: Client }) {
  const navigation = useNavigation();
  const { money, timeZone } = useFormat();
  const { id, totals, lastRentalAt } = client;
  const month = lastRentalAt && monthAt(Date.parse(lastRentalAt), timeZone);
  return (
    <Card onPress={() => navigation.navigate('Client', { id })}>
      <ClientHeading client={client} />
      <FigureStrip
        figures={{
          Rentals: formatCount(totals.rentals),
          Spent: money(totals.spent),
          Last: month ? `${formatShortMonth(month)} ${month.slice(0, 4)}` : '—',
        }}
      />
      <ClientBadges client={client} />
    </Card>
  );
});
