import { StyleSheet } from 'react-native';

import { ThumbnailRow } from '@/components/styles/ThumbnailRow';
import { ProgressBar } from '@/components/ui/Bar';
import { LiveText } from '@/components/ui/LiveText';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { MergeStatus } from '@/hooks/useMergeJob';
import { t } from '@/i18n';

export function MergeProgressScreen({ status: { job, savedCount } }: { status: MergeStatus }) {
  const heading = t(`transfer.${job.mode}.running`);
  return (
    <Screen title={t(`transfer.${job.mode}.title`)} kind="pushed">
      <ScrollContent contentContainerStyle={styles.content}>
        <ThumbnailRow />
        <LiveText variant="heading" centered>
          {heading}
        </LiveText>
        <ProgressBar label={heading} value={savedCount} max={job.entryCount} />
        <Text color="textMuted" centered style={styles.count}>
          {t('transfer.result.progress', { savedCount, total: job.entryCount })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingHorizontal: SPACING.xxl },
  count: { fontVariant: ['tabular-nums'] },
});
