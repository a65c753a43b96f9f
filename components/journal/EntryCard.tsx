import { StyleSheet, View } from 'react-native';

import { StyleThumbnail } from '@/components/art/StyleThumbnail';
import { TouchableCard } from '@/components/ui/Card';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import type { TouchableProps } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { findStyle } from '@/data/catalog';
import type { TastingEntry } from '@/data/journal/types';
import { truncateCodePoints } from '@/data/text';
import { useToday } from '@/hooks/useStores';
import { t } from '@/i18n';
import { formatRating, formatRelativeDate } from '@/i18n/format';

/** More than fits on one line, and far less text to lay out than a full note. */
const NOTE_EXCERPT_LENGTH = 140;

export function EntryCard({ entry, ...touchableProps }: TouchableProps & { entry: TastingEntry }) {
  const today = useToday();
  const beerStyle = findStyle(entry.styleId);
  const dateText = formatRelativeDate(entry.date, today);
  const noteExcerpt = truncateCodePoints(entry.note, NOTE_EXCERPT_LENGTH).replace(/\s+/g, ' ');
  const label = [
    entry.beerName,
    entry.brewery,
    beerStyle?.name,
    formatRating(entry.rating),
    dateText,
    noteExcerpt,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <TouchableCard aria-label={label} style={styles.card} {...touchableProps}>
      <StyleThumbnail beerStyle={beerStyle} width={60} height={76} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="cardTitle" style={styles.name}>
            {entry.beerName}
          </Text>
          {entry.rating !== null && (
            <Text variant="cardTitle" color="action">
              {entry.rating.toFixed(1)}
            </Text>
          )}
        </View>
        {(entry.brewery !== '' || beerStyle) && (
          <Text variant="meta" color="textMuted" numberOfLines={2}>
            {entry.brewery !== '' && beerStyle ? `${entry.brewery} · ` : entry.brewery}
            {beerStyle && (
              <Text variant="metaStrong" familyId={beerStyle.familyId}>
                {beerStyle.name}
              </Text>
            )}
          </Text>
        )}
        <View style={styles.ratingRow}>
          {entry.rating !== null && <Stars rating={entry.rating} size={16} />}
          <Text variant="meta" color="textMuted">
            {entry.rating === null ? `${t('common.rating.none')} · ${dateText}` : dateText}
          </Text>
        </View>
        {noteExcerpt !== '' && (
          <Text variant="smallQuote" color="textMuted" numberOfLines={1}>
            {`“${noteExcerpt}”`}
          </Text>
        )}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, gap: SPACING.xxs },
  titleRow: { flexDirection: 'row', gap: SPACING.sm },
  name: { flex: 1 },
  ratingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
