import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/ui/Notice';
import { showToast } from '../../components/ui/Toast';
import { getEntryKey, type OutboxEntry, type Refusal } from '../../services/journal/outboxEntries';
import { useConfirm } from '../useConfirm';
import { useJournal } from './useJournal';

type ConfirmedFix = 'makePublic' | 'removeImage' | 'discardVisit' | 'discardChange';

/** Returns the ways to resolve a refusal, the recommended one first and Discard last. */
export function useRefusalFixes(entry: OutboxEntry, refusal: Refusal): Action[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const journal = useJournal();
  const key = getEntryKey(entry);

  function runCommand(command: () => Promise<void>) {
    command().catch(() => showToast('error', t('common.saveFailed')));
  }

  function createConfirmedAction(fix: ConfirmedFix, label: string, command: () => Promise<void>): Action {
    const options = { title: t(`sync.confirm.${fix}Title`), message: t(`sync.confirm.${fix}Message`) };
    async function onPress() {
      if (await confirm({ ...options, confirmLabel: label, isDestructive: fix !== 'makePublic' }))
        runCommand(command);
    }
    return { label, onPress };
  }

  async function removeImage(imageId: string) {
    const visit = journal.getVisits().find(({ id }) => id === key);
    if (!visit) return;
    await journal.editVisit(key, {
      photos: visit.photos.filter(({ id }) => id !== imageId),
      goshuin: visit.goshuin.filter(({ id }) => id !== imageId),
    });
  }

  function listSpecificFixes(): Action[] {
    const renew = { label: t('sync.fixes.renew'), onPress: () => navigation.navigate('Premium') };
    const edit = {
      label: t('sync.fixes.edit'),
      onPress: () => navigation.navigate('EditVisit', { visitId: key }),
    };
    switch (refusal.reason) {
      case 'privateNeedsPremium':
        return [
          renew,
          createConfirmedAction('makePublic', t('sync.fixes.makePublic'), () =>
            journal.editVisit(key, { isPrivate: false }),
          ),
        ];
      case 'photosNeedPremium':
        return [renew, edit];
      case 'tooManyImages':
      case 'spotMissing':
        return [edit];
      case 'imageRefused':
        return [
          createConfirmedAction('removeImage', t('sync.fixes.removeImage'), () =>
            removeImage(refusal.imageId),
          ),
          { label: t('common.retry'), onPress: () => runCommand(() => journal.retryEntry(key)) },
        ];
      case 'deletedElsewhere':
        return [
          { label: t('sync.fixes.restore'), onPress: () => runCommand(() => journal.restoreVisit(key)) },
        ];
      case 'denied': {
        const retry = { label: t('common.retry'), onPress: journal.syncNow };
        return entry.kind === 'document' || entry.kind === 'delete' ? [retry] : [retry, edit];
      }
    }
  }

  const isOnlyCopy = entry.kind === 'create' || refusal.reason === 'deletedElsewhere';
  const discard = createConfirmedAction(
    isOnlyCopy ? 'discardVisit' : 'discardChange',
    t('sync.fixes.discard'),
    () => journal.discardEntry(key),
  );
  return [...listSpecificFixes(), discard];
}
