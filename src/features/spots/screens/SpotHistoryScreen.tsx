import { useTranslation } from 'react-i18next';

import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { useSpot } from '../../../hooks/catalog/useSpot';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { ArticleView, NoArticleState } from '../components/ArticleView';
import { SpotPlaceholder } from '../components/SpotPlaceholder';

export function SpotHistoryScreen({ route }: RootScreenProps<'SpotHistory'>) {
  const { t } = useTranslation();
  const { spot, ...spotState } = useSpot(route.params.spotId);

  // A title is never guessed from the name: hundreds of spots share a name with a famous one.
  return (
    <Screen isScrollable header={<Header title={t('spots.history.title')} />}>
      {!spot && <SpotPlaceholder {...spotState} />}
      {spot &&
        (spot.wikiTitle ? (
          <ArticleView wikiTitle={spot.wikiTitle} category={spot.category} />
        ) : (
          <NoArticleState />
        ))}
    </Screen>
  );
}
