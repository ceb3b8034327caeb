import { SPOT_CATEGORIES } from '@meguricho/domain/catalog/spot';
import { getPrefecture, getPrefecturesInRegion, REGIONS } from '@meguricho/domain/geography/prefectures';
import { EMPTY_VISIT_FILTER, type VisitFilter } from '@meguricho/domain/visits/visitFilter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';

interface FilterSectionProps<Value> {
  title: string;
  values: readonly Value[];
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value | null) => void;
}

function FilterSection<Value extends string | number>({
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: FilterSectionProps<Value>) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <ChipGroup>
        <Chip label={t('common.all')} isSelected={selectedValue === null} onPress={() => onSelect(null)} />
        {values.map((value) => (
          <Chip
            key={value}
            label={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

interface VisitFilterSheetProps {
  isVisible: boolean;
  filter: VisitFilter;
  /** Adds a section that filters by these years. */
  years?: readonly number[];
  /** Called once, when the user applies the filter. */
  onChange: (filter: VisitFilter) => void;
  onClose: () => void;
}

export function VisitFilterSheet({ isVisible, ...props }: VisitFilterSheetProps) {
  return isVisible ? <OpenFilterSheet {...props} /> : null;
}

function OpenFilterSheet({
  filter,
  years = [],
  onChange,
  onClose,
}: Omit<VisitFilterSheetProps, 'isVisible'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const [draft, setDraft] = useState(filter);
  const region = draft.prefectureCode === null ? draft.region : getPrefecture(draft.prefectureCode).region;
  const prefectureCodes = region === null ? [] : getPrefecturesInRegion(region).map(({ code }) => code);

  function applyFilter(nextFilter: VisitFilter) {
    onChange(nextFilter);
    onClose();
  }

  return (
    <Sheet
      isVisible
      title={t('community.filter.title')}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="outline"
            label={t('common.clear')}
            onPress={() => applyFilter(EMPTY_VISIT_FILTER)}
            style={styles.clearButton}
          />
          <Button
            label={t('community.filter.apply')}
            onPress={() => applyFilter(draft)}
            style={styles.applyButton}
          />
        </View>
      }
    >
      <FilterSection
        title={t('community.filter.category')}
        values={SPOT_CATEGORIES}
        selectedValue={draft.category}
        getLabel={(category) => t(`common.category.${category}`)}
        onSelect={(category) => setDraft({ ...draft, category })}
      />
      <FilterSection
        title={t('community.filter.region')}
        values={REGIONS}
        selectedValue={region}
        getLabel={format.getRegionName}
        onSelect={(nextRegion) => setDraft({ ...draft, region: nextRegion, prefectureCode: null })}
      />
      {prefectureCodes.length > 1 && (
        <FilterSection
          title={t('community.filter.prefecture')}
          values={prefectureCodes}
          selectedValue={draft.prefectureCode}
          getLabel={format.getPrefectureName}
          onSelect={(prefectureCode) => setDraft({ ...draft, region, prefectureCode })}
        />
      )}
      {years.length > 0 && (
        <FilterSection
          title={t('community.filter.year')}
          values={years}
          selectedValue={draft.year}
          getLabel={(year) => t('community.filter.yearLabel', { year })}
          onSelect={(year) => setDraft({ ...draft, year })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  clearButton: { flexGrow: 1 },
  applyButton: { flexGrow: 3, flexShrink: 1 },
});
