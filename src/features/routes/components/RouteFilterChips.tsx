import { ROUTE_KINDS, ROUTE_REGIONS } from '@meguricho/domain/catalog/route';
import type { RouteFilter } from '@meguricho/domain/routes/routeList';
import { useTranslation } from 'react-i18next';

import { ChipScroller } from '../../../components/ui/Chip';
import { OptionChip } from '../../../components/ui/OptionChip';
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
      <OptionChip
        title={t('routes.filter.region')}
        options={[
          { value: null, label: t('routes.filter.allRegions') },
          ...ROUTE_REGIONS.map((value) => ({ value, label: format.getRegionName(value) })),
        ]}
        value={filter.region}
        onChange={(region) => onChange({ ...filter, region })}
      />
      <OptionChip
        title={t('routes.filter.kind')}
        options={[
          { value: null, label: t('routes.filter.allKinds') },
          ...ROUTE_KINDS.map((value) => ({ value, label: t(`routes.kind.${value}`) })),
        ]}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
    </ChipScroller>
  );
}
