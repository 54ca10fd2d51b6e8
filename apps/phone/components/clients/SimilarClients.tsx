import { fullName, type Client, type SimilarClient } from '@fleet/domain';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';
import { contactLine, counted, joined, reasonsLine } from './wording';

export interface SimilarAction {
  /** Goes before the client's name on the button. */
  verb: string;
  onPress: (client: Client) => void;
}

export function SimilarClients({ similar, action }: { similar: SimilarClient[]; action: SimilarAction }) {
  const format = useFormat();
  if (similar.length === 0) return null;
  return (
    <Notice kind="warning" icon="people" title="Already a client?">
      {similar.map(({ client, reasons }) => (
        <View key={client.id} className="mt-1 items-start gap-1">
          <Text>
            {joined([
              reasonsLine(reasons),
              client.doNotRent && 'marked do not rent',
              client.archived && 'archived',
            ])}
          </Text>
          <Text variant="caption" className="max-w-full">
            {joined([contactLine(client, format), counted(client.totals.rentals, 'rental')])}
          </Text>
          <View className="max-w-full">
            <Button
              compact
              variant="secondary"
              label={`${action.verb} ${fullName(client)}`}
              onPress={() => action.onPress(client)}
            />
          </View>
        </View>
      ))}
    </Notice>
  );
}
