import { StyleSheet } from 'react-native';

import { FAMILIES_BY_ID } from '@/content/families';
import type { Style } from '@/content/types';
import { mixColors } from '@/data/beerColor';
import { useTheme } from '@/hooks/useTheme';

import { drawGlassDocument } from './glass/drawGlass';
import { SvgImage } from './SvgImage';

type StyleThumbnailProps = { beerStyle: Style | undefined; width: number; height: number };

const TINT_RATIOS = { light: 0.3, dark: 0.22 };

export function StyleThumbnail({ beerStyle, width, height }: StyleThumbnailProps) {
  const { scheme, colors, getFamilyColor } = useTheme();
  // The light theme's family colors are too dark to keep their hue in a pale tint.
  const tint = beerStyle
    ? mixColors(
        getFamilyColor(beerStyle.familyId),
        FAMILIES_BY_ID[beerStyle.familyId].darkColorHex,
        0.5,
      )
    : colors.outline;
  const backgroundColor = mixColors(colors.field, tint, TINT_RATIOS[scheme]);
  return (
    <SvgImage
      cacheKey={`thumbnail/${beerStyle?.id ?? 'empty'}/${scheme}`}
      drawMarkup={() => drawGlassDocument(beerStyle, 88, 124, { scheme, outlineWidth: 1.2 })}
      contentFit="contain"
      style={[styles.tile, { width, height, backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: 12 },
});
