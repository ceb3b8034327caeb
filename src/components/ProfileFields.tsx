import { MAX_DISPLAY_NAME_LENGTH } from '@meguricho/domain/users/user';
import { Image } from 'expo-image';
import { openSettings } from 'expo-linking';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import type { ProfileForm } from '../hooks/account/useProfileForm';
import { useFormat } from '../hooks/useFormat';
import { Avatar } from './ui/Avatar';
import { Button } from './ui/Button';
import { FormField } from './ui/FormField';
import { Notice } from './ui/Notice';

const AVATAR_SIZE = 112;

export function ProfileFields({
  form,
  savedAvatarUrl,
}: {
  form: ProfileForm;
  savedAvatarUrl: string | null;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const displayName = useWatch({ control: form.control, name: 'displayName' }).trim();
  const avatarUrl = form.avatar === undefined ? savedAvatarUrl : null;
  const hasAvatar = !!form.avatar || avatarUrl !== null;

  return (
    <>
      <View style={styles.avatarSection}>
        {form.avatar ? (
          <Image aria-hidden source={form.avatar.uri} style={styles.avatar} />
        ) : (
          <Avatar displayName={displayName || t('common.appName')} avatarUrl={avatarUrl} size={AVATAR_SIZE} />
        )}
        <View style={styles.avatarActions}>
          <Button
            variant="outline"
            isCompact
            icon="image-outline"
            label={t(hasAvatar ? 'auth.profile.changePhoto' : 'auth.profile.addPhoto')}
            onPress={form.pickAvatar}
          />
          {hasAvatar && (
            <Button variant="outline" isCompact label={t('common.remove')} onPress={form.removeAvatar} />
          )}
        </View>
      </View>
      {form.avatarFailure === 'denied' && (
        <Notice
          message={t('auth.profile.photosDenied')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
      {form.avatarFailure === 'unreadable' && (
        <Notice tone="danger" message={t('auth.profile.photoUnreadable')} />
      )}
      <FormField
        control={form.control}
        name="displayName"
        label={t('auth.profile.name')}
        counter={format.formatLengthCounter(displayName, MAX_DISPLAY_NAME_LENGTH)}
        hint={t('auth.profile.nameHint')}
        invalidMessage={t('auth.profile.nameInvalid', { maxLength: MAX_DISPLAY_NAME_LENGTH })}
        autoComplete="nickname"
        returnKeyType="done"
      />
      {form.saveStatus === 'error' && <Notice tone="danger" message={t('auth.profile.saveFailed')} />}
    </>
  );
}

const styles = StyleSheet.create({
  avatarSection: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.lg },
  avatar: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: AVATAR_SIZE / 2 },
  avatarActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
