import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryCard } from '@/components/journal/EntryCard';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { STYLES } from '@/content/styles';
import type { TastingEntry } from '@/data/journal/types';
import {
  findBestRatedEntries,
  findFavoriteFlavors,
  findFavoriteOrigins,
  rankFamilies,
} from '@/data/passport/palate';
import { countTastedStyles, type RatingTotals } from '@/data/passport/ratings';
import { openEntry } from '@/hooks/navigation';
import { t } from '@/i18n';

import { FamilyBar } from './FamilyBar';
import { FlavorCap } from './FlavorCap';
import { OriginPostcard } from './OriginPostcard';
import { StyleShelves } from './StyleShelves';

function ChartCard({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <Text variant="cardTitle" headingLevel={3}>
        {title}
      </Text>
      {children}
    </Card>
  );
}

type PalateSectionProps = { entries: readonly TastingEntry[]; totals: RatingTotals };

export const PalateSection = memo(function PalateSection({ entries, totals }: PalateSectionProps) {
  const tastedCount = countTastedStyles(totals, STYLES);
  const families = rankFamilies(totals);
  const flavors = findFavoriteFlavors(totals);
  const origins = findFavoriteOrigins(totals);
  const bestEntries = findBestRatedEntries(entries);

  return (
    <>
      <Section title={t('passport.palate.title')}>
        <ChartCard
          title={t('passport.palate.stylesTried', { count: tastedCount, total: STYLES.length })}
        >
          <StyleShelves totals={totals} />
        </ChartCard>
        {families.length === 0 ? (
          <Text variant="smallQuote" color="textMuted">
            {t('passport.palate.needsRatings')}
          </Text>
        ) : (
          <ChartCard title={t('passport.palate.familyAverages')}>
            {families.map((group) => (
              <FamilyBar key={group.key} group={group} />
            ))}
          </ChartCard>
        )}
        {flavors.length > 0 && (
          <ChartCard title={t('passport.palate.flavors')}>
            <View style={styles.caps}>
              {flavors.map((group) => (
                <FlavorCap key={group.key} group={group} />
              ))}
            </View>
          </ChartCard>
        )}
        {origins.length > 0 && (
          <ChartCard title={t('passport.palate.origins')}>
            {origins.map((group, index) => (
              <OriginPostcard key={group.key} group={group} index={index} />
            ))}
          </ChartCard>
        )}
      </Section>
      {bestEntries.length > 0 && (
        <Section title={t('passport.palate.bestRated')}>
          {bestEntries.map((entry) => (
            <EntryCard
              key={entry.id}
              entry={entry}
              testID="best-rated-entry"
              onPress={() => openEntry(entry.id)}
            />
          ))}
        </Section>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  caps: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: SPACING.sm },
});
