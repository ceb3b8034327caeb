import { countImages } from '@meguricho/domain/visits/visitImages';
import { useTranslation } from 'react-i18next';

import { JournalGate } from '../../../components/JournalGate';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { StatCard } from '../../../components/ui/StatCard';
import { RADIUS } from '../../../constants/theme';
import { useSession } from '../../../contexts/SessionContext';
import { useJournalStatus, useVisits } from '../../../hooks/journal/useJournal';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useFormat } from '../../../hooks/useFormat';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { PremiumPreview } from '../components/PremiumPreview';
import { RouteProgressSection } from '../components/RouteProgressSection';
import { VisitCharts } from '../components/VisitCharts';

export function StatisticsScreen({ navigation }: RootScreenProps<'Statistics'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { hasPremium } = useSession();
  const isJournalReady = useJournalStatus() === 'ready';
  const { visitCount, spotCount, prefectureCount } = useProgress();
  const goshuinCount = countImages(useVisits(), 'goshuin');

  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={68} radius={RADIUS.card} />
      <SkeletonBlock height={264} radius={RADIUS.card} />
      <SkeletonBlock height={264} radius={RADIUS.card} />
    </Skeleton>
  );

  return (
    <Screen isScrollable={isJournalReady} header={<Header title={t('statistics.title')} />}>
      <JournalGate skeleton={skeleton}>
        {hasPremium && visitCount === 0 ? (
          <EmptyState
            picture="pagoda"
            title={t('statistics.emptyTitle')}
            message={t('statistics.emptyMessage')}
            action={{ label: t('common.tabs.record'), onPress: () => navigation.navigate('Record') }}
          />
        ) : (
          <>
            <StatCard
              stats={[
                { label: t('statistics.total.visits'), value: formatNumber(visitCount) },
                { label: t('statistics.total.places'), value: formatNumber(spotCount) },
                { label: t('statistics.total.prefectures'), value: formatNumber(prefectureCount) },
                { label: t('statistics.total.goshuin'), value: formatNumber(goshuinCount) },
              ]}
            />
            {hasPremium ? <VisitCharts /> : <PremiumPreview />}
            <RouteProgressSection />
          </>
        )}
      </JournalGate>
    </Screen>
  );
}
