import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { HeaderBanner } from '@/components/kit/HeaderFrame';
import { ReminderNotifications } from '@/components/reminders/ReminderNotifications';
import { useSession } from '@/hooks/useSession';
import { navigationTheme } from '@/theme/navigation-theme';
import { linksFor } from './links';
import { Banner } from './pages/sync';
import { isMember, pagesFor, type Access } from './registry';
import { ScreenBoundary } from './ScreenBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();
const banner = Banner && <Banner />;
const documentTitle = { formatter: () => 'Fleet Manager' };

function useAccess(): Access | null {
  const { phase, isOwner } = useSession();
  const role = isOwner ? 'owner' : 'staff';
  return ({ loading: null, signedOut: 'signedOut', needsBusiness: 'noBusiness', ready: role } as const)[
    phase
  ];
}

export function RootNavigator() {
  const access = useAccess();
  const linking = useMemo(() => access && linksFor(access), [access]);
  if (!access || !linking) return null;

  return (
    <HeaderBanner value={isMember(access) ? banner : null}>
      <NavigationContainer theme={navigationTheme} linking={linking} documentTitle={documentTitle}>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
        >
          {isMember(access) && <Stack.Screen name="Tabs" component={TabNavigator} />}
          {pagesFor[access].map(({ name, screen }) => (
            <Stack.Screen key={name} name={name} getComponent={screen} />
          ))}
        </Stack.Navigator>
        <ReminderNotifications />
      </NavigationContainer>
    </HeaderBanner>
  );
}
