import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { MapScreen } from '../features/map/screens/MapScreen';
import { usePurchaseRecovery } from '../features/premium/hooks/usePurchaseRecovery';
import { ProfileScreen } from '../features/profile/screens/ProfileScreen';
import { RoutesScreen } from '../features/routes/screens/RoutesScreen';
import { TimelineScreen } from '../features/timeline/screens/TimelineScreen';
import { usePushRegistration } from '../hooks/community/usePushRegistration';
import type { TabParamList } from './routeParams';
import { TabBar } from './TabBar';
import { TabLayout } from './TabLayout';

const Tabs = createBottomTabNavigator<TabParamList>();

/** Stays mounted for as long as an account is signed in, so it also runs the once-per-launch tasks. */
export function TabNavigator() {
  usePushRegistration();
  usePurchaseRecovery();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => <TabLayout routeKey={route.key}>{children}</TabLayout>}
    >
      <Tabs.Screen name="Timeline" component={TimelineScreen} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Routes" component={RoutesScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
