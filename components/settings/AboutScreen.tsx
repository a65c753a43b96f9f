import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';

import { BrandMark } from '@/components/art/BrandMark';
import { Card } from '@/components/ui/Card';
import { Paragraphs } from '@/components/ui/Paragraphs';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { RowContent } from './GroupRows';
import { RowGroup } from './RowGroup';

export function AboutScreen() {
  const { colors } = useTheme();
  const credits = t('settings.about.creditList', { returnObjects: true });

  return (
    <Screen title={t('settings.about.title')} kind="pushed">
      {/* The content has no control, so a keyboard needs the scroll view itself to take focus. */}
      <ScrollContent tabIndex={0}>
        <Card style={styles.brand}>
          <BrandMark size={112} color={colors.action} />
          <Text variant="tabTitle" headingLevel={2} maxFontSizeMultiplier={1.3}>
            {t('common.appName')}
          </Text>
          <Text variant="quote" centered style={styles.tagline}>
            {t('common.ageGate.tagline')}
          </Text>
          <Text variant="meta" color="textMuted" selectable>
            {t('settings.about.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </Card>
        <Section title={t('settings.about.responsibleDrinking')}>
          <Paragraphs text={t('settings.about.responsibleDrinkingText')} />
        </Section>
        <Section title={t('settings.about.credits')}>
          <RowGroup>
            {credits.map((credit) => (
              <RowContent key={credit.title} {...credit} />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl },
  tagline: { maxWidth: 260 },
});
