import type { Invoice } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Badge } from '../kit/Badge';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Columns } from '../kit/Columns';
import { DetailRow } from '../kit/DetailRow';
import { Text } from '../kit/Text';
import { INVOICE_STATUS_LOOK } from './wording';

export function InvoiceSummaryCard({ invoice }: { invoice: Invoice }) {
  const navigation = useNavigation();
  const { money, day } = useFormat();
  return (
    <Card>
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <View>
          <Text variant="label">Total incl. VAT</Text>
          <Text variant="title">{money(invoice.totalIncVat)}</Text>
        </View>
        <Badge {...INVOICE_STATUS_LOOK[invoice.status]} />
      </View>
      <DetailRow label="Excl. VAT" value={money(invoice.totalExVat)} />
      <DetailRow label="VAT" value={money(invoice.totalVat)} />
      <DetailRow label="Billed to" value={invoice.buyer.company ?? invoice.buyer.name} />
      <DetailRow label="Date" value={day(invoice.issueDate)} />
      <Columns>
        <Button
          compact
          variant="secondary"
          icon="calendar-outline"
          label="Booking"
          onPress={() => navigation.navigate('Booking', { id: invoice.bookingId })}
        />
        <Button
          compact
          variant="secondary"
          icon="person-outline"
          label="Client"
          onPress={() => navigation.navigate('Client', { id: invoice.clientId })}
        />
      </Columns>
    </Card>
  );
}
