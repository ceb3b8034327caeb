import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedRowList } from '../../../components/community/PagedRowList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { SPACING } from '../../../constants/theme';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { FollowButton } from '../components/FollowButton';
import { UserRow } from '../components/UserRow';
import { useFollowList } from '../hooks/useFollowList';
import { useUser } from '../hooks/useUser';

export function FollowListScreen({ route, navigation }: RootScreenProps<'FollowList'>) {
  const { userId, relation } = route.params;
  const { t } = useTranslation();
  const { user } = useUser(userId);
  const list = useFollowList(userId, relation);

  return (
    <Screen header={<Header title={user?.displayName} />}>
      <View style={styles.tabs}>
        <SegmentedControl
          options={[
            { value: 'followers', label: t('profile.relation.followers') },
            { value: 'following', label: t('profile.relation.following') },
          ]}
          value={relation}
          onChange={(nextRelation) => navigation.setParams({ relation: nextRelation })}
        />
      </View>
      <PagedRowList
        list={list}
        renderRow={(listedUser) => (
          <UserRow user={listedUser}>
            <FollowButton isCompact userId={listedUser.id} />
          </UserRow>
        )}
        emptyState={
          <EmptyState
            picture="pilgrims"
            title={t(`profile.followList.empty.${relation}`)}
            message={t('profile.followList.emptyMessage')}
            action={{
              label: t('profile.followList.browse'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Timeline' }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
