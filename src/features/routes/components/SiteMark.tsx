import type { RouteSite } from '@meguricho/domain/catalog/route';
import type { SpotCategory } from '@meguricho/domain/catalog/spot';
import { StyleSheet, View } from 'react-native';

import { CategoryIcon } from '../../../components/art/CategoryIcon';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { RADIUS } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';

interface SiteMarkProps {
  site: RouteSite;
  category?: SpotCategory;
  isVisited: boolean;
}

/** A vermilion tick once visited. Before that, the site's official number, or its category if it has none. */
export function SiteMark({ site, category, isVisited }: SiteMarkProps) {
  const { colors } = useTheme();

  if (isVisited) {
    return (
      <View style={[styles.circle, { backgroundColor: colors.seal, borderColor: colors.seal }]}>
        <Icon name="checkmark" size={20} color="onSeal" />
      </View>
    );
  }
  return (
    <View style={[styles.circle, { borderColor: colors.border }]}>
      {/^\d+$/.test(site.label) ? (
        <Text variant="captionStrong" color="textSecondary" allowFontScaling={false}>
          {site.label}
        </Text>
      ) : (
        category && <CategoryIcon category={category} size={17} fill={colors.borderStrong} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1.5,
  },
});
