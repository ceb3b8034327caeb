import type { SpotCategory } from '@meguricho/domain/catalog/spot';
import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryPicture } from '../../../components/art/CategoryPicture';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ErrorState } from '../../../components/ui/ErrorState';
import { NotAvailableState } from '../../../components/ui/NotAvailableState';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useArticleSummary } from '../hooks/useArticleSummary';
import { SpotSkeleton } from './SpotPlaceholder';

const LICENCE_URL = 'https://creativecommons.org/licenses/by-sa/4.0/';

export function NoArticleState() {
  const { t } = useTranslation();
  return (
    <NotAvailableState title={t('spots.history.noArticle')} message={t('spots.history.noArticleMessage')} />
  );
}

export function ArticleView({ wikiTitle, category }: { wikiTitle: string; category: SpotCategory }) {
  const { t } = useTranslation();
  const { article, status, retry } = useArticleSummary(wikiTitle);

  if (status === 'loading') return <SpotSkeleton />;
  if (status === 'error')
    return (
      <ErrorState
        title={t('spots.history.noArticle')}
        message={t('spots.history.failedMessage')}
        onRetry={retry}
      />
    );
  if (!article) return <NoArticleState />;

  return (
    <>
      <Card isFlush>
        <CategoryPicture category={category} style={styles.picture} />
        <View style={styles.body}>
          <Text variant="overline" color="textSecondary">
            {t('spots.history.source')}
          </Text>
          <Text role="heading" variant="heading" accessibilityLanguage="ja">
            {article.title}
          </Text>
          <Text selectable accessibilityLanguage="ja" style={styles.extract}>
            {article.extract}
          </Text>
        </View>
      </Card>
      <Button
        variant="primary"
        icon="open-outline"
        label={t('spots.history.readMore')}
        onPress={() => openBrowserAsync(article.url)}
      />
      <View>
        <Text variant="caption" color="textSecondary" isCentered>
          {t('spots.history.credit', { title: article.title })}
        </Text>
        <Button
          variant="link"
          isCompact
          label={t('spots.history.licence')}
          onPress={() => openBrowserAsync(LICENCE_URL)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { height: 130 },
  body: { gap: SPACING.sm, padding: SPACING.lg },
  extract: { lineHeight: 27 },
});
