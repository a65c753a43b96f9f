import { StyleSheet, View } from 'react-native';

import { ThumbnailRow } from '@/components/styles/ThumbnailRow';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useGuideThreadStore } from '@/hooks/useStores';
import { t } from '@/i18n';

const EXAMPLES = [
  { icon: 'restaurant-outline', text: t('guide.welcome.examples.dish') },
  { icon: 'bonfire-outline', text: t('guide.welcome.examples.mood') },
  { icon: 'nutrition-outline', text: t('guide.welcome.examples.flavor') },
  { icon: 'wine-outline', text: t('guide.welcome.examples.drink') },
] as const;

export function GuideWelcome() {
  const setDraft = useGuideThreadStore((state) => state.setDraft);
  // An example replaces the draft, so the examples are disabled while it holds typed text.
  const hasTypedText = useGuideThreadStore(
    ({ draft }) => draft.trim() !== '' && !EXAMPLES.some(({ text }) => text === draft),
  );

  return (
    <ScrollContent tabIndex={0} contentContainerStyle={styles.content}>
      <ThumbnailRow />
      <View style={styles.group}>
        <Text variant="heading" headingLevel={2} centered>
          {t('guide.welcome.title')}
        </Text>
        <Text variant="prose" color="textMuted" centered>
          {t('guide.welcome.message')}
        </Text>
      </View>
      <View style={styles.group}>
        {EXAMPLES.map(({ icon, text }) => (
          <TouchableCard
            key={text}
            disabled={hasTypedText}
            onPress={() => setDraft(text)}
            style={styles.example}
          >
            <Icon name={icon} size={20} />
            <Text variant="quote" style={styles.exampleText}>
              {text}
            </Text>
          </TouchableCard>
        ))}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  group: { gap: SPACING.sm },
  example: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
  exampleText: { flex: 1 },
});
