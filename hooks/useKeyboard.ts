import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent } from 'react-native';

/** Returns null while the keyboard is hidden. On Android the height excludes the navigation bar. */
export function useKeyboardHeight(): number | null {
  // A keyboard that stays open from the previous screen emits no event on Android.
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? null) : null,
  );

  useEffect(() => {
    const handleShow = (event: KeyboardEvent) => setHeight(event.endCoordinates.height);
    const handleHide = () => setHeight(null);
    // Android emits only the "did" events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return height;
}

export function useIsKeyboardVisible(): boolean {
  return useKeyboardHeight() !== null;
}
