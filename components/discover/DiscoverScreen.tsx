import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { VirtualList } from '@/components/ui/VirtualList';
import { SPACING } from '@/constants/layout';
import { ORIGIN_NOTES, PAIRING_NOTES, WEEKLY_STORIES } from '@/content/stories';
import { getEdition } from '@/data/discover/schedule';
import { useStores, useToday } from '@/hooks/useStores';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';

import { CoverStory } from './CoverStory';
import { NoteCarousel } from './NoteCarousel';
import { StoryRow } from './StoryRow';

export function DiscoverScreen() {
  const { track } = useStores();
  const { cover, isFromArchive, archive } = getEdition(useToday());
  useFocusEffect(useCallback(() => track('discover_viewed', {}), [track]));

  const header = (
    <View style={styles.header}>
      {cover ? (
        <CoverStory story={cover} isFromArchive={isFromArchive} />
      ) : (
        <Notice
          icon="calendar-outline"
          message={t('discover.firstStory', {
            date: formatDate(WEEKLY_STORIES[0].weekStart, 'dayYear'),
          })}
        />
      )}
      <Section title={t('discover.originNotes')} hint={t('discover.originHint')}>
        <NoteCarousel notes={ORIGIN_NOTES} />
      </Section>
      <Section title={t('discover.pairingNotes')} hint={t('discover.pairingHint')}>
        <NoteCarousel notes={PAIRING_NOTES} />
      </Section>
      <Section title={t('discover.archive')} />
    </View>
  );

  return (
    <Screen title={t('common.tabs.discover')} kind="tab">
      <VirtualList
        data={archive}
        renderItem={({ item }) => <StoryRow story={item} />}
        // Each illustration is drawn on first use, and the header fills the first screen.
        initialNumToRender={2}
        windowSize={5}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Text variant="quote" color="textMuted" style={styles.emptyArchive}>
            {t('discover.archiveEmpty')}
          </Text>
        }
        scrollResetKey={cover?.id ?? ''}
        testID="discover-list"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xl, paddingTop: SPACING.lg },
  emptyArchive: { marginTop: SPACING.md },
});
