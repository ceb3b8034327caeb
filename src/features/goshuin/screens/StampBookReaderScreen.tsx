import { NO_STAMP_BOOK } from '@meguricho/domain/goshuin/album';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { JournalGate } from '../../../components/JournalGate';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { NotAvailableState } from '../../../components/ui/NotAvailableState';
import { Screen } from '../../../components/ui/Screen';
import { ScrollableBody } from '../../../components/ui/ScrollableBody';
import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { useStampBooks } from '../../../hooks/journal/useStampBooks';
import { DARK_THEME, ThemeContext } from '../../../hooks/useTheme';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { PAGE_ASPECT_RATIO, PAGE_RADIUS } from '../components/pageDimensions';
import { StampBookPager } from '../components/StampBookPager';
import { usePagesByStampBook } from '../hooks/usePagesByStampBook';
import { useStampBooksStatus } from '../hooks/useStampBooksStatus';

export function StampBookReaderScreen({ navigation, route }: RootScreenProps<'StampBookReader'>) {
  const { t } = useTranslation();
  const { stampBookId } = route.params;
  const status = useStampBooksStatus();
  const stampBook = useStampBooks().find(({ id }) => id === stampBookId);
  const pages = usePagesByStampBook()[stampBookId ?? NO_STAMP_BOOK];

  function renderContent() {
    if (pages) return <StampBookPager pages={pages} />;
    if (stampBookId !== null && !stampBook)
      return <NotAvailableState message={t('goshuin.reader.missingMessage')} />;
    return (
      <ScrollableBody>
        <EmptyState
          picture="book"
          title={t('goshuin.reader.emptyTitle')}
          message={t('goshuin.reader.emptyMessage')}
          action={{ label: t('goshuin.reader.openAlbum'), onPress: () => navigation.popTo('GoshuinAlbum') }}
        />
      </ScrollableBody>
    );
  }

  const skeleton = (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock radius={PAGE_RADIUS} style={styles.skeletonPage} />
      <SkeletonBlock width="40%" height={20} />
      <SkeletonBlock width="60%" height={10} />
    </Skeleton>
  );

  return (
    <ThemeContext value={DARK_THEME}>
      <Screen hasNavyTop header={<Header title={stampBookId ? stampBook?.name : t('goshuin.books.none')} />}>
        <JournalGate status={status} skeleton={skeleton}>
          {renderContent()}
        </JournalGate>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center' },
  skeletonPage: { height: 'auto', aspectRatio: PAGE_ASPECT_RATIO },
});
