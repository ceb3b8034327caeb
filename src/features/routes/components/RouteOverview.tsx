import type { Route } from '@meguricho/domain/catalog/route';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShareCardSheet } from '../../../components/sharing/ShareCardSheet';
import { Header } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { NavySurface } from '../../../components/ui/NavySurface';
import { Screen } from '../../../components/ui/Screen';
import { FIXED_COLORS, SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { getDeepLink } from '../../../navigation/linking';
import { useRouteView } from '../hooks/useRouteView';
import { RouteHero } from './RouteHero';
import { RouteShareCard } from './RouteShareCard';
import { RouteSummarySection } from './RouteSummarySection';
import { SiteList } from './SiteList';

/** Past this scroll offset the large title is out of view, and the bar shows the name instead. */
const TITLE_SCROLL_OFFSET = 40;

export function RouteOverview({ route }: { route: Route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const view = useRouteView(route, 'latest');
  const [isScrolled, setIsScrolled] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  const openSite = useCallback(
    (spotId: string) => navigation.navigate('SpotDetail', { spotId }),
    [navigation],
  );

  const header = (
    <Header title={isScrolled ? format.getName(route) : undefined}>
      <IconButton icon="share-outline" label={t('routes.share')} onPress={() => setIsSharing(true)} />
    </Header>
  );

  return (
    <Screen hasNavyTop header={header}>
      <SiteList
        view={view}
        onPressSite={openSite}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
        ListHeaderComponent={
          <View>
            <View style={styles.overscroll} />
            <NavySurface isVertical style={styles.hero}>
              <RouteHero
                route={route}
                visitedSpotIds={view.visitedSpots}
                nextSpotId={view.nextSite?.spotId}
                circuitName={view.circuitName}
              />
            </NavySurface>
            <RouteSummarySection route={route} view={view} onOpenSite={openSite} />
          </View>
        }
      />
      <ShareCardSheet
        isVisible={isSharing}
        link={getDeepLink('routes', route.id)}
        onClose={() => setIsSharing(false)}
      >
        <RouteShareCard route={route} view={view} />
      </ShareCardSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Fills the gap that opens under the navy bar when the list bounces on iOS.
  overscroll: {
    position: 'absolute',
    top: -600,
    width: '100%',
    height: 600,
    backgroundColor: FIXED_COLORS.navyGradient[0],
  },
  hero: { paddingHorizontal: SPACING.lg, paddingBottom: 20 },
});
