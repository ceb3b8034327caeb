import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import type { RootScreenProps } from '../../../navigation/routeParams';

export function LegalScreen({ route }: RootScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { supportEmail } = useServices();
  const { document } = route.params;
  const sections: Record<string, { heading: string; body: string }> = t(`legal.${document}.sections`, {
    returnObjects: true,
    supportEmail,
  });

  return (
    <Screen isScrollable header={<Header title={t(`legal.${document}.title`)} />}>
      {Object.entries(sections).map(([key, { heading, body }]) => (
        <Card key={key} style={styles.section}>
          <Text role="heading" variant="name">
            {heading}
          </Text>
          <Text selectable color="textSecondary">
            {body}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.xs } });
