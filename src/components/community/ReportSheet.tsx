import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_REASONS,
  reportFormSchema,
  type ReportForm,
} from '@meguricho/domain/community/moderationReport';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSendReport, type ReportTarget } from '../../hooks/community/useSendReport';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface ReportSheetProps {
  target: ReportTarget;
  onCancel: () => void;
  onSent: () => void;
}

/** The report form. It is open for as long as it is mounted. */
export function ReportSheet({ target, onCancel, onSent }: ReportSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const report = useSendReport(target);
  const { control, handleSubmit, formState } = useForm<ReportForm>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { details: '' },
  });
  const details = useWatch({ control, name: 'details' });

  const submitReport = handleSubmit((form) => report.mutate(form, { onSuccess: onSent }));

  async function cancelReport() {
    const canDiscard =
      details.trim() === '' ||
      (await confirm({
        title: t('community.report.discardTitle'),
        confirmLabel: t('community.report.discard'),
        isDestructive: true,
      }));
    if (canDiscard) onCancel();
  }

  return (
    <Sheet
      isVisible
      title={t(target.visitId === null ? 'community.report.user' : 'community.report.visit')}
      onClose={cancelReport}
      footer={
        <>
          {formState.errors.reason && <Notice tone="danger" message={t('community.report.reasonRequired')} />}
          {report.isError && <Notice tone="danger" message={t('community.report.failed')} />}
          <Button label={t('community.report.send')} isLoading={report.isPending} onPress={submitReport} />
        </>
      }
    >
      <Text color="textSecondary">{t('community.report.introduction')}</Text>
      <Controller
        control={control}
        name="reason"
        render={({ field }) => (
          <RowGroup>
            {REPORT_REASONS.map((reason) => (
              <ListRow
                key={reason}
                title={t(`community.report.reason.${reason}`)}
                isSelected={field.value === reason}
                onPress={() => field.onChange(reason)}
              />
            ))}
          </RowGroup>
        )}
      />
      <FormField
        multiline
        control={control}
        name="details"
        label={t('community.report.details')}
        counter={format.formatLengthCounter(details, MAX_REPORT_DETAILS_LENGTH)}
        invalidMessage={t('community.report.detailsTooLong', { limit: MAX_REPORT_DETAILS_LENGTH })}
      />
    </Sheet>
  );
}
