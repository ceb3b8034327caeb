import type { ReviewItem } from '@meguricho/domain/importing/importReview';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { VisibilityNote } from '../../../components/visits/VisibilityNote';

interface ImportFooterProps {
  readyItems: readonly ReviewItem[];
  isSaving: boolean;
  onSave: () => void;
}

/** Says who will see the visits, above the button that saves them. */
export function ImportFooter({ readyItems, isSaving, onSave }: ImportFooterProps) {
  const { t } = useTranslation();
  const count = readyItems.length;
  const privateCount = readyItems.filter(({ row }) => row.isPrivate).length;

  if (count === 0) return <Button isDisabled label={t('importing.nothingToSave')} onPress={onSave} />;

  return (
    <>
      {privateCount === count ? (
        <VisibilityNote isPrivate visitCount={count} />
      ) : (
        // "These visits" would seem to mean the rows above, which can be the private ones that are held back.
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {privateCount > 0
            ? t('importing.mixedVisibility', { count: privateCount })
            : t('importing.publicVisibility')}
        </Text>
      )}
      <Button label={t('importing.save', { count })} isLoading={isSaving} onPress={onSave} />
    </>
  );
}
