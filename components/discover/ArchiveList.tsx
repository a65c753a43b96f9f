import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useBottomClearance } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { Story } from '@/content/stories';
import { t } from '@/i18n';

import { StoryRow } from './StoryRow';

type ArchiveListProps = { stories: readonly Story[]; header: ReactElement };

/** Does not recycle rows as `VirtualList` does, so the focus order stays the reading order. */
export function ArchiveList({ stories, header }: ArchiveListProps) {
  const listRef = useRef<FlatList<Story>>(null);
  const paddingBottom = useBottomClearance();
  useScrollToTop(listRef);

  return (
    <FlatList
      ref={listRef}
      data={stories}
      renderItem={({ item }) => <StoryRow story={item} />}
      // Each illustration is drawn on first use, and the header fills the first screen.
      initialNumToRender={2}
      maxToRenderPerBatch={4}
      windowSize={5}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Text variant="quote" color="textMuted" style={styles.emptyText}>
          {t('discover.archiveEmpty')}
        </Text>
      }
      contentContainerStyle={{ padding: SPACING.lg, paddingBottom }}
      testID="discover-list"
    />
  );
}

const styles = StyleSheet.create({ emptyText: { marginTop: SPACING.md } });
