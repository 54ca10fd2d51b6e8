import { CLIENT_SORTS, counted, formatCount, type ClientSearch, type ClientSort } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useOnline } from '@/hooks/useOnline';
import { useToday } from '@/hooks/useToday';
import { Badge } from '../kit/Badge';
import { Button } from '../kit/Button';
import { IconButton } from '../kit/IconButton';
import { useDialogs } from '../kit/useDialogs';

interface Props {
  total: number;
  hasUncounted: boolean;
  search: ClientSearch & { sort: ClientSort };
  onSort: (sort: ClientSort) => void;
}

const SORT_LABELS: Record<ClientSort, string> = {
  name: 'Name',
  lastRental: 'Last rental',
  spent: 'Total spent',
};

/** How many clients the list holds, their order, and the ways in and out. */
export function ClientListBar({ total, hasUncounted, search, onSort }: Props) {
  const navigation = useNavigation();
  const { choose, attempt } = useDialogs();
  const { share } = useOnline();
  const today = useToday();

  async function chooseSort() {
    const choices = CLIENT_SORTS.map((value) => ({
      value,
      label: SORT_LABELS[value],
      variant: value === search.sort ? ('main' as const) : undefined,
    }));
    onSort((await choose({ title: 'Sort by', choices })) ?? search.sort);
  }

  async function chooseTask() {
    const task = await choose({
      title: 'Client list',
      choices: [
        { value: 'import', label: 'Import from a file' },
        { value: 'export', label: 'Export this list as CSV' },
        { value: 'duplicates', label: 'Possible duplicates' },
      ],
    });
    if (task === 'import') navigation.navigate('ClientImport');
    if (task === 'duplicates') navigation.navigate('ClientDuplicates');
    if (task === 'export') {
      const file = { name: `clients-${today}.csv`, query: { ...search }, what: 'Exporting clients' };
      await attempt(() => share('/clients/export', file));
    }
  }

  return (
    <View className="-my-1 flex-row items-center">
      <View role="status" className="flex-1">
        <Badge
          tone="primary"
          label={hasUncounted ? `${formatCount(total)}+ clients` : counted(total, 'client')}
        />
      </View>
      <Button variant="link" icon="swap-vertical" label={SORT_LABELS[search.sort]} onPress={chooseSort} />
      <IconButton icon="ellipsis-horizontal" label="Import, export and duplicates" onPress={chooseTask} />
    </View>
  );
}
