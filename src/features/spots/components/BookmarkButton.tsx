import type { Spot } from '@meguricho/domain/catalog/spot';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/ui/IconButton';
import { useBookmark } from '../hooks/useBookmarks';

export function BookmarkButton({ spot }: { spot: Spot }) {
  const { t } = useTranslation();
  const { isBookmarked, toggleBookmark } = useBookmark(spot);
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'accentText' : 'text'}
      label={t(isBookmarked ? 'spots.removeBookmark' : 'spots.bookmark')}
      onPress={toggleBookmark}
    />
  );
}
