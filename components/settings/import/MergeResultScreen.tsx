import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/Bar';
import { Icon } from '@/components/ui/Icon';
import { LiveText } from '@/components/ui/LiveText';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { describeMergeOutcome, type MergeJob, type MergeStatus } from '@/hooks/useMergeJob';
import { t } from '@/i18n';

import { EarnedStamps } from './EarnedStamps';
import { DoneButtons } from './TransferButtons';

function describeOtherRows({ existingCount, skippedCount }: MergeJob): string {
  const sentences = [
    existingCount > 0 && t('transfer.result.existing', { count: existingCount }),
    skippedCount > 0 && t('transfer.result.skipped', { count: skippedCount }),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function MergeResultScreen({ status, onRetry }: { status: MergeStatus; onRetry(): void }) {
  const { job, savedCount, earnedFamilyIds, errorCode } = status;
  const hasFailed = errorCode !== null;
  const otherRowsText = describeOtherRows(job);
  const retryButton = hasFailed ? { label: t('common.retry'), onPress: onRetry } : undefined;

  return (
    <Screen
      title={t(`transfer.${job.mode}.title`)}
      kind="pushed"
      footer={<DoneButtons alternative={retryButton} />}
    >
      <ScrollContent tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.outcome}>
          <Icon
            name={hasFailed ? 'alert-circle' : 'checkmark-circle'}
            color={hasFailed ? 'danger' : 'action'}
            size={56}
          />
          <Text variant="screenTitle" headingLevel={2} maxFontSizeMultiplier={1.5} centered>
            {t(`transfer.${job.mode}.${hasFailed ? 'stopped' : 'finished'}`)}
          </Text>
          <LiveText isError={hasFailed} centered>
            {describeMergeOutcome(status)}
          </LiveText>
          {otherRowsText !== '' && (
            <Text color="textMuted" centered>
              {otherRowsText}
            </Text>
          )}
        </View>
        {hasFailed && savedCount > 0 && (
          <ProgressBar
            label={t(`transfer.${job.mode}.title`)}
            value={savedCount}
            max={job.entryCount}
          />
        )}
        {earnedFamilyIds.length > 0 && <EarnedStamps familyIds={earnedFamilyIds} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  outcome: { alignItems: 'center', gap: SPACING.xs },
});
