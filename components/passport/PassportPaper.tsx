import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { traceGrid } from '@/components/art/svg';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

const FRAME_INSET = 6;

/** Two sets of waves with different periods, which interfere like security printing. */
const LONG_WAVES_PATH = traceGrid(`q60 -34 120 0${'t120 0'.repeat(3)}`, -60, -20, 1, 0, 86, 7);
const SHORT_WAVES_PATH = traceGrid(`q36 20 72 0${'t72 0'.repeat(4)}`, 0, -20, 1, 0, 86, 7);

/** Passport paper: guilloche lines inside a thin gold frame. */
export function PassportPaper({ style, children, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.paper, { backgroundColor: colors.field }, style]} {...viewProps}>
      <View aria-hidden style={[styles.frame, { borderColor: `${colors.rule}B3` }]}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 360 560"
          preserveAspectRatio="xMidYMid slice"
          fill="none"
        >
          <Path d={LONG_WAVES_PATH} stroke={colors.rule} strokeWidth={0.5} strokeOpacity={0.2} />
          <Path
            d={SHORT_WAVES_PATH}
            stroke={colors.action}
            strokeWidth={0.5}
            strokeOpacity={0.07}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: RADII.card },
  frame: {
    position: 'absolute',
    inset: FRAME_INSET,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.card - FRAME_INSET,
  },
});
