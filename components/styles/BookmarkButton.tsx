import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { ColorName } from '@/constants/palette';
import type { Style } from '@/content/types';
import { useBookmarksStore, useStores } from '@/hooks/useStores';
import { t } from '@/i18n';
import { playHaptic } from '@/services/device/haptics';

type BookmarkButtonProps = { beerStyle: Style; color?: ColorName; style?: StyleProp<ViewStyle> };

export function BookmarkButton({ beerStyle, ...buttonProps }: BookmarkButtonProps) {
  const { bookmarks, snackbar } = useStores();
  const isBookmarked = useBookmarksStore((state) =>
    state.bookmarks.some(({ styleId }) => styleId === beerStyle.id),
  );

  function toggleBookmark() {
    playHaptic('lightImpact');
    bookmarks.getState().toggleBookmark(beerStyle.id).catch(snackbar.getState().showStorageError);
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={isBookmarked}
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      size={22}
      label={t('styles.bookmark', { name: beerStyle.name })}
      onPress={toggleBookmark}
      {...buttonProps}
    />
  );
}
