import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { KitProvider } from '@/components/kit/KitProvider';
import { FleetProvider } from '@/components/sync/FleetProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { fakeFleet } from './fake-fleet';

type Options = Parameters<typeof fakeFleet>[0];

async function renderWithProviders(element: ReactElement, options: Options) {
  const fleet = await fakeFleet(options);
  render(
    <FleetProvider fleet={fleet}>
      <KitProvider>{element}</KitProvider>
    </FleetProvider>,
  );
  await act(async () => {});
  return fleet;
}

/** Opens the whole app at a link, such as `vehicles/<id>`. The owner is signed in unless the options say otherwise. */
export function renderApp(link: string, options?: Options) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`fleetmanager://${link}`);
  return renderWithProviders(<RootNavigator />, options);
}

const Stack = createNativeStackNavigator();

/** Draws one component as the only screen. */
export const renderPart = (element: ReactElement, options?: Options) =>
  renderWithProviders(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Part">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
