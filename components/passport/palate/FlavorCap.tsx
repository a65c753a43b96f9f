import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { formatPolarPoint, repeatShape, traceScallopedCircle } from '@/components/art/svg';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import type { FamilyId } from '@/content/families';
import { FLAVOR_GROUPS, FLAVOR_NAMES, type FlavorTag } from '@/content/flavors';
import type { RatedGroup } from '@/data/passport/palate';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { RatingFigure } from './RatingFigure';

const CAP_SIZE = 76;
const TOOTH_COUNT = 21;
const RIM_PATH = traceScallopedCircle(45, 4.5, TOOTH_COUNT);
const CRIMPS_PATH = repeatShape(TOOTH_COUNT, (index) => {
  const angle = (index * 360) / TOOTH_COUNT;
  return `M${formatPolarPoint(39, angle)}L${formatPolarPoint(45, angle)}`;
});

/** Each flavor group uses the color of one family. */
const COLOR_FAMILY_IDS: Record<(typeof FLAVOR_GROUPS)[number]['name'], FamilyId> = {
  Fruit: 'sour-wild',
  Hops: 'ipa',
  'Malt and roast': 'pale-ale',
  'Yeast and spice': 'abbey-farmhouse',
  Finish: 'wheat',
};

/** A flavor's average on a bottle cap. */
export function FlavorCap({ group: { key, rating } }: { group: RatedGroup<FlavorTag> }) {
  const { colors, getFamilyColor } = useTheme();
  const flavorGroup = FLAVOR_GROUPS.find(({ tags }) => tags.some((tag) => tag === key));
  const capColor = flavorGroup ? getFamilyColor(COLOR_FAMILY_IDS[flavorGroup.name]) : colors.action;
  const detailColor = `${colors.onAction}80`;

  return (
    <RatingFigure name={FLAVOR_NAMES[key]} rating={rating} style={styles.figure}>
      <View style={styles.cap}>
        <Svg width={CAP_SIZE} height={CAP_SIZE} viewBox="-50 -50 100 100" aria-hidden>
          <Path d={RIM_PATH} fill={capColor} />
          <Path d={CRIMPS_PATH} stroke={detailColor} strokeWidth={1.5} />
        </Svg>
        <View style={[styles.face, { backgroundColor: capColor, borderColor: detailColor }]}>
          <Text variant="heading" color="onAction" maxFontSizeMultiplier={1.4}>
            {rating.average.toFixed(1)}
          </Text>
        </View>
      </View>
      <Text variant="control" centered>
        {FLAVOR_NAMES[key]}
      </Text>
      <Text variant="meta" color="textMuted" centered>
        {t('passport.palate.ratingCount', { count: rating.count })}
      </Text>
    </RatingFigure>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center' },
  cap: { marginBottom: SPACING.xs },
  face: {
    position: 'absolute',
    inset: 11,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
