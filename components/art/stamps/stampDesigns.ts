import type { FamilyId } from '@/content/families';

import { traceWaves } from '../motifs';
import {
  drawGroup,
  drawSymmetric,
  fillPath,
  formatPolarPoint,
  repeatShape,
  strokePath,
  traceCircle,
  traceEllipse,
  traceGrid,
  traceScallopedCircle,
} from '../svg';
import {
  drawAbbeyMotif,
  drawAcornMotif,
  drawAlpsMotif,
  drawAnchorMotif,
  drawCaskMotif,
  drawCherryMotif,
  drawHopMotif,
  drawSheafMotif,
} from './stampMotifs';
import { drawArcText, drawText, traceSparkle, type StampColors } from './stampParts';

/** Coordinates are centered on the origin and reach at most 96 from it on either axis. */
type StampDesign = {
  angle: number;
  outlinePath: string;
  dateY: number;
  drawFace(colors: StampColors, familyName: string): string[];
};

function tracePolygon(sideCount: number, radius: number, startAngle: number): string {
  return `${repeatShape(sideCount, (index) => `${index ? 'L' : 'M'}${formatPolarPoint(radius, startAngle + (index * 360) / sideCount)}`)}Z`;
}

function drawDatePlate({ ink, paper }: StampColors, top: number): string {
  const platePath = `M-56 ${top}H56l7 11.500l-7 11.500H-56l-7 -11.500Z`;
  return fillPath(paper, platePath) + strokePath(ink, 1.8, platePath);
}

const PERFORATED_OUTLINE = [
  'M-77 -84',
  'h3.500a3.5 3.5 0 0 0 7 0h3.5'.repeat(11),
  'v3.500a3.5 3.5 0 0 0 0 7v3.5'.repeat(12),
  'h-3.500a3.5 3.5 0 0 0 -7 0h-3.5'.repeat(11),
  'v-3.500a3.5 3.5 0 0 0 0 -7v-3.5'.repeat(12),
  'Z',
].join('');

export const STAMP_DESIGNS: Record<FamilyId, StampDesign> = {
  lager: {
    angle: -8,
    outlinePath: traceCircle(0, 0, 94),
    dateY: 46,
    drawFace: (colors, familyName) => [
      strokePath(colors.ink, 1.2, traceCircle(0, 0, 88) + traceCircle(0, 0, 58)),
      drawAlpsMotif(colors),
      drawArcText(familyName, colors.name, { radius: 64.5, fontSize: 25, tracking: 0.16 }),
      drawSymmetric(
        fillPath(
          colors.ink,
          traceSparkle(72, -12, 9) + traceSparkle(65, -33, 5) + traceSparkle(72, 10, 5),
        ),
      ),
      drawDatePlate(colors, 29),
      drawArcText('COLD CELLARED', colors.ink, { radius: -79, fontSize: 11.5, tracking: 0.14 }),
    ],
  },
  wheat: {
    angle: 6,
    outlinePath: traceEllipse(0, 0, 79, 95),
    dateY: 60,
    drawFace: (colors, familyName) => [
      fillPath(
        colors.ink,
        repeatShape(72, (index) =>
          traceCircle(
            72 * Math.sin((index * Math.PI) / 36),
            88 * Math.cos((index * Math.PI) / 36),
            1.5,
          ),
        ),
      ),
      drawGroup({ y: -5 }, drawSheafMotif(colors)),
      fillPath(colors.banner, 'M-92 14H92l-8 14l8 14H-92l8 -14Z'),
      strokePath(colors.paper, 0.9, 'M-84 17H84M-84 39H84'),
      drawSymmetric(fillPath(colors.paper, traceSparkle(62, 28, 7))),
      drawText(familyName, 36, 24, colors.onBanner),
      drawSymmetric(fillPath(colors.ink, 'M2 76q5 -10 20 -7q-7 10 -20 7Z')),
    ],
  },
  'pale-ale': {
    angle: -5,
    outlinePath: PERFORATED_OUTLINE,
    dateY: 66,
    drawFace: (colors, familyName) => [
      fillPath(colors.banner, 'M-66 -73H66V-42H-66Z'),
      strokePath(colors.ink, 1.5, 'M-66 -73H66V73H-66ZM-66 48H66'),
      strokePath(colors.paper, 0.9, 'M-63 -70H63V-45H-63Z'),
      strokePath(colors.ink, 0.6, traceGrid('h124', -62, -38, 1, 0, 21, 4), 0.4),
      drawCaskMotif(colors),
      drawText(familyName, -49.5, 23, colors.onBanner),
      drawSymmetric(fillPath(colors.ink, traceSparkle(57, 60.5, 5))),
    ],
  },
  ipa: {
    angle: 7,
    outlinePath: tracePolygon(6, 97, 0),
    dateY: 58,
    drawFace: (colors, familyName) => [
      drawGroup({ y: -2 }, drawHopMotif(colors)),
      fillPath(colors.banner, 'M-77 13H77V41H-77Z'),
      strokePath(colors.ink, 1.2, tracePolygon(6, 89, 0)),
      drawSymmetric(
        strokePath(colors.paper, 1.2, 'M44 22H72M48 27H72M44 32H72'),
        fillPath(colors.paper, traceSparkle(37, 27, 6)),
      ),
      drawText(familyName, 36.5, 28, colors.onBanner),
      fillPath(
        colors.ink,
        traceSparkle(0, 73, 8) + traceCircle(-14, 70, 1.7) + traceCircle(14, 70, 1.7),
      ),
    ],
  },
  'amber-brown': {
    angle: -6,
    outlinePath: 'M0 -94Q36 -80 78 -86V10C78 58 42 80 0 96C-42 80 -78 58 -78 10V-86Q-36 -80 0 -94Z',
    dateY: 56,
    drawFace: (colors, familyName) => [
      fillPath(colors.banner, 'M0 -86.500Q34 -74 71 -78V-33H-71V-78Q-34 -74 0 -86.500Z'),
      strokePath(
        colors.ink,
        1.2,
        'M0 -86.500Q34 -74 71 -78V10C71 54 38 73 0 88.500C-38 73 -71 54 -71 10V-78Q-34 -74 0 -86.500ZM-71 -29.500H71',
      ),
      drawGroup({ y: 5, scale: 0.94 }, drawAcornMotif(colors)),
      drawTwoLineName(familyName, -58, 20, colors.onBanner),
      drawSymmetric(fillPath(colors.paper, traceSparkle(58, -54, 7))),
      fillPath(colors.ink, traceSparkle(0, 72, 8)),
      drawSymmetric(strokePath(colors.ink, 1.1, 'M10 71Q18 70 26 65')),
    ],
  },
  'porter-stout': {
    angle: 5,
    outlinePath: tracePolygon(8, 99, 22.5),
    dateY: 56,
    drawFace: (colors, familyName) => [
      strokePath(colors.ink, 1.2, tracePolygon(8, 92, 22.5)),
      strokePath(
        colors.ink,
        1.7,
        repeatShape(
          60,
          (index) => `M${formatPolarPoint(53, index * 6)}L${formatPolarPoint(56.5, index * 6 + 5)}`,
        ),
      ),
      drawAnchorMotif(colors),
      drawArcText(familyName, colors.name, { radius: 64, fontSize: 21, tracking: 0.07 }),
      drawSymmetric(fillPath(colors.ink, traceSparkle(68, 22, 7))),
      drawDatePlate(colors, 39),
      strokePath(colors.ink, 1.3, traceWaves(-30, 70, 5) + traceWaves(-18, 77, 3)),
    ],
  },
  'abbey-farmhouse': {
    angle: -4,
    outlinePath: 'M-76 90V-8C-76 -52 -40 -78 0 -96C40 -78 76 -52 76 -8V90Z',
    dateY: 77.5,
    drawFace: (colors, familyName) => [
      drawGroup({ y: -4 }, drawAbbeyMotif(colors)),
      fillPath(colors.banner, 'M-69 17H69V61H-69Z'),
      strokePath(colors.ink, 1.2, 'M-69 83V-8C-69 -48 -37 -71 0 -88C37 -71 69 -48 69 -8V83Z'),
      drawTwoLineName(familyName, 36, 19, colors.onBanner),
      drawSymmetric(
        fillPath(colors.paper, traceSparkle(55, 29.5, 6)),
        fillPath(colors.ink, traceCircle(58, 72, 2)),
      ),
    ],
  },
  'sour-wild': {
    angle: 9,
    outlinePath: traceScallopedCircle(88, 7, 21),
    dateY: 53,
    drawFace: (colors, familyName) => [
      strokePath(colors.ink, 1.2, traceCircle(0, 0, 82) + traceCircle(0, 0, 53)),
      drawCherryMotif(colors),
      drawArcText(familyName, colors.name, { radius: 60, fontSize: 22, tracking: 0.08 }),
      drawSymmetric(fillPath(colors.ink, traceSparkle(67, 4, 8) + traceCircle(64, 21, 2))),
      drawDatePlate(colors, 36),
      drawArcText('TART & DRY', colors.ink, { radius: -75, fontSize: 10.5, tracking: 0.12 }),
    ],
  },
};

/** Breaks `familyName` after its ampersand. */
function drawTwoLineName(familyName: string, y: number, fontSize: number, color: string): string {
  return familyName
    .replace('& ', '&\n')
    .split('\n')
    .map((line, index) => drawText(line, y + index * (fontSize - 1), fontSize, color))
    .join('');
}
