import { Animated, ScrollView, StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useSpring } from '@/hooks/useSpring';
import { useTheme } from '@/hooks/useTheme';

import type { ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';
import { Text } from './Text';

type DialogProps = { title: string; message: string; buttons: ButtonProps[]; onClose(): void };

/** A centered dialog that is open for as long as it is mounted. */
export function Dialog({ title, message, buttons, onClose }: DialogProps) {
  const { colors } = useTheme();
  const marginBottom = useBottomInset();
  const scale = useSpring(1, 0.92);

  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <Animated.View
        style={[
          styles.dialog,
          {
            backgroundColor: colors.page,
            borderColor: colors.border,
            marginBottom,
            transform: [{ scale }],
          },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="heading" headingLevel={1}>
            {title}
          </Text>
          <Text color="textMuted" style={styles.message}>
            {message}
          </Text>
          <ButtonRow buttons={buttons} />
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: RADII.sheet,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  message: { marginBottom: SPACING.md },
});
