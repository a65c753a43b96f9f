import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StyleThumbnail } from '@/components/art/StyleThumbnail';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { FAMILIES_BY_ID } from '@/content/families';
import type { Style } from '@/content/types';
import { groupEntriesByStyle } from '@/data/journal/entriesByStyle';
import { openStyle, type StyleViewSource } from '@/hooks/navigation';
import { useCompareStore, useJournalStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { useToggleCompare } from '@/hooks/useToggleCompare';
import { t } from '@/i18n';

import { BookmarkButton } from './BookmarkButton';

type StyleCardProps = {
  beerStyle: Style;
  source: StyleViewSource;
  /** Follows the family name above the title. Defaults to the origin. */
  caption?: string;
  children: ReactNode;
};

/** A style's picture, name, tasted mark and bookmark above `children`. It opens Style detail. */
export function StyleCard({
  beerStyle,
  source,
  caption = beerStyle.originCountry,
  children,
}: StyleCardProps) {
  const { colors } = useTheme();
  const toggleCompare = useToggleCompare();
  // Only the Styles tab shows the compare tray.
  const isInList = source === 'list';
  const isCompared = useCompareStore((state) => isInList && state.styleIds.includes(beerStyle.id));
  const isTasted = useJournalStore((state) => groupEntriesByStyle(state.entries).has(beerStyle.id));

  const compareProps = isInList && {
    onLongPress: () => toggleCompare(beerStyle.id),
    accessibilityActions: [
      {
        name: 'compare',
        label: t(isCompared ? 'styles.detail.removeFromCompare' : 'styles.detail.addToCompare'),
      },
    ],
    onAccessibilityAction: () => toggleCompare(beerStyle.id),
  };

  return (
    <View>
      <TouchableCard
        testID={`${isInList ? 'style' : source}-card-${beerStyle.id}`}
        onPress={() => openStyle(beerStyle.id, source)}
        style={[styles.card, isCompared && { borderColor: colors.action }]}
        {...compareProps}
      >
        <StyleThumbnail beerStyle={beerStyle} width={64} height={84} />
        <View style={styles.body}>
          <View style={styles.header}>
            <Text variant="label" familyId={beerStyle.familyId}>
              {`${FAMILIES_BY_ID[beerStyle.familyId].name} · ${caption}`}
            </Text>
            <View style={styles.titleRow}>
              <Text variant="cardTitle" style={styles.title}>
                {beerStyle.name}
              </Text>
              {isTasted && (
                <View style={styles.tastedMark}>
                  <Icon name="checkmark-circle" size={14} />
                  <Text variant="meta" color="action">
                    {t('styles.tasted')}
                  </Text>
                </View>
              )}
            </View>
          </View>
          {children}
        </View>
      </TouchableCard>
      <BookmarkButton beerStyle={beerStyle} style={styles.bookmark} />
    </View>
  );
}

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    padding: SPACING.md - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
  body: { flex: 1, gap: SPACING.xxs, justifyContent: 'center' },
  header: { paddingRight: MIN_TOUCH_SIZE - SPACING.xl },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexShrink: 1 },
  tastedMark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  bookmark: { position: 'absolute', top: SPACING.xs, right: 0 },
});
