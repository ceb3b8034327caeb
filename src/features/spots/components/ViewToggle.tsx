import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../../components/ui/HeaderButton';

export type CollectionView = 'list' | 'map';

export function ViewToggle({
  view,
  onChange,
}: {
  view: CollectionView;
  onChange: (view: CollectionView) => void;
}) {
  const { t } = useTranslation();
  const otherView = view === 'list' ? 'map' : 'list';
  return (
    <HeaderButton
      icon={`${otherView}-outline`}
      label={t(`spots.view.${otherView}`)}
      onPress={() => onChange(otherView)}
    />
  );
}
