import { PREFECTURES } from '@meguricho/domain/geography/prefectures';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui/ListRow';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../hooks/useFormat';

interface PrefectureFieldProps {
  /** Null when the pin lies in no prefecture. */
  prefectureCode: number | null;
  onChange: (prefectureCode: number) => void;
}

export function PrefectureField({ prefectureCode, onChange }: PrefectureFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isMissing = prefectureCode === null;

  return (
    <>
      <SectionHeader title={t('spotRequests.prefecture.title')} />
      <RowGroup>
        <ListRow
          icon="flag-outline"
          title={isMissing ? t('spotRequests.prefecture.choose') : format.getPrefectureName(prefectureCode)}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <Text
        role={isMissing ? 'alert' : undefined}
        variant="caption"
        color={isMissing ? 'seal' : 'textSecondary'}
      >
        {t(isMissing ? 'spotRequests.prefecture.notFound' : 'spotRequests.prefecture.hint')}
      </Text>
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('spotRequests.prefecture.title')}
        options={PREFECTURES.map((prefecture) => ({
          value: prefecture.code,
          label: format.getName(prefecture),
        }))}
        value={prefectureCode ?? 0}
        onChange={onChange}
      />
    </>
  );
}
