import { FAMILIES_BY_ID, type FamilyId } from '@/content/families';
import type { Palette } from '@/constants/palette';
import { mixColors } from '@/data/beerColor';

import { drawDocument, drawGroup, fillPath, scatterShapes, strokePath, traceGrid } from '../svg';
import { STAMP_DESIGNS } from './stampDesigns';
import { drawText, type StampColors } from './stampParts';

type StampOptions = {
  /** Null draws the stamp locked. */
  dateLabel: string | null;
  inkColor: string;
  palette: Palette;
  fontFamily: string;
};

function getEarnedColors(palette: Palette, ink: string): StampColors {
  const paper = mixColors(palette.field, ink, 0.08);
  return { ink, paper, name: ink, banner: ink, onBanner: paper };
}

function getLockedColors({ field, outline, textMuted }: Palette): StampColors {
  return {
    ink: mixColors(field, outline, 0.36),
    paper: field,
    name: textMuted,
    banner: mixColors(field, outline, 0.14),
    onBanner: textMuted,
  };
}

/** Draws flecks of `paper` where the ink did not take. */
function drawInkWear(paper: string): string {
  const traceFleck = (x: number, y: number, size: number) =>
    `M${x + size * 14} ${y}l${size * size * 2} ${-size}`;
  return (
    strokePath(paper, 0.8, scatterShapes(170, [-80, -68, 140, 136], traceFleck), 0.7) +
    strokePath(paper, 9, 'M-62 -18L14 -72M-52 62L68 -22', 0.1)
  );
}

export function drawStamp(
  familyId: FamilyId,
  { dateLabel, inkColor, palette, fontFamily }: StampOptions,
): string {
  const family = FAMILIES_BY_ID[familyId];
  const { angle, outlinePath, dateY, drawFace } = STAMP_DESIGNS[family.stampImageKey];
  const isLocked = dateLabel === null;
  const colors = isLocked ? getLockedColors(palette) : getEarnedColors(palette, inkColor);
  const outline = isLocked
    ? `<g stroke-dasharray="5 6">${strokePath(palette.outline, 1.8, outlinePath)}</g>`
    : strokePath(colors.ink, 3.6, outlinePath);
  const date = isLocked
    ? strokePath(colors.ink, 1.6, traceGrid('h18', -34, dateY - 4, 3, 25))
    : drawText(dateLabel, dateY, 16, colors.ink);

  const stamp = drawGroup(
    isLocked ? { x: 100, y: 100, scale: 0.96 } : { x: 100, y: 100, angle },
    fillPath(colors.paper, outlinePath),
    outline,
    ...drawFace(colors, family.name.toUpperCase()),
    isLocked ? '' : drawInkWear(colors.paper),
    date,
  );
  return drawDocument(200, 200, `<g font-family="${fontFamily}">${stamp}</g>`);
}
