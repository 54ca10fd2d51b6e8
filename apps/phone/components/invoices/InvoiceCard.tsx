import type { Invoice } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { INVOICE_STATUS_LOOK } from './wording';

interface Props {
  invoice: Invoice;
  /** Turn off on a page that is already about the client. */
  showBuyer?: boolean;
}

export const InvoiceCard = memo(function InvoiceCard({ invoice, showBuyer = true }: Props) {
  const navigation = useNavigation();
  const { money, day } = useFormat();
  const isVoid = invoice.status === 'void';
  return (
    <Card onPress={() => navigation.navigate('Invoice', { id: invoice.id })}>
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="label" tone="primary">
            {invoice.number}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {showBuyer ? invoice.buyer.name : invoice.lines[0]?.label.split('\n')[0]}
          </Text>
        </View>
        <Badge {...INVOICE_STATUS_LOOK[invoice.status]} />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 border-t border-line pt-3">
        <Text variant="figure" tone={isVoid ? 'neutral' : 'ink'} className={isVoid ? 'line-through' : ''}>
          {money(invoice.totalIncVat)}
        </Text>
        <Text variant="caption" className="ml-auto">
          {day(invoice.issueDate)}
        </Text>
        <Icon name="chevron-forward" size={16} />
      </View>
    </Card>
  );
});
