import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import type { LegalDocumentName } from '../navigation/routeParams';
import { Button } from './ui/Button';
import { Text } from './ui/Text';

/** A sentence of small print with links to the documents that it mentions. */
export function LegalLinks({
  message,
  documents,
}: {
  message: string;
  documents: readonly LegalDocumentName[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View>
      <Text variant="caption" color="textSecondary" isCentered>
        {message}
      </Text>
      <View style={styles.links}>
        {documents.map((document) => (
          <Button
            key={document}
            variant="link"
            isCompact
            label={t(`legal.${document}.title`)}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.xs },
});
