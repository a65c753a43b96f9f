import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/palette';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';
import type { FamilyId } from '@/content/families';
import { useTheme } from '@/hooks/useTheme';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Uses this family's color instead of `color`. */
  familyId?: FamilyId;
  headingLevel?: 1 | 2 | 3;
  centered?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  familyId,
  headingLevel,
  centered,
  style,
  ...textProps
}: TextProps) {
  const { colors, getFamilyColor } = useTheme();
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: familyId ? getFamilyColor(familyId) : colors[color] },
        centered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Lets a word that is wider than its row break in a browser, as it does on phones.
  text: { minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
