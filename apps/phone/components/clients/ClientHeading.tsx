import { fullName, type Client } from '@fleet/domain';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Avatar } from '../kit/Avatar';
import { Text } from '../kit/Text';
import { contactLine, toneOf } from './wording';

export function ClientHeading({ client }: { client: Client }) {
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={fullName(client)} tone={toneOf(client)} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {fullName(client)}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {contactLine(client, format)}
        </Text>
      </View>
    </View>
  );
}
