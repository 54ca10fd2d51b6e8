import { CLIENT_FIELD_LABELS, type Client } from '@fleet/domain';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Text } from '../kit/Text';
import { fieldText } from './wording';

const FACTS = [
  'phone',
  'birthDate',
  'email',
  'licenceNumber',
  'licenceExpiry',
  'legalId',
  'address',
] as const;
const LONG: readonly string[] = ['email', 'address'];

/** The details on record, two abreast where they are short. */
export function ClientFacts({ client }: { client: Client }) {
  const format = useFormat();
  const facts = FACTS.filter((field) => client[field]);
  if (facts.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {facts.map((field) => (
        <View key={field} className={LONG.includes(field) ? 'w-full' : 'min-w-[50%] max-w-full pr-2'}>
          <Text variant="label">{CLIENT_FIELD_LABELS[field]}</Text>
          <Text selectable>{fieldText(client, field, format)}</Text>
        </View>
      ))}
    </View>
  );
}
