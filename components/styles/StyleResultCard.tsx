import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { FLAVOR_NAMES, type FlavorTag } from '@/content/flavors';
import { getStyleColorRange } from '@/data/beerColor';
import type { StyleMatch } from '@/data/search/searchStyles';
import { getMetricRange } from '@/data/styleMetrics';
import { formatMetricRange } from '@/i18n/format';

import { ColorSwatch } from './ColorSwatch';
import { MatchReasonText } from './MatchReasonText';
import { StyleCard } from './StyleCard';

const MIN_VISIBLE_TAG_COUNT = 3;

type StyleResultCardProps = { match: StyleMatch; selectedFlavorTags: readonly FlavorTag[] };

export const StyleResultCard = memo(function StyleResultCard({
  match,
  selectedFlavorTags,
}: StyleResultCardProps) {
  const { style: beerStyle, reasons } = match;
  const matchedTags = beerStyle.flavorTags.filter(
    (tag) =>
      selectedFlavorTags.includes(tag) ||
      reasons.some(({ field, text }) => field === 'flavor' && text === FLAVOR_NAMES[tag]),
  );
  const visibleTags = [...new Set([...matchedTags, ...beerStyle.flavorTags])].slice(
    0,
    Math.max(MIN_VISIBLE_TAG_COUNT, matchedTags.length),
  );
  const figures = (['abv', 'ibu'] as const).map((metric) =>
    formatMetricRange(metric, getMetricRange(beerStyle, metric)),
  );

  return (
    <View style={styles.item}>
      <StyleCard beerStyle={beerStyle} source="list">
        <MatchReasonText match={match} />
        <Text variant="meta" color="textMuted">
          {visibleTags.map((tag, index) => {
            const name = FLAVOR_NAMES[tag].toLowerCase();
            return (
              <Fragment key={tag}>
                {index > 0 && ' · '}
                {matchedTags.includes(tag) ? <Text variant="metaStrong">{name}</Text> : name}
              </Fragment>
            );
          })}
        </Text>
        <View style={styles.figures}>
          <ColorSwatch colors={getStyleColorRange(beerStyle)} style={styles.swatch} />
          <Text variant="meta" color="textMuted" style={styles.figuresText}>
            {figures.join(' · ')}
          </Text>
        </View>
      </StyleCard>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.sm },
  figures: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  figuresText: { flexShrink: 1 },
  swatch: { width: 34 },
});
