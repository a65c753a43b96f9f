import { StyleCard } from '@/components/styles/StyleCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { STYLE_IDS } from '@/content/styleIds';
import { suggestStyles } from '@/data/drinkNext/suggestStyles';
import type { RatingTotals } from '@/data/passport/ratings';
import { t } from '@/i18n';

import { describeSuggestion } from './drinkNextReasons';

export function Suggestions({ totals }: { totals: RatingTotals }) {
  const hasTastedStyle = totals.size > 0;
  return (
    <Section
      title={t('passport.drinkNext.title')}
      hint={hasTastedStyle ? undefined : t('passport.drinkNext.firstStyles')}
    >
      {STYLE_IDS.every((styleId) => totals.has(styleId)) && (
        <Text variant="quote" color="textMuted">
          {t('passport.drinkNext.allTasted', { total: STYLE_IDS.length })}
        </Text>
      )}
      {suggestStyles(totals).map((suggestion) => (
        <StyleCard
          key={suggestion.style.id}
          beerStyle={suggestion.style}
          source="drink_next"
          caption={suggestion.earnsStamp ? t('passport.drinkNext.newStamp') : undefined}
        >
          <Text variant="meta" color="textMuted">
            {hasTastedStyle ? describeSuggestion(suggestion) : suggestion.style.summary}
          </Text>
        </StyleCard>
      ))}
    </Section>
  );
}
