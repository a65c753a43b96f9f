import { StyleSheet, View } from 'react-native';

import { drawGlass } from '@/components/art/glass/drawGlass';
import { GLASS_HEIGHT, GLASS_SHAPES, traceProfile } from '@/components/art/glass/glassShapes';
import { drawDocument, drawGroup, fillPath } from '@/components/art/svg';
import { SvgImage } from '@/components/art/SvgImage';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { FAMILIES_BY_ID, type FamilyId } from '@/content/families';
import type { Style } from '@/content/types';
import { getFamilyStyles } from '@/data/catalog';
import { countTastedStyles, type RatingTotals } from '@/data/passport/ratings';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

/** The families in order, in rows that hold about the same number of styles. */
const SHELF_ROWS: readonly (readonly FamilyId[])[] = [
  ['lager'],
  ['wheat', 'pale-ale', 'ipa'],
  ['amber-brown', 'porter-stout'],
  ['abbey-farmhouse', 'sour-wild'],
];

// The size of one glass's document, in glass units.
const CELL_WIDTH = 68;
const CELL_HEIGHT = 106;
const HANDLE_OFFSET = 8.5;

function drawSilhouette({ glass }: Style, color: string): string {
  const { bowl, base, handlePath } = GLASS_SHAPES[glass];
  return drawGroup(
    { y: -GLASS_HEIGHT },
    fillPath(color, traceProfile(bowl)),
    fillPath(color, traceProfile(base)),
    handlePath ? fillPath(color, handlePath) : '',
  );
}

function ShelfGlass({ beerStyle, isTasted }: { beerStyle: Style; isTasted: boolean }) {
  const { scheme, colors } = useTheme();

  function drawMarkup() {
    const x = CELL_WIDTH / 2 - (GLASS_SHAPES[beerStyle.glass].handlePath ? HANDLE_OFFSET : 0);
    const glass = isTasted
      ? drawGlass(beerStyle, { scheme, outlineWidth: 2 })
      : drawSilhouette(beerStyle, colors.track);
    return drawDocument(CELL_WIDTH, CELL_HEIGHT, drawGroup({ x, y: CELL_HEIGHT }, glass));
  }

  return (
    <View style={styles.cell}>
      <SvgImage
        cacheKey={`shelf/${isTasted ? beerStyle.id : `empty-${beerStyle.glass}`}/${scheme}`}
        drawMarkup={drawMarkup}
        contentFit="contain"
        style={styles.glass}
      />
    </View>
  );
}

function FamilyShelf({ familyId, totals }: { familyId: FamilyId; totals: RatingTotals }) {
  const { getFamilyColor } = useTheme();
  const family = FAMILIES_BY_ID[familyId].name;
  const familyStyles = getFamilyStyles(familyId);
  const count = countTastedStyles(totals, familyStyles);

  return (
    <View
      accessible
      role="img"
      aria-label={t('passport.palate.shelf', { family, count, total: familyStyles.length })}
      style={{ flex: familyStyles.length }}
    >
      <View style={styles.glasses}>
        {familyStyles.map((beerStyle) => (
          <ShelfGlass
            key={beerStyle.id}
            beerStyle={beerStyle}
            isTasted={totals.has(beerStyle.id)}
          />
        ))}
      </View>
      <View style={[styles.board, { backgroundColor: getFamilyColor(familyId) }]} />
      <Text variant="tabLabel" familyId={familyId} centered>
        {family}
      </Text>
    </View>
  );
}

/** Every style in its own glass: poured if it has been tasted, and a silhouette otherwise. */
export function StyleShelves({ totals }: { totals: RatingTotals }) {
  return SHELF_ROWS.map((familyIds) => (
    <View key={familyIds[0]} style={styles.row}>
      {familyIds.map((familyId) => (
        <FamilyShelf key={familyId} familyId={familyId} totals={totals} />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  glasses: { flexDirection: 'row' },
  cell: { flex: 1 },
  glass: { width: '100%', aspectRatio: CELL_WIDTH / CELL_HEIGHT },
  board: { height: 3, marginBottom: SPACING.xs, borderRadius: RADII.pill },
});
