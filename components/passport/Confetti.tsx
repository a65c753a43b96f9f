import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { FAMILY_IDS } from '@/content/families';
import { useTheme } from '@/hooks/useTheme';

const PIECE_COUNT = 45;
const FLIGHT_MS = 1600;
const FALL_DISTANCE = 110;
/** In radians. Successive multiples spread evenly around a circle. */
const GOLDEN_ANGLE = 2.39996;

type ConfettiProps = { elapsedMs: SharedValue<number>; startMs: number };
type PieceProps = ConfettiProps & { index: number; color?: string };

function ConfettiPiece({ elapsedMs, startMs, index, color }: PieceProps) {
  const angle = index * GOLDEN_ANGLE;
  const maxDistance = 70 + index * 3.2;
  const spinDegrees = ((index % 7) - 3.5) * 190;

  const animatedStyle = useAnimatedStyle(() => {
    const progress = interpolate(elapsedMs.get() - startMs, [0, FLIGHT_MS], [0, 1], 'clamp');
    const distance = maxDistance * (1 - (1 - progress) ** 4);
    return {
      opacity: interpolate(progress, [0, 0.04, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * distance },
        { translateY: Math.sin(angle) * distance + FALL_DISTANCE * progress ** 2 },
        { rotate: `${spinDegrees * progress}deg` },
        { scaleX: Math.cos(index + progress * 12) },
      ],
    };
  });

  return <Animated.View style={[styles.piece, { backgroundColor: color }, animatedStyle]} />;
}

/** Bursts from the center of its parent, in the eight stamp inks and gold. */
export function Confetti(props: ConfettiProps) {
  const { colors, getFamilyColor } = useTheme();
  const pieceColors = FAMILY_IDS.flatMap((familyId) => [getFamilyColor(familyId), colors.rule]);
  return (
    <View aria-hidden testID="completion-confetti" style={[StyleSheet.absoluteFill, styles.area]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece
          key={index}
          index={index}
          color={pieceColors[index % pieceColors.length]}
          {...props}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute', width: 8, height: 14, borderRadius: 2 },
});
