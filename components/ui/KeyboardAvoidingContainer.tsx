import { useEffect } from 'react';
import { Keyboard, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/hooks/useKeyboard';

/**
 * Fills its parent, which must reach the bottom of the window, and keeps content above the keyboard.
 * React Native's KeyboardAvoidingView misses a keyboard that is open when it mounts, and ignores the
 * top offset of an iOS modal sheet.
 */
export function KeyboardAvoidingContainer({ style, ...viewProps }: ViewProps) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  // Android draws edge to edge, so the window is not resized and extends under the navigation bar.
  const navigationBarHeight = Platform.OS === 'android' ? insets.bottom : 0;
  const paddingBottom = keyboardHeight === null ? 0 : keyboardHeight + navigationBarHeight;

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardWillShow', (event) =>
      Keyboard.scheduleLayoutAnimation(event),
    );
    return () => subscription.remove();
  }, []);

  return <View style={[styles.container, style, { paddingBottom }]} {...viewProps} />;
}

const styles = StyleSheet.create({ container: { flex: 1 } });
