import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { LiveText } from './LiveText';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

type FieldProps = { label?: string; error?: string; children: ReactNode };

/** A control with its label above and its error below. */
export function Field({ label, error, children }: FieldProps) {
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <LiveText isError variant="metaStrong" color="danger">
          {error}
        </LiveText>
      )}
    </View>
  );
}

export function TextField({
  label,
  error,
  ...inputProps
}: TextInputProps & { label: string; error?: string }) {
  return (
    <Field label={label} error={error}>
      <TextInput aria-label={label} aria-invalid={error !== undefined} {...inputProps} />
    </Field>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
