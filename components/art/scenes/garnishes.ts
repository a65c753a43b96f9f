/** Ingredients and snacks in their natural colors. Each is about 40 wide and rests on the origin. */
import { drawHopCone } from '../drawBrandMark';
import { drawGrainEar } from '../motifs';
import {
  drawGroup,
  fillPath,
  formatPolarPoint,
  repeatShape,
  strokePath,
  traceCircle,
  traceEllipse,
  traceGrid,
} from '../svg';

export function drawLeaf(
  x: number,
  y: number,
  angle: number,
  color = '#5F9440',
  scale = 1,
): string {
  return drawGroup(
    { x, y, angle, scale },
    fillPath(color, 'M0 0C-9 -5 -6 -15 0 -20C6 -15 9 -5 0 0Z'),
    strokePath('#E4F0BE', 0.6, 'M0 0V-15M0 -5l3 -4M0 -8l-3 -4', 0.7),
  );
}

export function drawRoundFruit(x: number, y: number, radius: number, color: string): string {
  return drawGroup(
    { x, y, scale: radius / 10 },
    fillPath(color, traceCircle(0, 0, 10)),
    fillPath('#2A0A00', 'M6 -8A10 10 0 1 1 -8 6A11 11 0 0 0 6 -8Z', 0.2),
    strokePath('#FFFFFF', 1.6, 'M-6.5 -2q1 -4 4.5 -4.5', 0.55),
  );
}

function drawCitrus(peel: string, flesh: string): string[] {
  return [
    drawLeaf(-6, -22, -50),
    drawRoundFruit(-7, -12, 12, peel),
    drawGroup(
      { x: 10, y: -9 },
      fillPath(peel, traceCircle(0, 0, 11)),
      fillPath('#FFF6DC', traceCircle(0, 0, 9.6)),
      fillPath(flesh, traceCircle(0, 0, 8.4)),
      strokePath(
        '#FFF6DC',
        0.9,
        repeatShape(8, (index) => `M0 0L${formatPolarPoint(9, index * 45 + 10)}`),
      ),
    ),
  ];
}

function drawNuts(drawNut: () => string): string[] {
  return (
    [
      [0, -12, 50],
      [-11, -5, -15],
      [11, -5, 20],
      [0, -3, -5],
    ] as const
  ).map(([x, y, angle]) => drawGroup({ x, y, angle }, drawNut()));
}

const PRETZEL_PATH =
  'M-11 -5L2 -19C10 -32 23 -22 18 -11C13 0 -13 0 -18 -11C-23 -22 -10 -32 -2 -19L11 -5';

export const GARNISHES = {
  hops: () => [
    drawLeaf(0, -10, 8, '#4C8034', 1.1),
    ...(
      [
        [-9, 48],
        [10, -38],
      ] as const
    ).map(([x, angle]) =>
      drawGroup(
        { x, y: -11, angle, scale: 0.38 },
        fillPath('#35601E', 'M0 -30C36 -32 34 18 0 41C-34 18 -36 -32 0 -30Z'),
        drawHopCone('#B3D66E'),
      ),
    ),
  ],
  grain: () => [
    ...[-22, 22, 0].map((angle) =>
      drawGroup({ y: -10, angle, scale: 0.52 }, drawGrainEar(angle ? '#B9822A' : '#D9A23C')),
    ),
    fillPath('#E9D6AC', 'M-9 -20H9L7 -15Q16 -4 11 0H-11Q-16 -4 -7 -15Z'),
    fillPath('#C9AE7A', 'M4 -15H7Q16 -4 11 0H4Q9 -6 4 -15Z'),
    strokePath('#7A4A1E', 1.4, 'M-7 -15H7m-8 0l-3 6'),
  ],
  orange: () => drawCitrus('#EE8A1E', '#F9AE3C'),
  grapefruit: () => drawCitrus('#F3A93C', '#EC6A56'),
  lemon: () => drawCitrus('#F2CC2E', '#F8E272'),
  lime: () => drawCitrus('#6FA534', '#BBD96A'),
  cherries: () => [
    strokePath('#55702A', 1.3, 'M-9 -13Q-6 -26 2 -32Q3 -22 9 -12'),
    drawLeaf(2, -31, 95),
    drawRoundFruit(-9, -8, 8, '#D42A42'),
    drawRoundFruit(9, -7, 8, '#E23C50'),
  ],
  plums: () => [
    drawLeaf(0, -15, 30),
    drawRoundFruit(-8, -10, 10, '#8A3C78'),
    fillPath('#8A3C78', traceEllipse(10, -7, 11, 8)),
    fillPath('#F2B84E', traceEllipse(10, -8, 9.4, 6.2)),
    fillPath('#8A4420', traceEllipse(10, -8, 4, 2.5)),
  ],
  peaches: () => [
    drawLeaf(-4, -20, 50),
    drawRoundFruit(-7, -12, 12, '#F58F54'),
    strokePath('#D65F3C', 1, 'M-5 -23q7 9 1 21'),
    drawRoundFruit(11, -8, 9, '#F9B548'),
  ],
  pear: () => [
    strokePath('#5C3A1A', 1.5, 'M0 -28q0 -5 3 -7'),
    drawLeaf(1, -30, 80, '#5F9440', 0.7),
    fillPath(
      '#CFCB52',
      'M0 -30C7 -30 5 -21 10 -15C16 -5 8 0 0 0S-16 -5 -10 -15C-5 -21 -7 -30 0 -30Z',
    ),
    fillPath('#DE9A3A', 'M7 -19C17 -6 9 0 0 0Q10 -6 7 -19Z'),
  ],
  banana: () => [
    fillPath('#F6D648', 'M-20 -22C-14 -8 6 -8 22 -15C18 2 -20 8 -23 -21Z'),
    strokePath('#CF9F22', 1, 'M-21 -19C-15 0 10 -3 21 -14'),
    strokePath('#5C3A1A', 2.6, 'M-21.5 -21l-0.5 -4M21.5 -14.5h0.5'),
  ],
  pretzel: () => [
    strokePath('#5E2E10', 6.6, PRETZEL_PATH),
    strokePath('#C47A30', 4.8, PRETZEL_PATH),
    strokePath(
      '#FFF6DC',
      1.2,
      'M-17 -20h0.5M-10 -26h0.5M11 -26h0.5M18 -18h0.5M-6 -3h0.5M1 -2h0.5M7 -4h0.5',
    ),
  ],
  bread: () => [
    fillPath('#C98538', 'M-20 0C-27 -24 27 -24 20 0Z'),
    fillPath('#96561E', 'M-20 0l-0.7 -4Q4 0 20 -9q1.5 4 0 9Z'),
    strokePath('#F8E2B0', 2.2, traceGrid('q1 -4 5 -6', -12, -9, 3, 9)),
  ],
  cheese: () => [
    fillPath('#FBE08A', 'M-20 -13L8 -25Q18 -22 20 -15Z'),
    fillPath('#F0BE48', 'M-20 -13L20 -16V0H-20Z'),
    fillPath('#CE9226', traceCircle(-10, -6, 2.5) + traceCircle(3, -9, 2) + traceCircle(12, -5, 3)),
  ],
  coffee: () => [
    strokePath('#FFF9EA', 2.4, 'M11 -17c10 -2 9 10 -2 10'),
    fillPath('#E4D8C0', traceEllipse(0, -2, 19, 3.5)),
    fillPath(
      '#FFF9EA',
      `M-13 -20H13Q13 -4 5 -2H-5Q-13 -4 -13 -20Z${traceEllipse(0, -20, 13, 3.6)}`,
    ),
    fillPath('#40200E', traceEllipse(0, -20, 11, 2.5)),
    strokePath('#FFFFFF', 1.2, 'M-3 -27q-3 -3 0 -6t0 -6M4 -27q-3 -3 0 -6', 0.7),
  ],
  chocolate: () => [
    drawGroup(
      { x: -19, y: -1, angle: -14 },
      fillPath('#3E1E10', 'M0 0V-19H36V0Z'),
      fillPath('#7A4424', traceGrid('h7v7h-7Z', 18.5, -17.5, 2, 8.7, 2, 8.7)),
      fillPath('#B93A32', 'M-1 1V-20H15V1Z'),
      fillPath('#EBC873', 'M12 1V-20h8l-3 5l3 5l-3 6l2 5Z'),
    ),
    fillPath('#7A4424', 'M6 1l2 -8h11l2 8Z'),
  ],
  hazelnuts: () =>
    drawNuts(
      () =>
        fillPath('#B86F30', 'M-4 -5.5Q5 -8 8 0Q5 8 -4 5.5Z') +
        fillPath('#EBCB96', traceEllipse(-4, 0, 3.2, 5.6)) +
        strokePath('#6E3812', 0.6, 'M1 -3l4 1M1 2h4'),
    ),
  toffee: () =>
    drawNuts(
      () =>
        fillPath('#C9792A', 'M-6 -3H6V5H-6Z') +
        fillPath('#F0B462', 'M-6 -3l3 -3H8L6 -3Z') +
        fillPath('#94501A', 'M6 -3l2 -3V2L6 5Z'),
    ),
  oyster: () => [
    fillPath(
      '#8E8C84',
      'M-21 -8Q-18 -16 -8 -16Q0 -21 9 -18Q20 -18 21 -10Q21 -3 12 -1Q2 2 -8 -2Q-16 -2 -21 -8Z',
    ),
    fillPath('#FBF7EC', 'M-18 -9Q-4 -19 10 -16Q22 -13 16 -7Q2 0 -18 -9Z'),
    fillPath('#D9C4A0', 'M-9 -10Q2 -16 11 -13Q16 -9 8 -7Q0 -5 -9 -10Z'),
    strokePath('#6E6254', 0.8, 'M-9 -10Q2 -4 11 -8M3 -12q4 -1 5 1'),
  ],
} satisfies Record<string, () => string[]>;
