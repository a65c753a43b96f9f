import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Touchable } from '@/components/ui/Touchable';
import { CENTERED_COLUMN, SPACING } from '@/constants/layout';
import { FAMILIES_BY_ID, FAMILY_IDS, type FamilyId } from '@/content/families';
import type { Passport, Stamp } from '@/data/passport/stamps';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { Confetti } from './Confetti';
import { DatedStamp } from './DatedStamp';
import { formatStampDate } from './formatStampDate';
import { PageSeal } from './PageSeal';
import { StampImpact } from './StampImpact';
import { SEAL_IMPACT_MS, useCompletionAnimation } from './useCompletionAnimation';

const COLUMN_COUNT = 3;
const CENTER_CELL_INDEX = 4;
const GRID_PADDING = 10;
const PULSE_INTERVAL_MS = 100;

type StampSlotProps = {
  stamp: Stamp;
  size: number;
  elapsedMs: SharedValue<number>;
  onPress(): void;
};

function StampSlot({ stamp, size, elapsedMs, onPress }: StampSlotProps) {
  const { name: family, order } = FAMILIES_BY_ID[stamp.familyId];
  const pulseStyle = useAnimatedStyle(() => {
    const offsetMs = elapsedMs.get() - order * PULSE_INTERVAL_MS;
    return { transform: [{ scale: interpolate(offsetMs, [0, 170, 300], [1, 1.16, 1], 'clamp') }] };
  });

  return (
    <Touchable
      testID={`stamp-${stamp.familyId}`}
      aria-label={
        stamp.earnedAt === null
          ? t('passport.slot.locked', { family })
          : t('passport.slot.earned', { family, date: formatStampDate(stamp.earnedAt) })
      }
      onPress={onPress}
      style={styles.cell}
    >
      <Animated.View style={pulseStyle}>
        <DatedStamp stamp={stamp} size={size} />
      </Animated.View>
    </Touchable>
  );
}

export type StampGridProps = { passport: Passport; onSelectFamily(familyId: FamilyId): void };

/** The eight stamp slots around the page's seal. */
export function StampGrid({ passport, onSelectFamily }: StampGridProps) {
  const { colors } = useTheme();
  const { isPlaying, elapsedMs } = useCompletionAnimation(passport);
  const columnWidth = Math.min(useWindowDimensions().width, CENTERED_COLUMN.maxWidth);
  const cellSize = Math.floor((columnWidth - 2 * (SPACING.lg + GRID_PADDING)) / COLUMN_COUNT);

  const slots = FAMILY_IDS.map((familyId) => (
    <StampSlot
      key={familyId}
      stamp={passport.stamps[familyId]}
      size={cellSize}
      elapsedMs={elapsedMs}
      onPress={() => onSelectFamily(familyId)}
    />
  ));

  return (
    <View style={styles.grid}>
      {slots.slice(0, CENTER_CELL_INDEX)}
      <View style={[styles.cell, styles.centerCell]}>
        <PageSeal size={cellSize} variant="watermark" />
        {passport.page.completedAt !== null && (
          <View testID="page-seal" style={styles.seal}>
            <StampImpact elapsedMs={elapsedMs} impactMs={SEAL_IMPACT_MS} rippleColor={colors.rule}>
              <PageSeal size={cellSize} variant="foil" />
            </StampImpact>
          </View>
        )}
      </View>
      {slots.slice(CENTER_CELL_INDEX)}
      {isPlaying && <Confetti elapsedMs={elapsedMs} startMs={SEAL_IMPACT_MS} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACING.xs,
    padding: GRID_PADDING,
  },
  // Slightly under a third, so that pixel rounding cannot wrap a row early.
  cell: { width: '33.2%', alignItems: 'center' },
  centerCell: { zIndex: 1 },
  seal: { position: 'absolute' },
});
