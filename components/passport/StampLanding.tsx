import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { FAMILIES_BY_ID, type FamilyId } from '@/content/families';
import { useJournalStore, useStampLandingStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';
import { playHaptic } from '@/services/device/haptics';

import { DatedStamp } from './DatedStamp';
import { PassportPaper } from './PassportPaper';
import { StampImpact } from './StampImpact';
import { useTimeline } from './useTimeline';

const FADE_MS = 180;
const IMPACT_MS = 440;
const DURATION_MS = 2600;
/** Keeps the card above the entry form's name field. */
const STAMP_SIZE = 100;
const MAX_FONT_SCALE = 1.2;

function LandingCard({ familyId }: { familyId: FamilyId }) {
  const { colors, getFamilyColor } = useTheme();
  const insets = useSafeAreaInsets();
  const { stamps, page } = useJournalStore((state) => state.passport);
  const setFamilyId = useStampLandingStore((state) => state.setFamilyId);
  const elapsedMs = useTimeline({
    durationMs: DURATION_MS,
    isPlaying: true,
    staticFrameMs: DURATION_MS - FADE_MS,
  });

  useEffect(() => {
    const hapticTimer = setTimeout(() => playHaptic('heavyImpact'), IMPACT_MS);
    const dismissTimer = setTimeout(() => setFamilyId(null), DURATION_MS);
    return () => {
      clearTimeout(hapticTimer);
      clearTimeout(dismissTimer);
    };
  }, [setFamilyId]);

  const animatedStyle = useAnimatedStyle(() => {
    const timeMs = elapsedMs.get();
    const keyframeTimes = [0, FADE_MS, IMPACT_MS, IMPACT_MS + 50, IMPACT_MS + 180];
    return {
      opacity: interpolate(timeMs, [0, FADE_MS, DURATION_MS - FADE_MS, DURATION_MS], [0, 1, 1, 0]),
      transform: [{ translateY: interpolate(timeMs, keyframeTimes, [-24, 0, 0, 5, 0], 'clamp') }],
    };
  });

  return (
    <Animated.View
      testID="stamp-landing"
      style={[styles.container, { marginTop: insets.top + SPACING.xs }, animatedStyle]}
    >
      <PassportPaper style={[styles.card, { boxShadow: `0 6px 24px ${colors.shadow}` }]}>
        <StampImpact
          elapsedMs={elapsedMs}
          impactMs={IMPACT_MS}
          rippleColor={getFamilyColor(familyId)}
        >
          <DatedStamp stamp={stamps[familyId]} size={STAMP_SIZE} />
        </StampImpact>
        <View style={styles.text}>
          <LiveText variant="heading" familyId={familyId} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('passport.landing.earned', { family: FAMILIES_BY_ID[familyId].name })}
          </LiveText>
          <Text variant="smallQuote" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t(page.completedAt ? 'passport.landing.completesPage' : 'passport.landing.added')}
          </Text>
        </View>
      </PassportPaper>
    </Animated.View>
  );
}

/** Briefly shows a newly earned stamp above every screen. It never receives touches or focus. */
export function StampLanding() {
  const familyId = useStampLandingStore((state) => state.familyId);
  const card = familyId && <LandingCard key={familyId} familyId={familyId} />;

  if (Platform.OS !== 'ios') {
    // A live region must exist before its content changes, so this view stays mounted.
    return (
      <View aria-live={Platform.OS === 'web' ? 'polite' : undefined} style={styles.layer}>
        {card}
      </View>
    );
  }
  // The overlay is added to the window when it mounts, which places it above an open modal.
  return (
    card && (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
        {card}
      </FullWindowOverlay>
    )
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  container: { alignItems: 'center', paddingHorizontal: SPACING.sm, pointerEvents: 'none' },
  card: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
