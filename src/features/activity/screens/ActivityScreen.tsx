import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PagedRowList } from '../../../components/community/PagedRowList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { ActivityRow } from '../components/ActivityRow';
import { useActivities } from '../hooks/useActivities';

export function ActivityScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useActivities();

  return (
    <Screen header={<Header title={t('activity.title')} />}>
      <PagedRowList
        list={list}
        renderRow={(activity) => <ActivityRow activity={activity} />}
        emptyState={
          <EmptyState
            picture="bell"
            title={t('activity.empty.title')}
            message={t('activity.empty.message')}
            action={{ label: t('activity.empty.action'), onPress: () => navigation.navigate('Record') }}
          />
        }
      />
    </Screen>
  );
}
