import { StyleSheet, View } from 'react-native';

import { StyleThumbnail } from '@/components/art/StyleThumbnail';
import { SPACING } from '@/constants/layout';
import type { StyleId } from '@/content/styleIds';
import { getStyle } from '@/data/catalog';

const FEATURED_STYLE_IDS: StyleId[] = ['german-pils', 'hazy-ipa', 'fruit-lambic', 'irish-stout'];

/** A decorative row of four contrasting styles. */
export function ThumbnailRow() {
  return (
    <View style={styles.row}>
      {FEATURED_STYLE_IDS.map((styleId) => (
        <StyleThumbnail key={styleId} beerStyle={getStyle(styleId)} width={64} height={88} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
});
