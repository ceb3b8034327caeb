import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useBlocks, useSetBlock } from '../../hooks/community/useBlocks';
import type { ReportTarget } from '../../hooks/community/useSendReport';
import { useConfirm } from '../../hooks/useConfirm';
import { useTheme } from '../../hooks/useTheme';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { ReportSheet } from './ReportSheet';

interface SafetyMenuProps {
  userId: string;
  /** Adds the option to report this visit. */
  visitId?: string;
  isVisible: boolean;
  onClose: () => void;
}

/** The sheet that reports or blocks another user. */
export function SafetyMenu({ isVisible, ...props }: SafetyMenuProps) {
  return isVisible ? <OpenSafetyMenu {...props} /> : null;
}

function OpenSafetyMenu({ userId, visitId, onClose }: Omit<SafetyMenuProps, 'isVisible'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const confirm = useConfirm();
  const isBlocked = useBlocks().blockedUserIds.has(userId);
  const block = useSetBlock(userId);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const [isReportSent, setIsReportSent] = useState(false);

  async function confirmBlock() {
    const isConfirmed = await confirm({
      title: t('community.block.confirmTitle'),
      message: t('community.block.effect'),
      confirmLabel: t('community.block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) block.mutate(true, { onSuccess: onClose });
  }

  return (
    <Sheet isVisible title={t('community.safetyMenu')} onClose={onClose}>
      {isReportSent && (
        <Notice
          icon="checkmark-circle-outline"
          title={t('community.report.sentTitle')}
          message={t('community.report.sentMessage')}
        />
      )}
      {block.isError && <Notice tone="danger" message={t('community.block.failed')} />}
      <RowGroup>
        {!isReportSent && visitId !== undefined && (
          <ListRow
            icon="flag-outline"
            title={t('community.report.visit')}
            onPress={() => setReportTarget({ targetUserId: userId, visitId })}
          />
        )}
        {!isReportSent && (
          <ListRow
            icon="person-outline"
            title={t('community.report.user')}
            onPress={() => setReportTarget({ targetUserId: userId, visitId: null })}
          />
        )}
        {!isBlocked && (
          <ListRow
            isDestructive
            icon="ban-outline"
            title={t('community.block.action')}
            trailing={block.isPending && <ActivityIndicator color={colors.textSecondary} />}
            onPress={block.isPending ? undefined : confirmBlock}
          />
        )}
      </RowGroup>
      {reportTarget && (
        <ReportSheet
          target={reportTarget}
          onCancel={() => setReportTarget(null)}
          onSent={() => {
            setReportTarget(null);
            setIsReportSent(true);
          }}
        />
      )}
    </Sheet>
  );
}
