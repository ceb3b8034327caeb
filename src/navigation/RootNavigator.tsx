import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { clearInitialURL } from 'expo-linking';
import { useEffect } from 'react';

import { DeleteAccountScreen } from '../features/account/screens/DeleteAccountScreen';
import { ActivityScreen } from '../features/activity/screens/ActivityScreen';
import { BadgesScreen } from '../features/badges/screens/BadgesScreen';
import { ExportScreen } from '../features/exporting/screens/ExportScreen';
import { GoshuinAlbumScreen } from '../features/goshuin/screens/GoshuinAlbumScreen';
import { StampBookReaderScreen } from '../features/goshuin/screens/StampBookReaderScreen';
import { StampBooksScreen } from '../features/goshuin/screens/StampBooksScreen';
import { ImportScreen } from '../features/importing/screens/ImportScreen';
import { LegalScreen } from '../features/legal/screens/LegalScreen';
import { PremiumScreen } from '../features/premium/screens/PremiumScreen';
import { BlockedUsersScreen } from '../features/profile/screens/BlockedUsersScreen';
import { FollowListScreen } from '../features/profile/screens/FollowListScreen';
import { UserProfileScreen } from '../features/profile/screens/UserProfileScreen';
import { EditVisitScreen } from '../features/record/screens/EditVisitScreen';
import { RecordScreen } from '../features/record/screens/RecordScreen';
import { RouteDetailScreen } from '../features/routes/screens/RouteDetailScreen';
import { TickRouteScreen } from '../features/routes/screens/TickRouteScreen';
import { EditProfileScreen } from '../features/settings/screens/EditProfileScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { RequestSpotScreen } from '../features/spotRequests/screens/RequestSpotScreen';
import { SpotRequestsScreen } from '../features/spotRequests/screens/SpotRequestsScreen';
import { BookmarksScreen } from '../features/spots/screens/BookmarksScreen';
import { NearbyScreen } from '../features/spots/screens/NearbyScreen';
import { SpotDetailScreen } from '../features/spots/screens/SpotDetailScreen';
import { SpotHistoryScreen } from '../features/spots/screens/SpotHistoryScreen';
import { StatisticsScreen } from '../features/statistics/screens/StatisticsScreen';
import { SyncStatusScreen } from '../features/sync/screens/SyncStatusScreen';
import { TimelineSearchScreen } from '../features/timeline/screens/TimelineSearchScreen';
import { JournalSearchScreen } from '../features/visits/screens/JournalSearchScreen';
import { VisitDetailScreen } from '../features/visits/screens/VisitDetailScreen';
import { LINKING } from './linking';
import type { RootStackParamList } from './routeParams';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

// A native modal presentation would cover toasts and dialogs, so these screens only borrow its animation.
const SLIDE_UP = { animation: 'slide_from_bottom' } as const;
// Since iOS 26 a swipe anywhere goes back, which would compete with turning a page or dragging a map.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

/** No screen has `getId`: it reorders the stack, after which react-native-screens stops passing touches on. */
export function RootNavigator() {
  // The latest link would otherwise open again for the next account, or after a crash that it caused.
  useEffect(() => clearInitialURL, []);

  return (
    <NavigationContainer theme={useNavigationTheme()} linking={LINKING}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Record" component={RecordScreen} options={SLIDE_UP} />
        <Stack.Screen name="EditVisit" component={EditVisitScreen} options={SLIDE_UP} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="VisitDetail" component={VisitDetailScreen} options={EDGE_SWIPE_ONLY} />
        <Stack.Screen name="JournalSearch" component={JournalSearchScreen} />
        <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
        <Stack.Screen name="SpotDetail" component={SpotDetailScreen} />
        <Stack.Screen name="SpotHistory" component={SpotHistoryScreen} />
        <Stack.Screen name="Nearby" component={NearbyScreen} options={EDGE_SWIPE_ONLY} />
        <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
        <Stack.Screen name="RequestSpot" component={RequestSpotScreen} options={EDGE_SWIPE_ONLY} />
        <Stack.Screen name="SpotRequests" component={SpotRequestsScreen} />
        <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
        <Stack.Screen name="TickRoute" component={TickRouteScreen} />
        <Stack.Screen name="GoshuinAlbum" component={GoshuinAlbumScreen} />
        <Stack.Screen name="StampBooks" component={StampBooksScreen} />
        <Stack.Screen name="StampBookReader" component={StampBookReaderScreen} options={EDGE_SWIPE_ONLY} />
        <Stack.Screen name="Statistics" component={StatisticsScreen} />
        <Stack.Screen name="Badges" component={BadgesScreen} />
        <Stack.Screen name="TimelineSearch" component={TimelineSearchScreen} />
        <Stack.Screen name="UserProfile" component={UserProfileScreen} />
        <Stack.Screen name="FollowList" component={FollowListScreen} />
        <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="Premium" component={PremiumScreen} options={SLIDE_UP} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
