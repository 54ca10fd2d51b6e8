import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountMenu } from '@/components/account/AccountMenu';
import { Deferred } from '@/components/kit/Deferred';
import { Icon } from '@/components/kit/Icon';
import { TabHeader } from '@/components/kit/TabHeader';
import { Bell } from '@/components/platform/inbox/Bell';
import { useAutoSync } from '@/hooks/useAutoSync';
import { useBusiness } from '@/hooks/useBusiness';
import { useClientsAtHand } from '@/hooks/useClientsAtHand';
import { palette } from '@/theme/palette';
import { tabs } from './registry';
import { ScreenBoundary } from './ScreenBoundary';

const Tabs = createBottomTabNavigator();
const BAR_HEIGHT = 62;

export function TabNavigator() {
  const business = useBusiness();
  useClientsAtHand();
  const { bottom } = useSafeAreaInsets();
  useAutoSync();
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => (
        <ScreenBoundary inTab>
          <Deferred>{children}</Deferred>
        </ScreenBoundary>
      )}
      screenOptions={{
        tabBarActiveTintColor: palette.primary,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: 'System',
          fontSize: 11,
          lineHeight: 15,
          fontWeight: '700',
          marginHorizontal: -4,
        },
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 4 },
      }}
    >
      {tabs.map(({ name, screen, icon, activeIcon, wide }) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={screen}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? activeIcon : icon} size={23} color={color} />
            ),
            header: () => (
              <TabHeader title={name} caption={business.name} wide={wide}>
                <Bell />
                <AccountMenu />
              </TabHeader>
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
