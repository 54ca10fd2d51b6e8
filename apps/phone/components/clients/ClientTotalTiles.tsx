import type { Client } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { Columns } from '../kit/Columns';
import { StatTile } from '../kit/StatTile';
import { tileOf, type TotalName } from './totals';

const ORDER: readonly TotalName[] = ['spent', 'owed', 'rentals', 'days', 'upcoming', 'paid'];

/** Each tile opens the rows that it adds up. */
export const ClientTotalTiles = memo(function ClientTotalTiles(props: { client: Client; days?: number }) {
  const { client, days } = props;
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Columns>
      {ORDER.map((total) => (
        <StatTile
          key={total}
          opens
          {...tileOf(total, client, days, format)}
          onPress={() => navigation.navigate('ClientTotal', { id: client.id, total })}
        />
      ))}
    </Columns>
  );
});
