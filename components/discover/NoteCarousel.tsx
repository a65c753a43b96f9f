import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { Illustration } from '@/components/art/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import type { Story } from '@/content/stories';

import { openStory } from './openStory';

const BASE_CARD_WIDTH = 160;
/** Cards widen with the system's text size, up to what a 320-point screen can show. */
const MAX_CARD_WIDTH = 280;

export function NoteCarousel({ notes }: { notes: readonly Story[] }) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = Math.min(BASE_CARD_WIDTH * Math.max(fontScale, 1), MAX_CARD_WIDTH);

  return (
    <FlatList
      horizontal
      data={notes}
      // Each illustration is drawn on first use, so only the cards near the viewport are mounted.
      initialNumToRender={Math.ceil(windowWidth / width)}
      maxToRenderPerBatch={2}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: note }) => (
        <Touchable
          testID={`note-card-${note.id}`}
          onPress={() => openStory(note.id)}
          style={[styles.card, { width }]}
        >
          <Illustration imageKey={note.imageKey} style={styles.illustration} />
          {note.kind === 'origin' && (
            <Text variant="label" color="textMuted">
              {note.origin}
            </Text>
          )}
          <Text variant="cardTitle" style={styles.title}>
            {note.title}
          </Text>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // Cancels the screen's gutter, so that the cards scroll to its edges.
  list: { marginHorizontal: -SPACING.lg, marginTop: SPACING.xs },
  content: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  card: { justifyContent: 'flex-start', marginRight: SPACING.md },
  title: { fontSize: 16, lineHeight: 21 },
  illustration: {
    width: '100%',
    aspectRatio: 1.6,
    marginBottom: SPACING.sm,
    borderRadius: RADII.field,
  },
});
