import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

type FatalErrorScreenProps = { title: string; message: string; onRetry(): void };

/** Replaces the navigator, so it must not depend on navigation state. */
export function FatalErrorScreen({ title, message, onRetry }: FatalErrorScreenProps) {
  const { colors } = useTheme();
  useEffect(() => hideSplashScreen(), []);

  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: colors.page }}
      contentContainerStyle={styles.content}
    >
      <Text variant="tabTitle" color="action" headingLevel={1} centered>
        {t('common.appName')}
      </Text>
      <EmptyState
        title={title}
        message={message}
        buttons={[{ label: t('common.crash.action'), onPress: onRetry }]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.xxl, paddingVertical: 2 * SPACING.xxl },
});
