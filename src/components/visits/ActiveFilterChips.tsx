import { isVisitFilterActive, type VisitFilter } from '@meguricho/domain/visits/visitFilter';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { Chip, ChipScroller } from '../ui/Chip';

interface ActiveFilterChipsProps {
  filter: VisitFilter;
  onChange: (filter: VisitFilter) => void;
}

/** One chip for each part of `filter`, which removes that part. Place it outside the screen's padding. */
export function ActiveFilterChips({ filter, onChange }: ActiveFilterChipsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!isVisitFilterActive(filter)) return null;

  const { category, region, prefectureCode, year } = filter;
  const areaName =
    prefectureCode === null
      ? region && format.getRegionName(region)
      : format.getPrefectureName(prefectureCode);

  function renderChip(label: string, changes: Partial<VisitFilter>) {
    return (
      <Chip
        isSelected
        label={label}
        trailingIcon="close"
        onPress={() => onChange({ ...filter, ...changes })}
      />
    );
  }

  return (
    <ChipScroller>
      {category !== null && renderChip(t(`common.category.${category}`), { category: null })}
      {areaName !== null && renderChip(areaName, { region: null, prefectureCode: null })}
      {year !== null && renderChip(t('community.filter.yearLabel', { year }), { year: null })}
    </ChipScroller>
  );
}
