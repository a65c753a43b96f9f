import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Button, type ButtonProps } from './Button';

/** Buttons that share a row, and wrap when their labels do not fit. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }) {
  return (
    <View style={styles.row}>
      {buttons.map((buttonProps, index) => (
        <Button key={index} style={styles.button} {...buttonProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
