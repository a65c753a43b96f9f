import { StyleSheet, View } from 'react-native';

import { StyleThumbnail } from '@/components/art/StyleThumbnail';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import type { Style } from '@/content/types';
import { openStyle } from '@/hooks/navigation';
import { useTheme } from '@/hooks/useTheme';
import { useToggleCompare } from '@/hooks/useToggleCompare';
import { t } from '@/i18n';

import { COLUMN_GAP, type ColumnLayout } from './useColumnLayout';

const THUMBNAIL_HEIGHT = 104;

type HeaderProps = { beerStyles: readonly Style[]; layout: ColumnLayout };

/** Each style's glass with its remove button, and an empty slot beside a single style. */
export function ColumnThumbnails({ beerStyles, layout, onAdd }: HeaderProps & { onAdd(): void }) {
  const { colors } = useTheme();
  const toggleCompare = useToggleCompare();

  return (
    <View style={[styles.columns, { paddingHorizontal: layout.rowPadding }]}>
      {beerStyles.map((beerStyle) => (
        <View key={beerStyle.id}>
          <StyleThumbnail
            beerStyle={beerStyle}
            width={layout.columnWidth}
            height={THUMBNAIL_HEIGHT}
          />
          <IconButton
            icon="close"
            size={18}
            color="text"
            label={t('compare.remove', { name: beerStyle.name })}
            onPress={() => toggleCompare(beerStyle.id)}
            style={styles.removeButton}
          />
        </View>
      ))}
      {beerStyles.length === 1 && (
        <Touchable onPress={onAdd} style={[styles.emptySlot, { borderColor: colors.outline }]}>
          <Icon name="add" size={26} />
          <Text variant="metaStrong" color="action" centered>
            {t('compare.addAnother')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function ColumnNames({ beerStyles, layout }: HeaderProps) {
  const { colors } = useTheme();
  const { isStacked, nameFontSize, rowPadding } = layout;

  return (
    <View
      style={[
        !isStacked && styles.columns,
        { paddingHorizontal: rowPadding, backgroundColor: colors.page },
      ]}
    >
      {beerStyles.map(({ id, name }) => (
        <Touchable
          key={id}
          testID={`compare-column-${id}`}
          onPress={() => openStyle(id, 'compare')}
          style={[styles.name, !isStacked && { width: layout.columnWidth }]}
        >
          <Text
            variant="cardTitle"
            centered={!isStacked}
            style={{ fontSize: nameFontSize, lineHeight: nameFontSize + SPACING.xs }}
          >
            {name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: COLUMN_GAP },
  // The icon sits in the corner of its touch target, clear of the glass.
  removeButton: {
    position: 'absolute',
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: SPACING.xs,
  },
  emptySlot: {
    flex: 1,
    alignItems: 'center',
    padding: SPACING.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.field,
  },
  name: { paddingVertical: SPACING.xs },
});
