import type { Vehicle } from '@fleet/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/kit/Card';
import { Icon } from '@/components/kit/Icon';
import { IconTile } from '@/components/kit/IconTile';
import { List } from '@/components/kit/List';
import { Page } from '@/components/kit/Page';
import { PendingPage } from '@/components/kit/PendingPage';
import { SearchField } from '@/components/kit/SearchField';
import { Text } from '@/components/kit/Text';
import { useDialogs } from '@/components/kit/useDialogs';
import { filterVehicles } from '@/components/vehicles/filters';
import { vehicleName } from '@/components/vehicles/wording';
import { useLastKnown } from '@/hooks/useLastKnown';
import { useOnline } from '@/hooks/useOnline';
import { useRecord } from '@/hooks/useRecord';
import { useVehicles } from '@/hooks/useVehicles';
import type { PageProps } from '@/navigation/routes';

const TITLE = 'Which one is it?';

export function VehicleJoinScreen({ route, navigation }: PageProps<'VehicleJoin'>) {
  const { record, error, refresh } = useRecord('vehicles', route.params.id);
  // Joining removes the record a moment before the page closes.
  const imported = useLastKnown(record);
  const fleet = useVehicles();
  const { call } = useOnline();
  const { attempt, confirm } = useDialogs();
  const [search, setSearch] = useState('');
  if (!imported) return <PendingPage title={TITLE} error={error} onRetry={refresh} />;

  const isAlike = (vehicle: Vehicle) => Number(vehicleName(vehicle) === vehicleName(imported));
  const candidates = filterVehicles(fleet.vehicles, 'all', search)
    .filter(({ id }) => id !== imported.id)
    .sort((one, other) => isAlike(other) - isAlike(one));

  const joinTo = async ({ id, plate }: Vehicle) => {
    const isSure = await confirm({
      title: `Is ${imported.plate} your ${plate}?`,
      message: `${plate} takes its bookings and its future rentals, and ${imported.plate} is removed. This cannot be undone.`,
      confirmLabel: 'Join',
    });
    const request = { body: { otherId: id }, kind: 'vehicles', what: 'Joining two vehicles' } as const;
    const join = () => call('POST', `/vehicles/${imported.id}/join`, request);
    if (isSure && (await attempt(join, `Joined to ${plate}`))) navigation.goBack();
  };

  return (
    <Page title={TITLE} caption={`${imported.plate} · ${vehicleName(imported)}`} scroll={false}>
      <List
        header={<SearchField label="Search vehicles" value={search} onChange={setSearch} />}
        items={candidates}
        keyOf={(vehicle) => vehicle.id}
        renderItem={(vehicle) => (
          <Card onPress={() => joinTo(vehicle)} className="flex-row items-center">
            <IconTile icon="car-sport-outline" />
            <View className="flex-1">
              <Text variant="strong">{vehicle.plate}</Text>
              <Text variant="caption">{vehicleName(vehicle)}</Text>
            </View>
            <Icon name="chevron-forward" size={18} />
          </Card>
        )}
        empty={{
          icon: 'car-sport-outline',
          title: 'No other vehicle',
          message: search ? 'Try part of the plate or the model.' : 'Go back and complete this one instead.',
        }}
        loading={fleet.loading}
        error={fleet.error}
        onRefresh={fleet.refresh}
      />
    </Page>
  );
}
