import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/Bar';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { FAMILY_IDS } from '@/content/families';
import { getEarnedFamilyIds } from '@/data/passport/stamps';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { formatStampDate } from './formatStampDate';
import { MachineReadableZone } from './MachineReadableZone';
import { PassportPaper } from './PassportPaper';
import { StampGrid, type StampGridProps } from './StampGrid';

export function PassportPage({ passport, onSelectFamily }: StampGridProps) {
  const { colors } = useTheme();
  const earnedFamilyIds = getEarnedFamilyIds(passport);
  const count = earnedFamilyIds.length;
  const { completedAt } = passport.page;

  return (
    <PassportPaper testID="passport-page" style={styles.page}>
      <View style={styles.block}>
        <View style={styles.titleRow}>
          <Text variant="heading" headingLevel={2} style={styles.title}>
            {t('passport.progress', { count, total: FAMILY_IDS.length })}
          </Text>
          <Text variant="label" color="textMuted">
            {t('passport.pageNumber')}
          </Text>
        </View>
        {completedAt === null ? (
          <ProgressBar label={t('passport.progressLabel')} value={count} max={FAMILY_IDS.length} />
        ) : (
          <View style={[styles.ribbon, { backgroundColor: colors.action }]}>
            <LiveText variant="label" color="onAction" centered>
              {t('passport.pageComplete', { date: formatStampDate(completedAt) })}
            </LiveText>
          </View>
        )}
      </View>
      <StampGrid passport={passport} onSelectFamily={onSelectFamily} />
      <View style={styles.block}>
        <Text variant="smallQuote" color="textMuted" centered style={styles.note}>
          {count === 0 && `${t('passport.howToEarn')}\n`}
          {t('passport.smallPour')}
        </Text>
        <MachineReadableZone familyIds={earnedFamilyIds} />
      </View>
    </PassportPaper>
  );
}

const styles = StyleSheet.create({
  page: { paddingVertical: SPACING.lg },
  block: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  note: { maxWidth: 260, alignSelf: 'center' },
  ribbon: { padding: SPACING.xs, borderRadius: RADII.field },
});
