import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/ui/IconButton';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SPACING } from '../../../constants/theme';
import { useSession } from '../../../contexts/SessionContext';
import { useVisitTotals } from '../../../hooks/progress/useVisitTotals';
import { OwnBadgeStrip } from './OwnBadgeStrip';
import { ProfileLinks } from './ProfileLinks';
import { ProfileSummary } from './ProfileSummary';

export function OwnProfileHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useSession();
  const user = { ...profile, ...useVisitTotals() };
  const openSearch = () => navigation.navigate('JournalSearch');

  return (
    <View style={styles.header}>
      <ProfileSummary
        user={user}
        hasRankProgress
        actions={
          <>
            <IconButton isPlain icon="search" label={t('profile.searchVisits')} onPress={openSearch} />
            <IconButton
              isPlain
              icon="settings-outline"
              label={t('profile.link.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
      <OwnBadgeStrip />
      <ProfileLinks />
      <SectionHeader
        title={t('profile.visits')}
        action={
          user.visitCount > 0 ? { label: t('profile.searchAndFilter'), onPress: openSearch } : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.md } });
