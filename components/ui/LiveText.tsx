import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Text, type TextProps } from './Text';

type LiveTextProps = Omit<TextProps, 'children'> & { children: string; isError?: boolean };

/** Text that screen readers announce when it appears or changes. */
export function LiveText({ children, isError, ...textProps }: LiveTextProps) {
  useEffect(() => {
    // iOS has no live regions, and React Native's Text does not pass `aria-live` to Android.
    if (Platform.OS !== 'web')
      AccessibilityInfo.announceForAccessibilityWithOptions(children, { queue: true });
  }, [children]);

  return (
    <Text
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'assertive' : 'polite'}
      {...textProps}
    >
      {children}
    </Text>
  );
}
