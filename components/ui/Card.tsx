import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/palette';
import { useTheme } from '@/hooks/useTheme';

import { Touchable, type TouchableProps } from './Touchable';

export function Card({ color = 'card', style, ...viewProps }: ViewProps & { color?: ColorName }) {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors[color] }, style]} {...viewProps} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps) {
  const { colors } = useTheme();
  return (
    <Touchable style={[styles.card, { backgroundColor: colors.card }, style]} {...touchableProps} />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADII.card },
});
