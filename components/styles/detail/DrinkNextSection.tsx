import { describeNearbyPick } from '@/components/passport/drinkNextReasons';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Style } from '@/content/types';
import { rankNearbyStyles } from '@/data/drinkNext/rankNearbyStyles';
import { sumRatingsByStyle } from '@/data/passport/ratings';
import { useBookmarksStore, useJournalStore } from '@/hooks/useStores';
import { t } from '@/i18n';

import { StyleCard } from '../StyleCard';

export function DrinkNextSection({ beerStyle }: { beerStyle: Style }) {
  const entries = useJournalStore((state) => state.entries);
  const bookmarks = useBookmarksStore((state) => state.bookmarks);
  const bookmarkedStyleIds = bookmarks.map(({ styleId }) => styleId);
  const picks = rankNearbyStyles(beerStyle, sumRatingsByStyle(entries), bookmarkedStyleIds);

  return (
    <Section title={t('passport.drinkNext.title')}>
      {picks.map((pick) => (
        <StyleCard key={pick.style.id} beerStyle={pick.style} source="drink_next">
          <Text variant="meta" color="textMuted">
            {describeNearbyPick(pick, beerStyle)}
          </Text>
        </StyleCard>
      ))}
    </Section>
  );
}
