import { CLIENT_FIELD_LABELS, type Client } from '@fleet/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../kit/Card';
import { Text } from '../kit/Text';
import { ClientNotes } from './ClientNotes';
import { fieldText } from './wording';

const FACTS = [
  'licenceNumber',
  'licenceExpiry',
  'phone',
  'birthDate',
  'email',
  'address',
  'legalId',
] as const;

/** The notes and details on record, two abreast where they fit. */
export const ClientFacts = memo(function ClientFacts({ client }: { client: Client }) {
  const format = useFormat();
  const facts = FACTS.filter((field) => client[field]);
  if (facts.length === 0 && !client.notes) return null;
  return (
    <Card>
      {client.notes ? <ClientNotes notes={client.notes} /> : null}
      {facts.length > 0 && (
        <View className="flex-row flex-wrap gap-y-2">
          {facts.map((field) => (
            <View key={field} className="min-w-[50%] max-w-full pr-2">
              <Text variant="label">{CLIENT_FIELD_LABELS[field]}</Text>
              <Text selectable>{fieldText(client, field, format)}</Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
});
