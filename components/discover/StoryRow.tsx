import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/art/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import type { Story } from '@/content/stories';
import { useTheme } from '@/hooks/useTheme';

import { openStory } from './openStory';
import { getStoryCaption } from './storyText';

export function StoryRow({ story }: { story: Story }) {
  const { colors } = useTheme();
  return (
    <Touchable
      testID={`story-row-${story.id}`}
      onPress={() => openStory(story.id)}
      style={[styles.row, { borderBottomColor: colors.border }]}
    >
      <View style={styles.header}>
        <View style={styles.headline}>
          <Text variant="label" color="textMuted">
            {getStoryCaption(story)}
          </Text>
          <Text variant="cardTitle">{story.title}</Text>
        </View>
        <Illustration imageKey={story.imageKey} style={styles.illustration} />
      </View>
      <Text variant="smallQuote" color="textMuted">
        {story.summary}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: SPACING.md, borderBottomWidth: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  headline: { flex: 1, gap: SPACING.xxs },
  illustration: { width: 96, height: 60, borderRadius: RADII.field },
});
