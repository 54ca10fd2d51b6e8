import { sumAmounts, type Finance } from '@fleet/domain';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../kit/Card';
import { DetailRow } from '../kit/DetailRow';
import { Section } from '../kit/Section';
import { Text } from '../kit/Text';

export function PlatformAmounts({ amounts }: { amounts: Finance['platformAmounts'] }) {
  const { money } = useFormat();
  if (amounts.length === 0) return null;
  return (
    <Card>
      <Section icon="swap-vertical-outline" title="Other platform amounts">
        <Text variant="caption">Paid or kept by the platform, and not counted in revenue.</Text>
        {amounts.map(({ type, label, amount }) => (
          <DetailRow key={type} label={label} value={money(amount)} />
        ))}
        <View className="border-t border-line pt-3">
          <DetailRow label="Total" value={money(sumAmounts(amounts.map(({ amount }) => amount)))} />
        </View>
      </Section>
    </Card>
  );
}
