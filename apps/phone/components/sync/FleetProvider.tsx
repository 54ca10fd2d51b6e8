import type { PropsWithChildren } from 'react';
import { useDeviceFleet } from '@/hooks/useDeviceFleet';
import { FleetContext, type Fleet } from '@/hooks/useFleet';

function OnDevice({ children }: PropsWithChildren) {
  return <FleetContext value={useDeviceFleet()}>{children}</FleetContext>;
}

/** Gives the data hooks their stores: the device's own, unless a test brings others. */
export function FleetProvider({ fleet, children }: PropsWithChildren<{ fleet?: Fleet }>) {
  return fleet ? <FleetContext value={fleet}>{children}</FleetContext> : <OnDevice>{children}</OnDevice>;
}
