import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { devicePorts } from '@/services/device';
import { watchForeground, watchNetwork } from '@/services/presence';
import { createFleet, type Fleet } from '@/stores/fleet';

/** The data path on this device's storage and network, polling while the app is on show. */
export function useDeviceFleet(): Fleet {
  const [fleet] = useState(() => createFleet(devicePorts()));
  const workspace = useStore(fleet.store, (session) =>
    session.phase === 'ready' ? session.workspace : null,
  );

  useEffect(() => void fleet.restore(), [fleet]);

  useEffect(() => {
    if (!workspace) return;
    const stopNetwork = watchNetwork(workspace.server, workspace.networkChanged);
    const stopForeground = watchForeground(workspace.setForeground);
    return () => {
      stopNetwork();
      stopForeground();
      workspace.setForeground(false);
    };
  }, [workspace]);

  return fleet;
}
