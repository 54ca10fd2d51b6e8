import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { AddButton } from '@/components/kit/AddButton';
import { ChipRow } from '@/components/kit/ChipRow';
import { Columns } from '@/components/kit/Columns';
import type { EmptyStateProps } from '@/components/kit/EmptyState';
import { List } from '@/components/kit/List';
import { Screen } from '@/components/kit/Screen';
import { SearchField } from '@/components/kit/SearchField';
import { StatTile } from '@/components/kit/StatTile';
import { filterVehicles, VEHICLE_FILTERS, type VehicleFilter } from '@/components/vehicles/filters';
import { VehicleCard } from '@/components/vehicles/VehicleCard';
import { useToday } from '@/hooks/useToday';
import { useVehicles } from '@/hooks/useVehicles';

export function VehiclesScreen() {
  const navigation = useNavigation();
  const { vehicles, loading, error, refresh } = useVehicles({ archived: true });
  const today = useToday();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<VehicleFilter>('all');
  const shown = useMemo(() => filterVehicles(vehicles, filter, query), [vehicles, filter, query]);
  const count = (which: VehicleFilter) => filterVehicles(vehicles, which).length;
  const hasFleet = vehicles.length > 0;

  const add = () => navigation.navigate('VehicleForm');
  const showAll = () => {
    setQuery('');
    setFilter('all');
  };

  const noFleet: EmptyStateProps = {
    icon: 'car-sport-outline',
    title: 'No vehicles yet',
    message: 'Add the cars and vans that you rent out. Each gets its own row on the calendar.',
    action: { label: 'Add a vehicle', icon: 'add', onPress: add },
  };
  const noMatch: EmptyStateProps = {
    icon: 'search-outline',
    title: 'No vehicle matches',
    message: 'Try another plate, make or model, or look under Archived.',
    action: { label: 'Show all', variant: 'secondary', onPress: showAll },
  };

  return (
    <Screen scroll={false}>
      <List
        items={shown}
        keyOf={(vehicle) => vehicle.id}
        renderItem={(vehicle) => <VehicleCard vehicle={vehicle} today={today} />}
        header={
          hasFleet && (
            <>
              <Columns>
                <StatTile
                  label="Available"
                  value={`${count('available')} of ${count('all')}`}
                  tone="success"
                />
                <StatTile label="Rented" value={count('rented')} tone="primary" />
              </Columns>
              <SearchField
                label="Search vehicles"
                placeholder="Plate, make or model"
                value={query}
                onChange={setQuery}
              />
              <ChipRow label="Status" options={VEHICLE_FILTERS} value={filter} onChange={setFilter} />
            </>
          )
        }
        empty={hasFleet ? noMatch : noFleet}
        loading={loading}
        error={hasFleet ? null : error}
        onRefresh={refresh}
      />
      <AddButton label="Add vehicle" onPress={add} />
    </Screen>
  );
}
