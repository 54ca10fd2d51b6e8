import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { palette } from '@/theme/palette';

/** A `refreshControl` that spins for a pull only, never for a refresh in the background. */
export function usePullToRefresh(onRefresh?: () => unknown) {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = async () => {
    setRefreshing(true);
    // A failure reaches the screen through the state of whatever was refreshed.
    await Promise.allSettled([onRefresh()]);
    setRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={palette.primary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.raised}
    />
  );
}
