import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/art/BrandMark';
import { Illustration } from '@/components/art/Illustration';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { StyleCard } from '@/components/styles/StyleCard';
import { Button } from '@/components/ui/Button';
import { Paragraphs } from '@/components/ui/Paragraphs';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import type { Origin } from '@/content/origins';
import type { Story } from '@/content/stories';
import { getStyle } from '@/data/catalog';
import { findNextStory, findPublishedStory } from '@/data/discover/schedule';
import { useOpenFilteredStyles } from '@/hooks/navigation';
import { useStores, useToday } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { StoryRow } from './StoryRow';
import { formatReadingTime, getStoryCaption } from './storyText';

function BrowseOriginButton({ origin }: { origin: Origin }) {
  const openFilteredStyles = useOpenFilteredStyles();
  const labelKey = origin === 'USA' || origin === 'International' ? origin : 'default';
  return (
    <Button
      label={t(`discover.browseOrigin.${labelKey}`, { origin })}
      icon="location-outline"
      onPress={() => openFilteredStyles({ origins: [origin] })}
    />
  );
}

function StoryArticle({ story }: { story: Story }) {
  const { track } = useStores();
  const { colors } = useTheme();
  const nextStory = findNextStory(story, useToday());
  useEffect(() => track('story_viewed', { storyId: story.id }), [track, story.id]);

  return (
    <Screen title={t(`discover.kinds.${story.kind}`)} kind="pushed">
      <ScrollContent testID="story-article" contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <Illustration imageKey={story.imageKey} style={styles.illustration} />
        </View>
        <View style={styles.headline}>
          <Text variant="label" color="action">
            {`${getStoryCaption(story)} · ${formatReadingTime(story)}`}
          </Text>
          <Text
            variant="tabTitle"
            headingLevel={2}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {story.title}
          </Text>
          <Text variant="lead" color="textMuted" style={styles.summary}>
            {story.summary}
          </Text>
        </View>
        <View style={[styles.rule, { backgroundColor: colors.rule }]} />
        <Paragraphs text={story.body} />
        <View style={styles.endMark}>
          <BrandMark size={36} color={colors.star} />
        </View>
        {story.kind === 'origin' && <BrowseOriginButton origin={story.origin} />}
        <Section title={t('discover.linkedStyles', { count: story.styleIds.length })}>
          {story.styleIds.map(getStyle).map((beerStyle) => (
            <StyleCard key={beerStyle.id} beerStyle={beerStyle} source="story">
              <Text variant="meta" color="textMuted">
                {beerStyle.summary}
              </Text>
            </StyleCard>
          ))}
        </Section>
        {nextStory && (
          <Section title={t('discover.readNext')}>
            <StoryRow story={nextStory} />
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}

export function StoryScreen({ storyId }: { storyId: string }) {
  const story = findPublishedStory(storyId, useToday());
  return story ? <StoryArticle key={story.id} story={story} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingHorizontal: SPACING.xl, paddingTop: 0 },
  // Cancels the gutter, so that the picture reaches the edges.
  header: { marginHorizontal: -SPACING.xl },
  illustration: { width: '100%', aspectRatio: 2 },
  headline: { gap: SPACING.sm },
  title: { lineHeight: 38 },
  summary: { fontFamily: FONT_FAMILIES.italic },
  rule: { width: 48, height: 2 },
  endMark: { alignItems: 'center' },
});
