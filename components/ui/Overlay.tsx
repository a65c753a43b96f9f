import type { ReactNode } from 'react';
import { Animated, Modal, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { useSpring } from '@/hooks/useSpring';
import { useTheme } from '@/hooks/useTheme';

import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';

type OverlayProps = {
  label: string;
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The modal layer under sheets and dialogs. The scrim, Android Back and Escape close it. */
export function Overlay({ label, onClose, style, children }: OverlayProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const opacity = useSpring(1, 0);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingContainer
        onAccessibilityEscape={onClose}
        style={[style, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, opacity }]}
        />
        {children}
      </KeyboardAvoidingContainer>
    </Modal>
  );
}
