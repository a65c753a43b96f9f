import { memo } from 'react';

import { drawHopCone } from '@/components/art/drawBrandMark';
import { InlineSvg } from '@/components/art/InlineSvg';
import { drawArcText, traceSparkle } from '@/components/art/stamps/stampParts';
import {
  drawDocument,
  drawGroup,
  fillPath,
  formatPolarPoint,
  repeatShape,
  strokePath,
  traceCircle,
  traceScallopedCircle,
} from '@/components/art/svg';
import type { Palette } from '@/constants/palette';
import { FONT_FAMILIES } from '@/constants/typography';
import { mixColors } from '@/data/beerColor';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

/** Traces a ring of overlapping loops that start at `innerRadius`. */
function traceRosette(innerRadius: number, controlRadius: number, loopCount: number): string {
  return repeatShape(loopCount, (index) => {
    const angle = (index * 360) / loopCount;
    return `M${formatPolarPoint(innerRadius, angle - 32)}Q${formatPolarPoint(controlRadius, angle)} ${formatPolarPoint(innerRadius, angle + 32)}`;
  });
}

function drawWatermark({ rule, field }: Palette): string {
  return drawGroup(
    { x: 100, y: 100 },
    fillPath(field, traceCircle(0, 0, 74)),
    strokePath(rule, 0.8, traceRosette(42, 118, 36), 0.6),
    strokePath(rule, 1, traceCircle(0, 0, 42) + traceCircle(0, 0, 38), 0.6),
    drawGroup({ scale: 0.72 }, drawHopCone(mixColors(field, rule, 0.6))),
  );
}

function drawFoilSeal({ rule, banner, onBanner }: Palette): string {
  const foil = mixColors(rule, onBanner, 0.25);
  const sheenPath = repeatShape(
    2,
    (index) =>
      `M0 0L${formatPolarPoint(82, index * 180 + 25)}A82 82 0 0 1 ${formatPolarPoint(82, index * 180 + 65)}Z`,
  );
  const textOptions = { fontSize: 19, tracking: 0.1 };
  return drawGroup(
    { x: 100, y: 100, angle: -8 },
    fillPath(rule, traceScallopedCircle(89, 5, 32)),
    fillPath(foil, traceCircle(0, 0, 82)),
    fillPath(onBanner, sheenPath, 0.25),
    strokePath(banner, 1.4, traceCircle(0, 0, 82) + traceCircle(0, 0, 52)),
    fillPath(banner, traceCircle(0, 0, 48) + traceSparkle(-66, -10, 7) + traceSparkle(66, -10, 7)),
    drawGroup({ scale: 0.92 }, drawHopCone(foil)),
    drawArcText(t('passport.seal.top'), banner, { ...textOptions, radius: 61 }),
    drawArcText(t('passport.seal.bottom'), banner, { ...textOptions, radius: -73.5 }),
  );
}

type PageSealProps = { size: number; variant: 'watermark' | 'foil' };

/** The emblem at the center of the page. The foil seal covers the watermark on a complete page. */
export const PageSeal = memo(function PageSeal({ size, variant }: PageSealProps) {
  const { colors } = useTheme();
  const emblem = variant === 'foil' ? drawFoilSeal(colors) : drawWatermark(colors);
  const markup = drawDocument(200, 200, `<g font-family="${FONT_FAMILIES.heading}">${emblem}</g>`);
  return <InlineSvg markup={markup} size={size} />;
});
