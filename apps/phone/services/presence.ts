import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Reports the device's network going and coming back. Returns the way to stop. */
export function watchNetwork(server: string, onChange: (connected: boolean) => void): () => void {
  // Left to itself, NetInfo pings a Google address on iOS.
  NetInfo.configure({
    reachabilityUrl: `${server}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null) onChange(isConnected);
  });
}

/** Reports at once, then on each change, whether the app is on show. Returns the way to stop. */
export function watchForeground(onChange: (inForeground: boolean) => void): () => void {
  onChange(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', (state) => onChange(state !== 'background'));
  return () => subscription.remove();
}
