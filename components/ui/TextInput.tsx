import { useState, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

export function TextInput({ style, onFocus, onBlur, ...inputProps }: TextInputProps) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = inputProps['aria-invalid'];
  const accentColor = isInvalid ? colors.danger : colors.action;

  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.action}
      // iOS takes the cursor color from this prop. Android would draw an opaque highlight with it.
      selectionColor={Platform.OS === 'ios' ? colors.action : undefined}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      autoComplete="off"
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        {
          color: colors.text,
          backgroundColor: colors.field,
          borderColor: isFocused || isInvalid ? accentColor : colors.border,
          outlineColor: accentColor,
          outlineWidth: isFocused ? 1 : 0,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.field,
    outlineStyle: 'solid',
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
