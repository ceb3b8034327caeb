import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components/ui/Notice';
import { Tag } from '../../../components/ui/Tag';
import { Touchable } from '../../../components/ui/Touchable';
import { PrivacySwitch } from '../../../components/visits/PrivacySwitch';
import { VisibilityNote } from '../../../components/visits/VisibilityNote';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { useSession } from '../../../contexts/SessionContext';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import type { VisitEditor } from '../hooks/useVisitEditor';

export function PrivacyField({ editor }: { editor: VisitEditor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPremium } = useSession();
  const hasLargeText = useHasLargeText();
  const { field, fieldState } = useController({ control: editor.form.control, name: 'isPrivate' });
  const wasPrivate = editor.original?.isPrivate ?? false;
  const openPremium = () => navigation.navigate('Premium');

  return (
    <>
      <View style={hasLargeText ? styles.stack : styles.row}>
        <VisibilityNote isPrivate={field.value} />
        {hasPremium || field.value || wasPrivate ? (
          <PrivacySwitch isPrivate={field.value} onChange={field.onChange} />
        ) : (
          <Touchable onPress={openPremium} style={styles.premiumOffer}>
            <Tag icon="lock-closed" label={t('record.visibility.premium')} />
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
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  stack: { alignItems: 'flex-start', gap: SPACING.xs },
  premiumOffer: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
