import { useState } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  type ViewProps,
} from 'react-native';

/** Fills its parent, which must reach the bottom of the window, and keeps content above the keyboard. */
export function KeyboardAvoidingContainer({ style, ...viewProps }: ViewProps) {
  const { height: windowHeight } = useWindowDimensions();
  const [topOffset, setTopOffset] = useState(0);

  return (
    <KeyboardAvoidingView
      // Android draws edge to edge and does not resize the window, so it needs padding as iOS does.
      behavior="padding"
      // An iOS modal sheet starts below the top of the window, which KeyboardAvoidingView ignores.
      keyboardVerticalOffset={topOffset}
      onLayout={
        Platform.OS === 'ios'
          ? (event) => setTopOffset(windowHeight - event.nativeEvent.layout.height)
          : undefined
      }
      style={[styles.container, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
