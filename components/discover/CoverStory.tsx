import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/art/Illustration';
import { Card } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import type { Story } from '@/content/stories';
import { getStyle } from '@/data/catalog';
import { openStyle } from '@/hooks/navigation';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { openStory } from './openStory';
import { formatReadingTime, getStoryCaption } from './storyText';

export function CoverStory({ story, isFromArchive }: { story: Story; isFromArchive: boolean }) {
  const { colors } = useTheme();
  const [openingParagraph] = story.body.split('\n\n');

  return (
    <Card style={styles.card}>
      <Touchable testID="cover-story" onPress={() => openStory(story.id)}>
        <Illustration imageKey={story.imageKey} style={styles.illustration} />
        <View style={styles.text}>
          <View style={styles.captionRow}>
            <Text variant="label" color="action">
              {t(isFromArchive ? 'discover.fromArchive' : 'discover.thisWeek')}
            </Text>
            <Text variant="label" color="textMuted">
              {`${getStoryCaption(story)} · ${formatReadingTime(story)}`}
            </Text>
          </View>
          <Text variant="screenTitle" maxFontSizeMultiplier={1.4}>
            {story.title}
          </Text>
          <Text variant="prose" numberOfLines={4}>
            {openingParagraph}
          </Text>
          <View style={styles.readRow}>
            <Text variant="metaStrong" color="action">
              {t('discover.readStory')}
            </Text>
            <Icon name="arrow-forward" size={15} />
          </View>
        </View>
      </Touchable>
      <View style={[styles.linkedStyles, { borderTopColor: colors.border }]}>
        <ChipGroup>
          {story.styleIds.map((styleId) => (
            <Chip
              key={styleId}
              label={getStyle(styleId).name}
              trailingIcon="chevron-forward"
              onPress={() => openStyle(styleId, 'story')}
            />
          ))}
        </ChipGroup>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  illustration: { width: '100%', aspectRatio: 2 },
  text: { gap: SPACING.sm, padding: SPACING.lg },
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  readRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  linkedStyles: { marginHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderTopWidth: 1 },
});
