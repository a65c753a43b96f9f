import { drawHopCone } from '../drawBrandMark';
import { drawGrainEar, traceFir, traceWaves } from '../motifs';
import {
  drawGroup,
  drawSymmetric,
  fillPath,
  strokePath,
  traceCircle,
  traceEllipse,
  traceGrid,
} from '../svg';
import { traceRays, traceSparkle, type StampColors } from './stampParts';

/** Fills a shape with ink and clears a margin around it, so that it stands off what lies behind. */
function drawSolid({ ink, paper }: StampColors, pathData: string): string {
  return strokePath(paper, 4.5, pathData) + fillPath(ink, pathData);
}

function drawHollow({ ink, paper }: StampColors, pathData: string): string {
  return fillPath(paper, pathData) + strokePath(ink, 2.2, pathData);
}

export function drawAlpsMotif(colors: StampColors): string {
  const { ink } = colors;
  return [
    strokePath(ink, 0.9, traceRays(26, 54, 35, 170)),
    drawHollow(colors, 'M-56 14L-34 -19L-24 -8L-2 -44L19 -13L31 -25L57 12L52 28H-52Z'),
    fillPath(
      ink,
      'M-2 -44L19 -13L32 12L16 0L13 -12L6 -8L4 -22L-3 -26L0 -33ZM31 -25L57 12L43 3L38 -6L33 -5ZM-34 -19L-24 -8L-16 8L-28 -1L-34 0L-32 -9Z',
    ),
    strokePath(ink, 1.3, 'M-15 -22l6 5l3 -7l5 8M-41 -8l4 3l3 -4'),
    strokePath(
      ink,
      0.9,
      'M2 -10l-9 13M5 -6l-11 16M9 -5l-13 19M12 -2l-13 19M15 1l-12 18M19 3l-11 16M23 5l-9 14M27 8l-7 10M-32 2l-7 10M-28 2l-8 12M-24 4l-8 11M-20 6l-7 10',
    ),
    drawSolid(
      colors,
      traceFir(-43, 30, 27) +
        traceFir(-28, 30, 20) +
        traceFir(-16, 30, 14) +
        traceFir(42, 30, 26) +
        traceFir(28, 30, 17),
    ),
  ].join('');
}

export function drawSheafMotif(colors: StampColors): string {
  const { ink } = colors;
  return [
    drawGroup({ y: 22, scale: 1.12 }, drawGrainEar(ink)),
    drawSymmetric(
      drawGroup({ x: 2, y: 22, angle: 27 }, drawGrainEar(ink)),
      drawGroup({ x: 4, y: 22, angle: 56, scale: 0.76 }, drawGrainEar(ink)),
      fillPath(ink, traceSparkle(20, -62, 5) + traceSparkle(48, -29, 4)),
    ),
    drawSolid(colors, 'M-9 6h18v5h-18Z'),
  ].join('');
}

export function drawCaskMotif(colors: StampColors): string {
  const { ink, paper } = colors;
  return [
    drawSymmetric(drawGroup({ x: 34, y: 38, angle: 14, scale: 0.86 }, drawGrainEar(ink))),
    drawHollow(colors, 'M-22 -28Q-36 4 -22 35Q0 42 22 35Q36 4 22 -28Z'),
    drawSymmetric(strokePath(ink, 1.1, 'M5 -24Q7 6 5 38M14 -25Q22 5 14 37')),
    strokePath(ink, 0.8, traceGrid('l8 -2', 20, -4, 1, 0, 8, 2.8)),
    fillPath(
      ink,
      'M-26 -17Q0 -9 26 -17L28 -10Q0 -2 -28 -10ZM-28 16Q0 24 28 16L26 23Q0 31 -26 23Z' +
        traceCircle(0, 7, 3.6),
    ),
    fillPath(
      paper,
      [-17, 0, 17]
        .map((x) => traceCircle(x, x ? -11 : -9.5, 1.1) + traceCircle(x, x ? 22 : 23.5, 1.1))
        .join(''),
    ),
    drawHollow(colors, traceEllipse(0, -28, 22, 6)),
    strokePath(ink, 0.9, 'M-14 -26l9 -5M-4 -25l10 -6M7 -25l8 -5M-54 41h26M28 41h26'),
  ].join('');
}

export function drawHopMotif(colors: StampColors): string {
  const { ink, paper } = colors;
  return [
    drawGroup({ y: -26 }, strokePath(ink, 0.9, traceRays(38, 49, 15, 96))),
    drawSymmetric(
      drawGroup(
        { x: 31, y: -23, angle: 88, scale: 0.86 },
        fillPath(
          ink,
          'M0 0Q-9 6 -18 -2l3 -2l-7 -5l4 -1l-5 -10l13 2l-2 -7l4 1l0 -7l3 1L0 -39l5 9l3 -1l0 7l4 -1l-2 7l13 -2l-5 10l4 1l-7 5l3 2Q9 6 0 0Z',
        ),
        strokePath(paper, 1.2, 'M0 0V-30M0 -3L-16 -15M0 -3L16 -15M0 -15l-5 -6M0 -15l5 -6'),
      ),
      strokePath(ink, 1.5, 'M32 -23Q24 -20 25 -8C26 6 44 12 52 5C57 -1 49 -5 46 0'),
    ),
    drawGroup({ y: -26, scale: 0.95 }, drawHopCone(ink)),
  ].join('');
}

export function drawAcornMotif(colors: StampColors): string {
  const { ink, paper } = colors;
  return [
    drawSymmetric(
      drawGroup(
        { x: 14, y: 31, angle: 40, scale: 1.08 },
        drawSymmetric(
          fillPath(
            ink,
            'M-0.3 -6C9 -8 13 -17 6 -19C17 -22 18 -33 8 -32C18 -39 15 -48 6 -45C9 -54 4 -61 -0.3 -61Z',
          ),
          strokePath(paper, 1, 'M0 -9V-54M0 -19l9 -8M0 -32l8 -9M0 -10l5 -4'),
        ),
        strokePath(ink, 2, 'M0 -7Q0 4 -6 10'),
      ),
      fillPath(ink, traceSparkle(26, -26, 5)),
    ),
    drawHollow(colors, 'M-15 -4C-17 14 -8 23 0 28C8 23 17 14 15 -4Z'),
    strokePath(ink, 0.9, 'M11 2Q11 13 4 21M7.5 2Q8 10 4 16M4 2v8M-10 3q0 7 3 11'),
    drawSolid(
      colors,
      'M-19 -3C-21 -16 -10 -22 -2 -22Q-2 -28 3 -32l3 3Q2 -26 2 -22C10 -22 21 -16 19 -3Q0 1 -19 -3Z',
    ),
    strokePath(
      paper,
      0.9,
      'M-16 -11l8 8M-11 -16l12 13M-4 -19l14 15M5 -19l11 12M16 -11l-8 8M11 -16l-12 13M4 -19l-14 15M-5 -19l-11 12',
    ),
  ].join('');
}

export function drawAnchorMotif(colors: StampColors): string {
  const { ink, paper } = colors;
  const ropePath = 'M5 -37C30 -34 24 -14 2 -9S-18 8 4 8';
  return [
    strokePath(ink, 0.9, traceRays(30, 49, 33, 180)),
    strokePath(
      ink,
      1.2,
      traceWaves(-48, 10, 8) +
        traceWaves(-48, 17, 8) +
        traceWaves(-48, 24, 8) +
        traceWaves(-36, 31, 6),
    ),
    strokePath(paper, 6, ropePath) + strokePath(ink, 2, ropePath),
    drawSolid(
      colors,
      `${traceCircle(0, -40, 8)}M-3 -34H3V-27H17l2 -2h3v9h-3l-2 -2H3L4.5 20Q20 19 26 6L20 5L34 -8L37 11L32 8Q25 27 7 30L0 36L-7 30Q-25 27 -32 8L-37 11L-34 -8L-20 5L-26 6Q-20 19 -4.5 20L-3 -22H-17l-2 2h-3v-9h3l2 2H-3Z`,
    ),
    fillPath(paper, traceCircle(0, -40, 3.8)),
    strokePath(paper, 0.9, 'M0 -18V22M-27 11Q-20 24 -5 25M27 11Q20 24 5 25'),
  ].join('');
}

export function drawAbbeyMotif(colors: StampColors): string {
  const { ink, paper } = colors;
  return [
    drawGroup({ y: -18 }, strokePath(ink, 0.9, traceRays(28, 50, 27, 170))),
    drawSymmetric(
      drawHollow(colors, 'M18 -12L42 1V20H18Z'),
      fillPath(
        ink,
        'M18 -18L46 0v3L18 -6ZM24 16v-8l2.5 -4l2.5 4v8ZM33 16v-7l2.5 -3l2.5 3v7ZM52 20C45 14 50 -2 53 -9C56 -2 61 14 54 20Z',
      ),
    ),
    drawHollow(colors, 'M-18 20V-30L0 -50L18 -30V20Z'),
    drawSymmetric(drawSolid(colors, 'M16 21V-33l3.5 -13l3.5 13V21Z')),
    drawSolid(colors, 'M-1.5 -52v-9h-5v-3h5v-6h3v6h5v3h-5v9Z'),
    fillPath(ink, `${traceCircle(0, -22, 11)}M-8 20V7Q-8 -1 0 -5Q8 -1 8 7V20Z`),
    drawGroup({ y: -22 }, strokePath(paper, 1.2, traceRays(3, 9, 17, 360) + traceCircle(0, 0, 3))),
    strokePath(paper, 1, 'M0 0V20'),
  ].join('');
}

export function drawCherryMotif(colors: StampColors): string {
  const { ink, paper } = colors;
  return [
    strokePath(ink, 2.4, 'M-16 2Q-12 -22 3 -38Q6 -16 17 4M-2 -41l9 4'),
    fillPath(ink, 'M6 -36Q30 -42 41 -17Q15 -12 6 -36ZM-2 -36Q-22 -42 -35 -24Q-13 -18 -2 -36Z'),
    strokePath(
      paper,
      1,
      'M10 -34Q24 -30 36 -20M18 -31l2 8M25 -27l2 7M19 -31l8 -2M-7 -34L-29 -26M-15 -31l-3 6M-16 -31l-6 -3',
    ),
    drawHollow(colors, 'M17 3C28 -5 39 8 33 21C28 33 8 33 3 21C-2 8 7 -3 17 3Z'),
    strokePath(ink, 0.9, 'M30 9Q32 24 16 27M27 10Q28 21 16 24M24 12Q24 19 17 21'),
    drawSolid(colors, 'M-16 0C-5 -7 6 6 0 19C-5 32 -27 32 -32 19C-38 5 -27 -7 -16 0Z'),
    strokePath(paper, 2.2, 'M-28 13Q-29 6 -23 4'),
    strokePath(
      ink,
      1.1,
      traceCircle(-42, -8, 3.5) +
        traceCircle(-44, 6, 2) +
        traceCircle(-31, -13, 1.6) +
        traceCircle(43, -3, 3) +
        traceCircle(44, 11, 1.8) +
        traceCircle(31, -8, 1.5),
    ),
  ].join('');
}
