import { KitProvider } from './components/kit/KitProvider';
import { FleetProvider } from './components/sync/FleetProvider';
import { RootNavigator } from './navigation/RootNavigator';

export function App() {
  return (
    <FleetProvider>
      <KitProvider>
        <RootNavigator />
      </KitProvider>
    </FleetProvider>
  );
}
