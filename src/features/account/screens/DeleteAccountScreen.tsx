import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Paragraph } from '../../../components/ui/Paragraph';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Screen } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useVisitTotals } from '../../../hooks/progress/useVisitTotals';
import { useConfirm } from '../../../hooks/useConfirm';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { deleteAccount } from '../../../services/auth/accountDeletion';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const services = useServices();
  const { uid } = useSession();
  const { visitCount } = useVisitTotals();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const deletion = useMutation({ mutationFn: () => deleteAccount(services, uid) });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('account.confirmTitle'),
      message: t('account.confirmMessage'),
      confirmLabel: t('account.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      isScrollable
      header={<Header title={t('account.title')} />}
      footer={
        <>
          {(deletion.isError || !isOnline) && (
            <Paragraph role="alert" variant="caption" color="seal" maxFontSizeMultiplier={1.4}>
              {t(isOnline ? 'account.failed' : 'account.needsConnection')}
            </Paragraph>
          )}
          <Button
            variant="danger"
            label={t('account.title')}
            isLoading={deletion.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <Notice tone="danger" title={t('account.heading')} message={t('account.intro')} />
      <SectionHeader title={t('account.whatIsDeleted')} />
      <RowGroup>
        <ListRow
          icon="book-outline"
          title={t('account.visits')}
          subtitle={t('common.visitCount', { count: visitCount })}
        />
        <ListRow icon="map-outline" title={t('account.progress')} />
        <ListRow icon="people-outline" title={t('account.community')} />
      </RowGroup>
      <SectionHeader title={t('account.beforeYouGo')} />
      <RowGroup>
        <ListRow
          icon="share-outline"
          title={t('account.exportTitle')}
          subtitle={t('account.exportDetail')}
          onPress={() => navigation.navigate('Export')}
        />
      </RowGroup>
      <Notice icon="card-outline" message={t('account.subscription')} />
    </Screen>
  );
}
