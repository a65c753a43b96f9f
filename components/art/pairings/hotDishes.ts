import { drawLeaf, GARNISHES } from '../scenes/garnishes';
import {
  drawGroup,
  fillPath,
  repeatShape,
  scatterShapes,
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
  drawSteam,
  HERB_GREEN,
  TOMATO_RED,
} from './dishParts';

export const HOT_DISHES = {
  'pairing-chili': () => [
    drawSteam(-66),
    drawBowl('#2F7480', '#CE5420'),
    fillPath(CREAM, 'M-44 -42C-42 -68 -4 -68 0 -44Q-18 -33 -44 -42Z'),
    strokePath(
      '#D9C9A4',
      0.9,
      scatterShapes(16, [-36, -55, 28, 14], (x, y) => `M${x} ${y}l2 -1`),
    ),
    drawCopies(
      [
        [12, -46],
        [28, -44, 30],
        [8, -37, -20],
        [22, -37],
        [38, -41, 10],
      ],
      fillPath('#F09A3E', 'M-5 2v-5q5 -4 10 0v5q-5 2 -10 0Z'),
    ),
    drawLeaf(16, -44, -20, HERB_GREEN, 0.7),
    drawLeaf(16, -44, 50, '#6FA534', 0.7),
    drawCopies(
      [
        [-56, -10, 4],
        [18, -5, -8],
      ],
      fillPath('#DC2A22', 'M0 -5C14 -8 24 2 42 -6C32 9 10 7 0 4Z'),
      strokePath(HERB_GREEN, 3, 'M0 -4v7m0 -4q-6 0 -8 -5'),
      strokePath(CREAM, 1, 'M6 -3q6 0 12 2', 0.6),
    ),
  ],
  'pairing-grill': () => [
    drawBoard(),
    strokePath('#96602E', 1.4, 'M-14 -80v-20'),
    fillPath(TOMATO_RED, 'M-14 -100l15 4l-15 5Z'),
    fillPath('#DC9440', 'M-52 -26H24Q24 -12 12 -12H-40Q-52 -12 -52 -26Z'),
    strokePath('#4E2412', 14, 'M-48 -32H20'),
    strokePath('#2A1208', 1.6, traceGrid('l4 -7', -46, -28, 8, 9)),
    fillPath('#F8C232', 'M-53 -42H25l-3 6l-14 -1l-16 10l-18 -10l-24 2Z'),
    strokePath(TOMATO_RED, 6, 'M-47 -45H19'),
    strokePath('#74AC3C', 5, `M-53 -50${'q5 -4 10 0t9.5 0'.repeat(4)}`),
    fillPath('#E5A04A', 'M-52 -53C-54 -92 26 -92 24 -53Z'),
    strokePath(
      '#FDF0CC',
      1.4,
      scatterShapes(13, [-38, -76, 48, 17], (x, y) => `M${x} ${y}l2 -0.7`),
    ),
    drawCopies(
      [[44, -17, 14]],
      strokePath('#F4C838', 17, 'M0 -2V-36'),
      strokePath('#B9801A', 0.7, `M-3 4V-42M3 4V-42${traceGrid('h16', -8, -36, 1, 0, 8, 5)}`),
      strokePath('#6E3812', 2, traceGrid('l9 -3', -4, -28, 1, 0, 3, 10)),
    ),
    drawLeaf(42, -10, -16, HERB_GREEN, 1.2),
    drawLeaf(44, -10, 48, '#74AC3C', 1.2),
  ],
  'pairing-pizza': () => [
    fillPath('#96602E', traceEllipse(0, -26, 70, 28)),
    fillPath('#C9822E', traceEllipse(0, -30, 65, 27)),
    fillPath('#EDB662', traceEllipse(0, -33, 65, 26)),
    fillPath(TOMATO_RED, traceEllipse(0, -33, 57, 21)),
    fillPath(
      '#FBDD84',
      `${traceEllipse(0, -33, 50, 17)}${traceEllipse(-24, -40, 20, 9)}${traceEllipse(24, -25, 20, 9)}`,
    ),
    drawCopies(
      [
        [-38, -33],
        [-20, -43],
        [-18, -24],
        [8, -44],
        [-4, -34],
        [14, -22],
        [38, -30],
      ],
      fillPath('#B92E22', traceEllipse(0, 0, 8, 4.2)),
      fillPath('#F09A78', traceSpeckles(4, [-5, -2, 10, 4], 0.9)),
    ),
    strokePath('#A8601E', 0.8, 'M-62 -40L62 -26M-26 -10L0 -33L-18 -58M22 -9L0 -33L-56 -20'),
    fillPath('#96602E', 'M0 -33L18 -55Q46 -52 60 -41Z'),
    drawCopies(
      [[8, -50, -14]],
      fillPath('#FBDD84', 'M0 0L26 -34L54 -10L30 -4q-2 12 -5 1L12 -1q-2 14 -5 1Z'),
      strokePath(TOMATO_RED, 5, 'M26 -31Q42 -26 50 -11'),
      strokePath('#E0A048', 7, 'M28 -35Q46 -29 54 -12'),
      fillPath('#B92E22', traceCircle(29, -17, 5.5) + traceCircle(15, -8, 3.5)),
    ),
    drawCopies(
      [
        [-30, -28, -80],
        [2, -26, 60],
        [-10, -42, 20],
        [26, -30, 100],
      ],
      drawLeaf(0, 0, 0, HERB_GREEN, 0.55),
    ),
  ],
  'pairing-fried': () => [
    drawPlate(),
    repeatShape(9, (index) =>
      drawGroup(
        { x: 16 + index * 3.6, y: -42, angle: (index - 4) * 6 },
        fillPath(index % 2 ? '#E5A838' : '#F8D26A', `M-3 0v${-30 - ((index * 7) % 13)}h6V0Z`),
      ),
    ),
    fillPath(CREAM, 'M4 -60Q30 -46 56 -60L46 -16H14Z'),
    strokePath(TOMATO_RED, 3.4, 'M12 -54L19 -18M24 -51L27 -18M36 -51L34 -18M48 -54L42 -18'),
    drawCopies(
      [
        [-22, -28, -24],
        [-16, -12, -4],
      ],
      fillPath(
        '#B86E20',
        'M-40 0Q-40 -12 -26 -15Q-18 -22 -6 -19Q6 -22 14 -15Q30 -14 38 -4Q36 4 20 3Q-20 9 -40 0Z',
      ),
      fillPath(
        '#E8A63E',
        'M-38 -3Q-38 -12 -26 -15Q-18 -22 -6 -19Q6 -22 14 -15Q28 -14 35 -6Q-10 4 -38 -3Z',
      ),
      strokePath(
        '#FAD888',
        1.1,
        scatterShapes(11, [-28, -14, 46, 10], (x, y) => `M${x} ${y}q2 -2 4 0`),
      ),
    ),
    drawLemonWedge(40, -6),
  ],
  'pairing-stew': () => [
    drawSteam(-72),
    strokePath('#8E2A1C', 5, 'M-46 -46h-12v8h12M46 -46h12v8h-12'),
    fillPath('#C4442A', 'M-48 -56V-20C-48 4 48 4 48 -20V-56Z'),
    fillPath('#8E2A1C', 'M34 -56V-22Q32 -6 0 -2Q48 -2 48 -20V-56Z'),
    strokePath(CREAM, 2.4, 'M-40 -38v16', 0.45),
    fillPath('#F3DFC0', traceEllipse(0, -56, 50, 14)),
    fillPath('#5E2C12', traceEllipse(0, -56, 45, 11)),
    drawCopies(
      [
        [-28, -56, 10],
        [-4, -61, -12],
        [22, -54, 14],
        [-8, -51],
      ],
      fillPath('#8E4C24', 'M-7 3v-7q7 -4 14 0v7q-7 3 -14 0Z'),
    ),
    drawCopies(
      [
        [-18, -62],
        [8, -53],
        [34, -58],
        [-22, -50],
      ],
      fillPath('#F08A2A', traceEllipse(0, 0, 5, 3)),
    ),
    drawCopies(
      [
        [16, -62],
        [-37, -56],
      ],
      fillPath('#F6DC98', 'M-5 2l2 -6h7l2 6Z'),
    ),
    drawLeaf(2, -57, 50, HERB_GREEN, 0.8),
    drawGroup({ x: -42, y: 3, scale: 1.2 }, ...GARNISHES.bread()),
  ],
  'pairing-sausage': () => [
    drawGroup({ x: 22, y: -28, scale: 1.9, angle: 10 }, ...GARNISHES.pretzel()),
    drawPlate(),
    fillPath('#E9D890', 'M-58 -17C-54 -56 -6 -56 2 -20Z'),
    strokePath(
      '#BFA850',
      0.9,
      scatterShapes(18, [-48, -40, 34, 18], (x, y) => `M${x} ${y}q3 -4 7 -1`),
    ),
    drawCopies(
      [
        [6, -29, -3],
        [-6, -17, 2],
      ],
      strokePath('#7A3414', 15, 'M-34 -3Q0 8 34 -5'),
      strokePath('#BC6630', 11, 'M-34 -4.5Q0 6 34 -6.5'),
      strokePath('#5A240C', 1.8, 'M-24 1l4 -6M-12 3l4 -7M0 3l4 -7M12 2l4 -7M23 0l3 -7'),
    ),
    fillPath('#E5B020', 'M38 -11q-2 -7 6 -8q2 -5 6 -5q0 4 4 6q6 7 -16 7Z'),
  ],
};
