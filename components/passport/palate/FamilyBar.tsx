import { StyleSheet, View } from 'react-native';

import { Bar } from '@/components/ui/Bar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { FAMILIES_BY_ID, type FamilyId } from '@/content/families';
import { MAX_RATING } from '@/data/journal/types';
import type { RatedGroup } from '@/data/passport/palate';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { RatingFigure } from './RatingFigure';

export function FamilyBar({ group: { key: familyId, rating } }: { group: RatedGroup<FamilyId> }) {
  const { getFamilyColor } = useTheme();
  const { name } = FAMILIES_BY_ID[familyId];
  return (
    <RatingFigure name={name} rating={rating} style={styles.figure}>
      <View style={styles.labelRow}>
        <Text variant="control" style={styles.name}>
          {name}
          <Text variant="meta" color="textMuted">
            {` · ${t('passport.palate.ratingCount', { count: rating.count })}`}
          </Text>
        </Text>
        <Text variant="cardTitle" familyId={familyId}>
          {rating.average.toFixed(1)}
        </Text>
      </View>
      <Bar end={rating.average / MAX_RATING} fillColor={getFamilyColor(familyId)} />
    </RatingFigure>
  );
}

const styles = StyleSheet.create({
  figure: { gap: SPACING.xxs },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  name: { flex: 1 },
});
