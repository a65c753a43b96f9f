import { drawLeaf, drawRoundFruit, GARNISHES } from '../scenes/garnishes';
import {
  drawGroup,
  fillPath,
  repeatShape,
  strokePath,
  traceCircle,
  traceEllipse,
  traceGrid,
  traceSpeckles,
} from '../svg';
import {
  CREAM,
  drawBoard,
  drawBowl,
  drawCopies,
  drawLemonWedge,
  drawPlate,
  HERB_GREEN,
  TOMATO_RED,
} from './dishParts';

function drawNigiri(color: string): string {
  return (
    fillPath(CREAM, 'M-13 0C-21 -2 -19 -14 -10 -14H10C19 -14 21 -2 13 0Z') +
    fillPath(color, 'M-21 -7C-20 -25 18 -26 22 -7Q0 -15 -21 -7Z') +
    strokePath(CREAM, 0.9, traceGrid('l5 -6', -12, -12, 4, 6.5), 0.7)
  );
}

export const COLD_DISHES = {
  'pairing-cheese': () => [
    drawBoard(),
    fillPath('#D9822E', 'M-52 -56V-26C-52 -14 16 -14 16 -26V-56Z'),
    fillPath('#F0A848', traceEllipse(-18, -56, 34, 10)),
    fillPath('#FBE8A8', 'M-18 -56L-30 -46.5V-17L-18 -25Z'),
    fillPath('#EFCF7C', 'M-18 -56L4 -48.5V-19L-18 -25Z'),
    fillPath('#F6EFD8', 'M14 -18L50 -58L58 -50V-18Z'),
    fillPath('#C9BC98', 'M50 -58L58 -50V-18H52Z'),
    strokePath('#5E8486', 1.3, 'M28 -24l4 -3l3 2M38 -35l3 -4l4 1M42 -25l4 -3M46 -46l1 3'),
    drawCopies([[22, -9]], ...GARNISHES.cheese()),
    drawLeaf(-48, -20, -50),
    drawCopies(
      [
        [-46, -22],
        [-38, -20],
        [-52, -14],
        [-43, -13],
        [-34, -13],
        [-26, -12],
      ],
      drawRoundFruit(0, 0, 5, '#7E3C78'),
    ),
  ],
  'pairing-shellfish': () => [
    drawPlate(),
    fillPath('#CFE4E6', 'M-56 -16Q-44 -46 0 -48Q44 -46 56 -16Q0 0 -56 -16Z'),
    fillPath('#FFFFFF', traceSpeckles(30, [-42, -34, 84, 22], 2.4)),
    drawCopies(
      [
        [-26, -38, -40],
        [-4, -44, -8],
        [20, -41, 30],
      ],
      fillPath('#232C44', 'M0 6C-16 -6 -13 -28 -2 -28C12 -28 14 -6 0 6Z'),
      fillPath('#9AAAC4', 'M0 2C-10 -8 -9 -24 -1 -24C8 -24 9 -8 0 2Z'),
      fillPath('#F2963C', traceEllipse(-0.5, -13, 4.5, 8)),
    ),
    drawCopies(
      [
        [-30, -22, 14],
        [22, -25, -14],
        [-36, -9, 6],
        [4, -8, -4],
      ],
      ...GARNISHES.oyster(),
    ),
    drawLemonWedge(44, -12),
  ],
  'pairing-chocolate': () => [
    drawPlate(),
    fillPath('#44200F', 'M-50 -54L26 -60V-16L-50 -12Z'),
    strokePath('#A8693C', 4, 'M-48 -41L24 -46M-48 -27L24 -31'),
    fillPath('#2C1208', 'M22 -60l8 -3V-19l-8 4Z'),
    fillPath('#6A3418', 'M-50 -54L4 -78Q24 -74 30 -63L24 -56q-4 8 -8 0l-16 1q-4 10 -8 1Z'),
    fillPath(CREAM, 'M-6 -67q-3 -7 5 -9q1 -6 7 -7q0 4 5 7q8 4 3 9q-10 4 -20 0Z'),
    strokePath(HERB_GREEN, 1.1, 'M6 -88q1 -8 7 -10'),
    drawRoundFruit(6, -85, 6, '#D42A42'),
    drawCopies([[42, -8]], ...GARNISHES.chocolate()),
    drawCopies(
      [
        [-30, -9],
        [-19, -8],
      ],
      drawRoundFruit(0, 0, 4.5, '#D42A42'),
    ),
  ],
  'pairing-salad': () => [
    drawBowl('#B97A3A', '#35601E'),
    repeatShape(9, (index) =>
      drawLeaf(
        -36 + index * 9,
        -42,
        (index - 4) * 13,
        index % 2 ? HERB_GREEN : '#74AC3C',
        2.1 - Math.abs(index - 4) * 0.15,
      ),
    ),
    repeatShape(7, (index) =>
      drawLeaf(
        -30 + index * 10,
        -33,
        ((index * 47) % 120) - 60,
        index % 3 ? '#9CC850' : '#7E3050',
        1.3,
      ),
    ),
    drawCopies(
      [
        [-16, -58],
        [30, -46],
        [2, -40],
      ],
      fillPath('#35601E', traceCircle(0, 0, 8)),
      fillPath('#E4F0BE', traceCircle(0, 0, 6.8)),
      fillPath('#9CC850', traceSpeckles(6, [-3.5, -3.5, 7, 7], 1)),
    ),
    drawCopies(
      [
        [-32, -44],
        [14, -58],
        [17, -39],
      ],
      drawRoundFruit(0, 0, 6, TOMATO_RED),
    ),
    drawCopies(
      [
        [-16, -40, 20],
        [0, -60, -15],
        [30, -60, 30],
        [-32, -58, 10],
      ],
      fillPath(CREAM, 'M-3 -3h7v6h-7Z'),
    ),
    drawLemonWedge(-50, 0),
  ],
  'pairing-sushi': () => [
    drawBoard(),
    drawLeaf(-20, -24, -50, HERB_GREEN, 2.4),
    drawCopies(
      [
        [14, -22],
        [41, -22],
        [27, -42],
      ],
      fillPath('#1E3026', 'M-13 -18V-2C-13 5 13 5 13 -2V-18Z' + traceEllipse(0, -18, 13, 7)),
      fillPath(CREAM, traceEllipse(0, -18, 11.4, 5.8)),
      fillPath('#F47C48', traceEllipse(-1.5, -18, 4.5, 2.8)),
      fillPath('#8CBC48', traceEllipse(3.5, -18, 2.8, 2.2)),
    ),
    drawCopies([[-22, -26]], drawNigiri('#CE3444')),
    drawCopies(
      [
        [-40, -10],
        [4, -9],
      ],
      drawNigiri('#F47C48'),
    ),
    fillPath('#9CC850', 'M36 -10q0 -7 7 -11q8 5 7 11Z'),
    strokePath('#F3DFC0', 2.2, 'M-50 7L40 3M-46 12L42 5'),
  ],
  'pairing-fruit-dessert': () => [
    fillPath('#D5C9B0', 'M-26 0Q-6 -4 -6 -22H6Q6 -4 26 0Z'),
    fillPath(CREAM, traceEllipse(0, -28, 64, 10)),
    fillPath('#D9963E', 'M-54 -50L-48 -30C-30 -20 30 -20 48 -30L54 -50Z'),
    strokePath(
      '#A8661E',
      1.2,
      repeatShape(
        13,
        (index) => `M${(index - 6) * 8} -44L${(index - 6) * 7.4} ${-24 - (index - 6) ** 2 * 0.15}`,
      ),
    ),
    fillPath('#F0BE6E', traceEllipse(0, -50, 55, 13)),
    fillPath('#A81C38', traceEllipse(0, -50, 49, 10)),
    drawCopies(
      [
        [-24, -58],
        [-8, -61],
        [10, -61],
        [26, -58],
        [-39, -53],
        [40, -53],
        [0, -69],
        [-26, -48],
        [-9, -47],
        [9, -47],
        [26, -48],
      ],
      drawRoundFruit(0, 0, 7, '#DE3448'),
    ),
    drawCopies(
      [
        [-17, -55],
        [0, -55],
        [18, -55],
        [-13, -67],
        [14, -68],
      ],
      drawRoundFruit(0, 0, 4.4, '#44488E'),
    ),
    drawLeaf(1, -74, -35, HERB_GREEN, 0.7),
    drawLeaf(1, -74, 40, '#74AC3C', 0.8),
    drawGroup({ x: -48, y: 2, scale: 0.65 }, ...GARNISHES.cherries()),
  ],
};
