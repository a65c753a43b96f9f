import { repeatShape, traceCircle, traceEllipse, traceGrid, traceSpeckles } from '../svg';
import type { Layer } from './sceneColors';
import {
  ARCHED_WINDOW,
  createFence,
  createFirs,
  createGable,
  createHouse,
  createPoplar,
  createSmoke,
  createSpire,
  createTree,
  createWall,
  createWindows,
  SQUARE_WINDOW,
} from './sceneParts';

function createHopBine(x: number, height: number): Layer[] {
  const traceColumn = (shape: string, offsetX: number, offsetY: number, step: number) =>
    traceGrid(shape, x + offsetX, offsetY - height, 1, 0, Math.floor((height - 8) / step), step);
  return [
    ['dark', `M${x} 6V${-height - 5}`, 1.3],
    ['roof', traceColumn('q10 -6 13 6q-10 3 -13 -6Zm0 5q-3 9 -13 6q3 -12 13 -6Z', 0, 4, 10)],
    ['foliage', traceColumn('q-2 10 -12 8q1 -13 12 -8Zm-3 5q11 -4 11 9q-10 1 -11 -9Z', 2, 1, 10)],
    [
      'wall',
      traceColumn('c4 0 3 4 0 6c-3 -2 -4 -6 0 -6Zm10 9c4 0 3 4 0 6c-3 -2 -4 -6 0 -6Z', -5, 7, 19),
    ],
  ];
}

function createFruitTree(x: number, height: number): Layer[] {
  return [
    ...createTree(x, height),
    [
      'fruit',
      traceSpeckles(13, [x - height * 0.3, -height * 0.84, height * 0.6, height * 0.46], 2.3),
    ],
  ];
}

function createCow(x: number, y: number): Layer[] {
  const start = `M${x} ${y}`;
  return [
    [
      'wall',
      `${start}v-20q0 -4 5 -4h25l6 -3l5 1l5 8l-3 3l-7 -2l-4 7v10h-3l-2 -9q-10 2 -20 -1l-4 4v6Z`,
    ],
    [
      'dark',
      `${start}m6 -24h11q2 9 -5 9t-6 -9Z${start}m20 -10q-2 -9 5 -9t4 9Z${start}m32 -25l1 -5l3 3l5 1l2 4l-7 4Z`,
    ],
    ['dark', `${start}h3m26 0h3${start}m0 -21q-4 4 -3 13`, 1.2],
  ];
}

function createSheep(x: number, y: number): Layer[] {
  return [
    ['dark', `M${x - 4} ${y}v-5m8 0v5`, 1.3],
    [
      'wall',
      traceCircle(x - 4, y - 8, 4.5) + traceCircle(x, y - 9, 5) + traceCircle(x + 4, y - 8, 4.5),
    ],
    ['dark', traceEllipse(x + 9, y - 10, 3, 2.3)],
  ];
}

function createHayBale(x: number, y: number, radius: number): Layer[] {
  const traceRing = (ratio: number) => traceCircle(x, y - radius, radius * ratio);
  return [
    [
      'foliage',
      `M${x} ${y}v${-2 * radius}h${radius * 0.8}a${radius} ${radius} 0 0 1 0 ${2 * radius}Z`,
    ],
    ['wall', traceRing(1)],
    ['brick', traceRing(0.97) + traceRing(0.68) + traceRing(0.42) + traceRing(0.16), 0.9],
  ];
}

export const COUNTRY_LANDMARKS = {
  hopYard: () => [
    ['dark', 'M-80 -106L54 -68L70 4', 0.8],
    ...[0, 1, 2, 3, 4].flatMap((index) => createHopBine(-56 + index * 26, 98 - index * 7.5)),
  ],
  oastHouses: () => [
    ...createHouse(28, 62, 22),
    ...[-44, -10].flatMap((x): Layer[] => [
      ...createWall(x, 30, 38, 'brick'),
      ...createSpire(x, -38, 35, 48),
      ['wall', `M${x - 4} -76v-9q2 -7 8 -7l-1 8h9v2h-9l1 6Z`],
      createWindows(SQUARE_WINDOW, x - 2, -23, 1, 2),
    ]),
    createFence(14, 6),
  ],
  farmhouse: () => [
    ...createPoplar(-58, 84),
    createSmoke(24, -46),
    ['dark', 'M21 -34v-12h6v12Z'],
    ...createHouse(16, 78, 22),
    ...createGable(-28, 40, 32),
    ['dark', 'M-38 1v-8a10 10 0 0 1 20 0v8Z'],
    createFence(10, 6),
  ],
  barn: () => [
    ...createWall(-40, 24, 70),
    ['roof', 'M-53 -70a13 13 0 0 1 26 0Z'],
    ['brick', traceGrid('h23', -51.5, -58, 1, 0, 5, 12), 0.8],
    ['foliage', 'M-26 1V-34L-16 -54L8 -66L32 -54L42 -34V1Z'],
    ['dark', 'M-29 -31L-17 -55L8 -67L33 -55L45 -31', 3.4],
    ['wall', 'M-8 0V-26H24V0ZM-8 -26L24 0M24 -26L-8 0M8 -26V0', 1.6],
    ['lamp', 'M3 -38v-11h10v11Z'],
    createFence(38, 4),
  ],
  windmill: () => [
    ...createHouse(38, 38, 19),
    ['wall', 'M-28 1l9 -62h22l9 62Z'],
    ['shade', 'M2 1l-5 -62h6l9 62Z'],
    ['roof', 'M-22 -60q14 -24 28 0ZM-32 -22h48v2.5h-48Z'],
    createWindows(ARCHED_WINDOW, -8, 0, 1),
    [
      'brick',
      'M-2 -73l28 -28l8 8l-28 28ZM-1 -60l28 28l-8 8l-28 -28ZM-14 -59l-28 28l-8 -8l28 -28ZM-15 -72l-28 -28l8 -8l28 28Z',
    ],
    ['dark', `M-43 -31L27 -101M-43 -101L27 -31${traceCircle(-8, -66, 1.5)}`, 1.8],
    ['wall', 'M4 -71l24 -24M-3 -54l24 24M-20 -61l-24 24M-13 -78l-24 -24', 0.8],
  ],
  windPump: () => [
    ['dark', 'M-34 4L-22 -76L-10 4M-32 -10H-12L-29 -30H-15L-26 -50h8M-22 -80H6', 1.3],
    [
      'roof',
      `M0 -80l14 -7v14Z${repeatShape(12, (index) => {
        const formatTip = (offset: number) =>
          `${-22 + 19 * Math.sin(((index + offset) * Math.PI) / 6)} ${-80 + 19 * Math.cos(((index + offset) * Math.PI) / 6)}`;
        return `M-22 -80L${formatTip(0)} ${formatTip(0.62)}Z`;
      })}`,
    ],
    ...[22, 48].flatMap((x) => [...createWall(x, 24, 28), ...createSpire(x, -28, 27, 12)]),
    ['brick', traceGrid('h49', 10.5, -21, 1, 0, 3, 7), 0.7],
    createFence(-66, 4),
  ],
  chalet: () => [
    createFirs('roof', [-54, 76], [52, 54]),
    ...createWall(0, 68, 24),
    ['brick', 'M-34 -22V-42L0 -58L34 -42V-22Z'],
    ['dark', 'M-42 -39L0 -59L42 -39', 4],
    createWindows(SQUARE_WINDOW, 0, -34, 4),
    createWindows(SQUARE_WINDOW, -2, -7, 6),
    ['dark', `M-37 -30H37M-37 -22H37${traceGrid('v8', -36, -30, 17, 4.5)}`, 1.2],
  ],
  firs: () => [
    createFirs('brick', [-56, 78], [6, 84], [52, 48]),
    createFirs('roof', [-26, 116], [30, 66]),
    createFirs('dark', [-62, 50], [0, 42]),
  ],
  campsite: () => [
    createFirs('foliage', [-22, 74], [6, 56]),
    createFirs('dark', [-52, 98]),
    ['wall', 'M-22 10L0 -26L22 10Z'],
    ['roof', 'M0 -26H26L50 8L22 10Z'],
    ['window', 'M-8 10L0 -14L8 10Z'],
  ],
  poplars: () =>
    [0, 1, 2, 3, 4].flatMap((index) => createPoplar(-54 + index * (30 - index), 108 - index * 15)),
  orchard: () => [
    ...createFruitTree(38, 52),
    ...createFruitTree(-26, 88),
    [
      'wall',
      `M-2 6L-14 -42M6 6L-6 -42${repeatShape(5, (index) => `M${-4 - index * 2} ${-2 - index * 8}h8`)}`,
      1.3,
    ],
  ],
  cattle: () => [
    ...createTree(-36, 86),
    createFence(-70, 4),
    ...createCow(-28, 12),
    ...createCow(20, 4),
  ],
  sheep: () => [
    createSmoke(-36, -42),
    ['dark', 'M-39 -30v-12h6v12Z'],
    ...createTree(20, 62),
    ...createHouse(-24, 62, 20),
    ...createSheep(-40, 14),
    ...createSheep(10, 12),
    ...createSheep(42, 7),
  ],
  harvest: () => [
    ...createPoplar(-56, 104),
    ...createPoplar(-36, 80),
    ...createTree(2, 56),
    ...createHayBale(38, 0, 7),
    ...createHayBale(12, 4, 11),
    ...createHayBale(-30, 12, 17),
  ],
  stag: () => [
    createFirs('roof', [-60, 66]),
    ['foliage', 'M-84 18L-56 -8L-30 -20H22L40 -4L70 18Z'],
    ['roof', 'M22 -20L40 -4L70 18H14l10 -18Z'],
    [
      'dark',
      'M-24 -19l-1 -14l2 -6q-4 -12 6 -13H4l6 -14l-4 -5l6 2h4l9 6l-1 3l-7 1q1 12 -5 20l-1 20h-2.5l-2 -18q-10 2 -20 -2l-7 8l-1 12Z',
    ],
    [
      'dark',
      'M12 -69Q2 -76 2 -90M6 -75l-8 -2M3 -82l-6 -4M4 -79l5 -7M15 -69Q22 -78 20 -91M19 -76l7 -3M20 -83l6 -5',
      1.3,
    ],
  ],
} satisfies Record<string, () => Layer[]>;
