import { fullName, type Client, type SimilarClient } from '@fleet/domain';
import { Pressable, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';
import { contactLine, joined, reasonsLine } from './wording';

export interface SimilarAction {
  /** What pressing one of them does, in a word. */
  verb: string;
  onPress: (client: Client) => void;
}

export function SimilarClients({ similar, action }: { similar: SimilarClient[]; action: SimilarAction }) {
  const format = useFormat();
  if (similar.length === 0) return null;
  return (
    <Notice kind="warning" icon="people" title="Already a client?">
      {similar.map(({ client, reasons }) => (
        <Pressable
          key={client.id}
          role="button"
          onPress={() => action.onPress(client)}
          className="min-h-11 flex-row items-center gap-2 py-1 active:opacity-70"
        >
          <View className="flex-1">
            <Text variant="strong">{fullName(client)}</Text>
            <Text variant="caption" tone="ink">
              {joined([
                reasonsLine(reasons),
                client.doNotRent && 'Do not rent',
                client.archived && 'Archived',
              ])}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {contactLine(client, format)}
            </Text>
          </View>
          <Text variant="strong" tone="primary">
            {action.verb}
          </Text>
        </Pressable>
      ))}
    </Notice>
  );
}
