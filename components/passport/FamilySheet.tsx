import { StyleSheet } from 'react-native';

import { StyleCard } from '@/components/styles/StyleCard';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { FAMILIES_BY_ID } from '@/content/families';
import { getFamilyStyles } from '@/data/catalog';
import { countTastedStyles, type RatingTotals } from '@/data/passport/ratings';
import type { Stamp } from '@/data/passport/stamps';
import { t } from '@/i18n';

import { DatedStamp } from './DatedStamp';
import { formatStampDate } from './formatStampDate';
import { PassportPaper } from './PassportPaper';

const STAMP_SIZE = 208;

type FamilySheetProps = { stamp: Stamp; totals: RatingTotals; onClose(): void };

export function FamilySheet({ stamp, totals, onClose }: FamilySheetProps) {
  const familyStyles = getFamilyStyles(stamp.familyId);
  return (
    <Sheet title={FAMILIES_BY_ID[stamp.familyId].name} onClose={onClose}>
      <PassportPaper style={styles.paper}>
        <DatedStamp stamp={stamp} size={STAMP_SIZE} />
        <Text variant="quote" color="textMuted" centered>
          {stamp.earnedAt === null
            ? t('passport.family.locked')
            : t('passport.family.earned', { date: formatStampDate(stamp.earnedAt) })}
        </Text>
      </PassportPaper>
      <Section
        title={t('passport.family.styles')}
        hint={t('passport.family.tastedCount', {
          count: countTastedStyles(totals, familyStyles),
          total: familyStyles.length,
        })}
      >
        {familyStyles.map((beerStyle) => (
          <StyleCard key={beerStyle.id} beerStyle={beerStyle} source="passport">
            <Text variant="meta" color="textMuted">
              {beerStyle.summary}
            </Text>
          </StyleCard>
        ))}
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paper: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.xs, padding: SPACING.lg },
});
