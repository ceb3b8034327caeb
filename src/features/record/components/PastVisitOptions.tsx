import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionHeader } from '../../../components/ui/SectionHeader';

export function PastVisitOptions({ onStartFromPhoto }: { onStartFromPhoto: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('record.chooser.pastVisits')} />
      <RowGroup>
        <ListRow
          icon="image-outline"
          title={t('record.chooser.fromPhoto')}
          subtitle={t('record.chooser.fromPhotoHint')}
          onPress={onStartFromPhoto}
        />
        <ListRow
          icon="grid-outline"
          title={t('record.chooser.fromSpreadsheet')}
          subtitle={t('record.chooser.fromSpreadsheetHint')}
          onPress={() => navigation.navigate('Import')}
        />
      </RowGroup>
    </>
  );
}
