import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { Notice } from '../../../components/ui/Notice';
import { Tag } from '../../../components/ui/Tag';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { VisibilityNote } from '../../../components/VisibilityNote';
import { FIXED_COLORS, MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { useSession } from '../../../contexts/SessionContext';
import { useTheme } from '../../../hooks/useTheme';
import type { VisitEditor } from '../hooks/useVisitEditor';

export function PrivacyField({ editor }: { editor: VisitEditor }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { hasPremium } = useSession();
  const { field, fieldState } = useController({ control: editor.form.control, name: 'isPrivate' });
  const wasPrivate = editor.original?.isPrivate ?? false;
  const openPremium = () => navigation.navigate('Premium');

  return (
    <View>
      <View style={styles.row}>
        <VisibilityNote isPrivate={field.value} />
        {hasPremium || field.value || wasPrivate ? (
          <View style={styles.control}>
            <Text aria-hidden variant="bodyStrong">
              {t('record.visibility.switch')}
            </Text>
            <Switch
              aria-label={t('record.visibility.switch')}
              value={field.value}
              onValueChange={field.onChange}
              trackColor={{ false: colors.borderStrong, true: colors.accent }}
              thumbColor={FIXED_COLORS.onNavy}
            />
          </View>
        ) : (
          <Touchable onPress={openPremium} style={styles.control}>
            <View>
              <Tag icon="lock-closed" label={t('record.visibility.premium')} />
            </View>
          </Touchable>
        )}
      </View>
      {!hasPremium && wasPrivate && !field.value && (
        <Notice message={t('record.visibility.publishWarning')} />
      )}
      {!hasPremium && fieldState.invalid && (
        <Notice
          tone="danger"
          message={t('record.errors.privateNeedsPremium')}
          action={{ label: t('record.photos.seePremium'), onPress: openPremium }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
});
