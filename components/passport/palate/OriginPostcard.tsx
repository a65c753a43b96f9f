import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/art/Illustration';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { Origin } from '@/content/origins';
import type { RatedGroup } from '@/data/passport/palate';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { RatingFigure } from './RatingFigure';

type OriginPostcardProps = { group: RatedGroup<Origin>; index: number };

/** An origin's average beside the scene of its best-rated style. */
export function OriginPostcard({ group: { key, rating, bestStyle }, index }: OriginPostcardProps) {
  const { colors } = useTheme();
  return (
    <RatingFigure name={key} rating={rating} style={styles.figure}>
      <View
        style={[
          styles.postcard,
          {
            backgroundColor: colors.onBanner,
            boxShadow: `0 1px 4px ${colors.shadow}`,
            transform: [{ rotate: index % 2 === 0 ? '-2deg' : '1.5deg' }],
          },
        ]}
      >
        <Illustration imageKey={bestStyle.imageKey} style={styles.picture} />
      </View>
      <View style={styles.text}>
        <Text variant="cardTitle">{key}</Text>
        <Text variant="meta" color="textMuted">
          <Text variant="cardTitle" color="action">
            {rating.average.toFixed(1)}
          </Text>
          {` · ${t('passport.palate.ratingCount', { count: rating.count })}`}
        </Text>
      </View>
    </RatingFigure>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  postcard: { width: '50%', padding: SPACING.xs, borderRadius: SPACING.xs },
  picture: { width: '100%', aspectRatio: 1.9 },
  text: { flexShrink: 1 },
});
