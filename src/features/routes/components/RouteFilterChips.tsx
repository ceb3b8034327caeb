import { ROUTE_KINDS, ROUTE_REGIONS } from '@meguricho/domain/catalog/route';
import type { RouteFilter } from '@meguricho/domain/routes/routeList';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip, ChipScroller } from '../../../components/ui/Chip';
import { OptionSheet, type Option } from '../../../components/ui/OptionSheet';
import { useFormat } from '../../../hooks/useFormat';

export function RouteFilterChips({
  filter,
  onChange,
}: {
  filter: RouteFilter;
  onChange: (filter: RouteFilter) => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <ChipScroller>
      <FilterChip
        title={t('routes.filter.region')}
        allLabel={t('routes.filter.allRegions')}
        options={ROUTE_REGIONS.map((value) => ({ value, label: format.getRegionName(value) }))}
        value={filter.region}
        onChange={(region) => onChange({ ...filter, region })}
      />
      <FilterChip
        title={t('routes.filter.kind')}
        allLabel={t('routes.filter.allKinds')}
        options={ROUTE_KINDS.map((value) => ({ value, label: t(`routes.kind.${value}`) }))}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
    </ChipScroller>
  );
}

interface FilterChipProps<Value> {
  title: string;
  /** The label of the null value. */
  allLabel: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

function FilterChip<Value extends string>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? allLabel}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={[{ value: null, label: allLabel }, ...options]}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
