import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/art/BrandMark';
import { ThumbnailRow } from '@/components/styles/ThumbnailRow';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { LiveText } from '@/components/ui/LiveText';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { CENTERED_COLUMN, SPACING } from '@/constants/layout';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

function AgeQuestion({ onDeny }: { onDeny(): void }) {
  const changeSettings = useChangeSettings();
  // Local state, because nothing may be stored before the answer is Yes.
  const [analyticsEnabled, setAnalyticsEnabled] = useState(true);

  function confirmAge() {
    changeSettings({ ageConfirmed: true, analyticsEnabled });
  }

  return (
    <>
      <ThumbnailRow />
      <Text variant="heading" headingLevel={2} centered>
        {t('common.ageGate.question')}
      </Text>
      <ButtonRow
        buttons={[
          {
            label: t('common.ageGate.no'),
            variant: 'secondary',
            onPress: onDeny,
            testID: 'age-no',
          },
          { label: t('common.ageGate.yes'), onPress: confirmAge, testID: 'age-yes' },
        ]}
      />
      <SwitchRow value={analyticsEnabled} onChange={setAnalyticsEnabled}>
        <Text variant="meta">{t('common.ageGate.usageCounts')}</Text>
      </SwitchRow>
      <Text variant="smallQuote" color="textMuted" centered>
        {t('common.responsibleDrinking')}
      </Text>
    </>
  );
}

export function AgeGateScreen() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isBlocked, setIsBlocked] = useState(false);

  return (
    <View
      role="main"
      style={[styles.screen, { backgroundColor: colors.banner, paddingTop: insets.top }]}
    >
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={styles.brand}>
          <BrandMark size={132} color={colors.rule} />
          <Text variant="tabTitle" color="onBanner" headingLevel={1} maxFontSizeMultiplier={1.3}>
            {t('common.appName')}
          </Text>
          {!isBlocked && (
            <Text variant="quote" color="onBanner" centered style={styles.tagline}>
              {t('common.ageGate.tagline')}
            </Text>
          )}
        </View>
        <View style={{ backgroundColor: colors.page, paddingBottom: insets.bottom }}>
          <View style={[styles.panel, isBlocked && styles.blockedPanel]}>
            {isBlocked ? (
              <>
                <Text variant="heading" headingLevel={2} centered>
                  {t('common.ageGate.blockedTitle')}
                </Text>
                <LiveText isError color="textMuted" centered>
                  {t('common.ageGate.blockedMessage')}
                </LiveText>
              </>
            ) : (
              <AgeQuestion onDeny={() => setIsBlocked(true)} />
            )}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xl,
  },
  tagline: { maxWidth: 260 },
  panel: { ...CENTERED_COLUMN, maxWidth: 440, gap: SPACING.lg, padding: SPACING.xl },
  blockedPanel: { paddingVertical: 96 },
});
