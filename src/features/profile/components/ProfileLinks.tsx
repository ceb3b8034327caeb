import { countImages } from '@meguricho/domain/visits/visitImages';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { useSession } from '../../../contexts/SessionContext';
import { useOwnedDocuments, useVisits } from '../../../hooks/journal/useJournal';
import { useFormat } from '../../../hooks/useFormat';

export function ProfileLinks() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const { hasPremium } = useSession();
  const goshuinCount = countImages(useVisits(), 'goshuin');
  const bookmarkCount = useOwnedDocuments('bookmarks').length;
  const formatCount = (count: number) => (count > 0 ? formatNumber(count) : undefined);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="book-outline"
          title={t('profile.link.album')}
          value={formatCount(goshuinCount)}
          onPress={() => navigation.navigate('GoshuinAlbum')}
        />
        <ListRow
          icon="stats-chart-outline"
          title={t('profile.link.statistics')}
          onPress={() => navigation.navigate('Statistics')}
        />
        <ListRow
          icon="bookmark-outline"
          title={t('profile.link.bookmarks')}
          value={formatCount(bookmarkCount)}
          onPress={() => navigation.navigate('Bookmarks')}
        />
        <ListRow
          icon="sparkles-outline"
          title={t('profile.link.premium')}
          value={hasPremium ? t('profile.link.premiumActive') : undefined}
          onPress={() => navigation.navigate('Premium')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="download-outline"
          title={t('profile.link.import')}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon="location-outline"
          title={t('profile.link.spotRequests')}
          onPress={() => navigation.navigate('SpotRequests')}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('profile.link.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}
