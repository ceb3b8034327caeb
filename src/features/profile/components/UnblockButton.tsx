import type { User } from '@meguricho/domain/users/user';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { showToast } from '../../../components/ui/Toast';
import { useSetBlock } from '../../../hooks/community/useBlocks';
import { useConfirm } from '../../../hooks/useConfirm';

export function UnblockButton({ user, isCompact = false }: { user: User; isCompact?: boolean }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate, isPending } = useSetBlock(user.id);

  async function confirmUnblock() {
    const isConfirmed = await confirm({
      title: t('profile.blocked.confirmTitle', { name: user.displayName }),
      message: t('profile.blocked.confirmMessage'),
      confirmLabel: t('profile.blocked.unblock'),
    });
    if (isConfirmed) mutate(false, { onError: () => showToast('error', t('common.needsConnection')) });
  }

  return (
    <Button
      variant="outline"
      isCompact={isCompact}
      label={t('profile.blocked.unblock')}
      isLoading={isPending}
      onPress={confirmUnblock}
    />
  );
}
