import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Screen } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { useSession } from '../../../contexts/SessionContext';
import { useSyncStatus } from '../../../hooks/journal/useJournal';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { PreferenceList } from '../components/PreferenceList';
import { useSignOut } from '../hooks/useSignOut';

const LEGAL_DOCUMENTS = [
  { document: 'terms', icon: 'document-text-outline' },
  { document: 'guidelines', icon: 'people-outline' },
  { document: 'privacy', icon: 'shield-checkmark-outline' },
  { document: 'credits', icon: 'library-outline' },
] as const;

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { profile, email } = useSession();
  const hasLargeText = useHasLargeText();
  const { pendingCount, refusedCount, attentionCount } = useSyncStatus();
  const unsyncedCount = pendingCount + attentionCount;
  const { confirmSignOut, isSigningOut } = useSignOut(pendingCount + refusedCount);

  return (
    <Screen isScrollable header={<Header title={t('settings.title')} />}>
      <RowGroup>
        <ListRow
          leading={
            !hasLargeText && (
              <Avatar displayName={profile.displayName} avatarUrl={profile.avatarUrl} size={40} />
            )
          }
          title={profile.displayName}
          subtitle={email ?? undefined}
          value={t('common.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </RowGroup>

      <SectionHeader title={t('settings.sections.preferences')} />
      <PreferenceList />

      <SectionHeader title={t('settings.sections.data')} />
      <RowGroup>
        <ListRow
          icon="sync-outline"
          title={t('settings.syncStatus')}
          value={
            unsyncedCount > 0 ? t('settings.unsyncedCount', { count: unsyncedCount }) : t('settings.synced')
          }
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <ListRow
          icon="download-outline"
          title={t('settings.import')}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon="share-outline"
          title={t('settings.export')}
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="ban-outline"
          title={t('settings.blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </RowGroup>

      <SectionHeader title={t('settings.sections.about')} />
      <RowGroup>
        {LEGAL_DOCUMENTS.map(({ document, icon }) => (
          <ListRow
            key={document}
            icon={icon}
            title={t(`legal.${document}.title`)}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
        <ListRow
          icon="information-circle-outline"
          title={t('settings.version')}
          value={Constants.expoConfig?.version}
        />
      </RowGroup>

      <Button
        variant="outline"
        icon="log-out-outline"
        label={t('auth.signOut')}
        isLoading={isSigningOut}
        onPress={confirmSignOut}
      />
      <RowGroup>
        <ListRow
          icon="trash-outline"
          title={t('account.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
