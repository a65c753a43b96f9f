import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { StyleThumbnail } from '@/components/art/StyleThumbnail';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

type EmptyStateProps = {
  /** Defaults to an empty glass. */
  illustration?: ReactNode;
  title: string;
  message: string;
  buttons?: ButtonProps[];
};

/** Explains why there is nothing to show and offers the next step. */
export function EmptyState({ illustration, title, message, buttons = [] }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration ?? <StyleThumbnail beerStyle={undefined} width={96} height={120} />}
      <View style={styles.group}>
        <Text variant="heading" headingLevel={2} centered>
          {title}
        </Text>
        <Text color="textMuted" centered>
          {message}
        </Text>
      </View>
      <View style={styles.group}>
        {buttons.map((buttonProps) => (
          <Button key={buttonProps.label} {...buttonProps} />
        ))}
      </View>
    </View>
  );
}

export function LoadingState() {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.action} aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  group: { width: '100%', maxWidth: 300, gap: SPACING.sm },
});
