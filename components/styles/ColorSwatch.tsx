import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

type ColorSwatchProps = {
  colors: readonly [string, string, ...string[]];
  style?: StyleProp<ViewStyle>;
};

export function ColorSwatch({ colors, style }: ColorSwatchProps) {
  const theme = useTheme();
  return (
    <LinearGradient
      colors={colors}
      start={[0, 0]}
      end={[1, 0]}
      // Without an outline, a stout's color disappears on the dark theme.
      style={[
        styles.swatch,
        theme.scheme === 'dark' && { borderWidth: 1, borderColor: `${theme.colors.outline}80` },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ swatch: { height: 10, borderRadius: RADII.pill } });
