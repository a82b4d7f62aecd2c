import {
  BottomTabBar,
  Tabs,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import History from 'lucide-react-native/icons/history';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { useThemeColors } from '../../theme/colors';
import fontFamilies from '../../theme/fontFamilies.json';
import { useCurrentUser } from '../session/sessionHooks';
import { CurrentRideBar } from './CurrentRideBar';

const TAB_BAR_HEIGHT = 58;

const createTabOptions = (title: string, icon: LucideIcon): BottomTabNavigationOptions => ({
  title,
  tabBarIcon: ({ focused }) => <Icon icon={icon} size={24} color={focused ? 'accent' : 'muted'} />,
});

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <>
    <CurrentRideBar />
    <BottomTabBar {...props} />
  </>
);

export const TabsLayout = (): ReactElement => {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const isDriver = useCurrentUser().role === 'driver';

  return (
    <Tabs
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        // As in the system's tab bars, labels keep their size; iOS enlarges them on a long press.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 15 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          backgroundColor: colors.background,
          borderTopColor: colors.border,
          elevation: 0,
        },
      }}
    >
      <Tabs.Screen
        name="index"
        options={isDriver ? createTabOptions('Drive', CarFront) : createTabOptions('Ride', MapIcon)}
      />
      <Tabs.Screen name="history" options={createTabOptions('History', History)} />
      <Tabs.Protected guard={!isDriver}>
        <Tabs.Screen name="payment" options={createTabOptions('Payment', Wallet)} />
      </Tabs.Protected>
      <Tabs.Protected guard={isDriver}>
        <Tabs.Screen name="earnings" options={createTabOptions('Earnings', ChartColumn)} />
      </Tabs.Protected>
      <Tabs.Screen name="settings" options={createTabOptions('Settings', Settings)} />
    </Tabs>
  );
};
