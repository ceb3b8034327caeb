import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';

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
    <Button
      variant="outline"
      isCompact
      icon={`${otherView}-outline`}
      label={t(`spots.view.${otherView}`)}
      onPress={() => onChange(otherView)}
    />
  );
}
