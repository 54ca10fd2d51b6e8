import { DUPLICATE_REASON_LABELS, type DuplicatePair } from '@fleet/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { useOnline } from '@/hooks/useOnline';
import { Badge } from '../kit/Badge';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Columns } from '../kit/Columns';
import { useDialogs } from '../kit/useDialogs';
import { PairMember } from './PairMember';

export function DuplicatePairCard({ pair: { ids, reasons, clients } }: { pair: DuplicatePair }) {
  const navigation = useNavigation();
  const { call } = useOnline();
  const { attempt } = useDialogs();
  const [id, otherId] = ids;

  const dismiss = () =>
    attempt(
      () => call('POST', '/clients/duplicates/dismiss', { body: { ids }, what: 'Telling two clients apart' }),
      'These two will not be suggested again',
    );

  return (
    <Card>
      <View className="flex-row flex-wrap gap-1.5">
        {reasons.map((reason) => (
          <Badge key={reason} tone="primary" label={DUPLICATE_REASON_LABELS[reason]} />
        ))}
      </View>
      {clients.map((client, place) => (
        <Pressable
          key={place}
          role="button"
          onPress={() => navigation.dispatch(StackActions.push('Client', { id: client.id }))}
          className="rounded-field bg-page p-3 active:bg-raised"
        >
          <PairMember client={client} />
        </Pressable>
      ))}
      <Columns minWidth={130}>
        <Button compact variant="secondary" label="Not the same" onPress={dismiss} />
        <Button
          compact
          icon="git-merge-outline"
          label="Compare"
          onPress={() => navigation.navigate('ClientMerge', { id, otherId })}
        />
      </Columns>
    </Card>
  );
}
