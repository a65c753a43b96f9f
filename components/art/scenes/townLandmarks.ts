import { repeatShape, traceCircle, traceGrid } from '../svg';
import type { Layer } from './sceneColors';
import {
  ARCHED_WINDOW,
  createFlag,
  createGable,
  createHouse,
  createSmoke,
  createSpire,
  createTree,
  createWall,
  createWindows,
  SQUARE_WINDOW,
} from './sceneParts';

function createSteppedGable(x: number, height: number, colorName: 'wall' | 'brick'): Layer[] {
  const steps = `M${x - 18} ${1 - height}${'v-7h4'.repeat(4)}v-4h4v4${'h4v7'.repeat(4)}`;
  return [
    [colorName, `${steps}Z`],
    ...createWall(x, 36, height, colorName),
    ['roof', steps, 1.3],
    createWindows(ARCHED_WINDOW, x, -height - 5, 1),
    createWindows(SQUARE_WINDOW, x - 1, 11 - height, 3, Math.floor((height - 12) / 15)),
    ['dark', `M${x - 5} 1v-9a4 4 0 0 1 8 0v9Z`],
  ];
}

function createTimberHouse(x: number, floorCount: number): Layer[] {
  const height = floorCount * 15;
  return [
    ...createGable(x, 38, height),
    [
      'roof',
      traceGrid('h38m-38 0l5 15m28 0l5 -15', x - 19, -height, 1, 0, floorCount, 15) +
        traceGrid(`v${height}`, x - 13.5, -height, 4, 9),
      1.1,
    ],
  ];
}

function createHighRise(
  x: number,
  width: number,
  height: number,
  colorName: 'wall' | 'brick',
): Layer[] {
  return [
    ...createWall(x, width, height, colorName),
    [
      'window',
      traceGrid(
        'h2.4v5h-2.4Z',
        x - width / 2 + 3.5,
        6 - height,
        Math.floor((width - 6) / 5.5),
        5.5,
        Math.floor((height - 6) / 10),
        10,
      ),
    ],
  ];
}

function createChimney(x: number, height: number): Layer[] {
  return [
    createSmoke(x, -height),
    ['roof', `M${x - 6} 1L${x - 3.5} ${4 - height}h-1.5v-4h10v4h-1.5L${x + 6} 1Z`],
    ['shade', `M${x - 3} ${12 - height}h6m-6 4h6`, 1.2],
  ];
}

export const TOWN_LANDMARKS = {
  guildHouses: () => [
    ...createSteppedGable(-38, 46, 'wall'),
    ...createSteppedGable(36, 42, 'wall'),
    ...createSteppedGable(-1, 62, 'brick'),
  ],
  timberHouses: () => [
    createSmoke(11, -84),
    ['dark', 'M8 -66v-18h6v18Z'],
    ...createTimberHouse(-40, 3),
    ...createTimberHouse(40, 2),
    ...createTimberHouse(0, 4),
  ],
  pub: () => [
    createSmoke(-36, -82),
    ['dark', traceGrid('v-14h2v-4h2.5v4h2v-4h2.5v4h2v14Z', -42, -64, 2, 54)],
    ...createHouse(-10, 86, 54),
    ['dark', 'M-55 1V-33H35V1Z'],
    ['lamp', `${traceGrid('v-15h24v15Z', -49, -7, 2, 54)}M-15 -11v-7a5 5 0 0 1 10 0v7Z`],
    [
      'dark',
      `${traceGrid('v-15m8 0v15m-16 -8h24', -41, -7, 2, 54)}M33 -52h24m-24 8l9 -8m1 0v4m10 0v-4`,
      1.2,
    ],
    ['shade', 'M-34 -28H14', 2],
    ['roof', 'M40 -48h16v14q-8 7 -16 0Z'],
    ['lamp', 'M45 -44h6l-1 10h-4Z'],
    ['foliage', traceGrid('a4 4 0 0 1 7 -2a4 4 0 0 1 7 2Z', -50, -33, 4, 22)],
  ],
  brewery: () => [
    ...createChimney(-46, 100),
    ...createHouse(-28, 62, 33, ARCHED_WINDOW),
    ...createHouse(40, 40, 20),
    ...createWall(10, 38, 68, 'brick'),
    ['roof', 'M-12 -68l13 -14h18l13 14Z'],
    ['wall', 'M3 -82v-8h14v8ZM-9 -22h38v2h-38Z'],
    ...createSpire(10, -90, 20, 11),
    createWindows(ARCHED_WINDOW, 9, -48, 3, 2),
    ['dark', 'M1 1v-9a8 8 0 0 1 16 0v9Z'],
  ],
  colliery: () => [
    ...createChimney(40, 84),
    [
      'dark',
      `M-44 0L-38 -72H-22L-16 0M-22 -72L22 0M-43 -18H-18L-41 -38H-20L-39 -56H-21M-44 -72h28${traceCircle(-30, -84, 13)}M-43 -84h26m-13 -13v26m-9 -22l18 18m0 -18l-18 18`,
      1.9,
    ],
    ['dark', 'M-21 -94L28 -36', 0.7],
    ...createHouse(26, 60, 24, ARCHED_WINDOW),
  ],
  skyline: () => [
    ['dark', 'M-6 -108v-18', 1.2],
    ...createWall(-6, 8, 110),
    ...createWall(-6, 17, 100),
    ...createHighRise(-32, 25, 70, 'brick'),
    ...createHighRise(22, 25, 62, 'brick'),
    ...createHighRise(-6, 29, 88, 'wall'),
    ...createHighRise(-54, 24, 42, 'wall'),
    ...createHighRise(44, 30, 34, 'wall'),
    ['dark', 'M38 -34l1 -6v-10l6 -5l6 5v10l1 6h-2l-1 -5h-8l-1 5ZM-80 0H64l3 5H-80Z'],
  ],
  televisionTower: () => [
    ['wall', 'M-6 0l3.5 -106h5L6 0Z'],
    ['shade', 'M1 0V-106h1.5L6 0Z'],
    ['roof', 'M0 -106v-24M-3 -103h6', 1.6],
    ['roof', traceCircle(0, -86, 12)],
    ['lamp', traceGrid('h2.5v3h-2.5Z', -9.5, -87, 5, 4.2)],
    ...createHouse(-34, 48, 34),
    ...createHighRise(28, 36, 44, 'brick'),
    ...createTree(56, 36),
  ],
  ferrisWheel: () => {
    const traceAtRim = (traceShape: (point: string) => string) =>
      repeatShape(12, (index) =>
        traceShape(
          `${46 * Math.sin((index * Math.PI) / 6)} ${-64 + 46 * Math.cos((index * Math.PI) / 6)}`,
        ),
      );
    return [
      ['roof', traceAtRim((point) => `M0 -64L${point}`) + traceCircle(0, -64, 39), 0.8],
      ['roof', traceCircle(0, -64, 46), 1.8],
      ['dark', `M-22 0L0 -64L22 0M-14 -22h28${traceCircle(0, -64, 2)}`, 2.8],
      ['dark', traceAtRim((point) => `M${point}l6.5 2v8h-13v-8Z`)],
      ['lamp', traceAtRim((point) => `M${point}m-4.5 3.5h9v3h-9Z`)],
      ...createTree(-50, 32),
      ...createTree(48, 28),
    ];
  },
  festivalTent: () => [
    ...createWall(0, 104, 28),
    ['wall', 'M-56 -28Q-18 -44 0 -72Q18 -44 56 -28Z'],
    [
      'roof',
      `M-56 -28Q-18 -44 0 -72Q-14 -44 -40 -28ZM-24 -28Q-8 -46 0 -72L-8 -28ZM8 -28L0 -72Q8 -46 24 -28ZM40 -28Q14 -44 0 -72Q18 -44 56 -28Z`,
    ],
    ['foliage', traceGrid('a8 6 0 0 0 16 0Z', -56, -28, 7, 16)],
    [
      'window',
      `M-13 1Q-3 -8 0 -20Q3 -8 13 1Z${traceGrid(ARCHED_WINDOW, -42, -6, 2, 13)}${traceGrid(ARCHED_WINDOW, 23, -6, 2, 13)}`,
    ],
    ...createFlag(0, -71),
  ],
  maypole: () => [
    ...createGable(34, 34, 30),
    ...createTree(-46, 46),
    ['wall', 'M-8 4V-108', 3.6],
    ['roof', traceGrid('l3.6 -3v5l-3.6 3Z', -9.8, -102, 1, 0, 11, 10)],
    ['dark', 'M-20 -74h24M-25 -56h34M-30 -38h44M-18 -90l10 -12l10 12', 1.1],
    ['foliage', 'M-18 -90q10 6 20 0', 3.4],
    [
      'roof',
      repeatShape(3, (row) =>
        traceGrid('v-6l3.5 -4l3.5 4v6Z', -20 - row * 5, -75 + row * 18, 2, 17 + row * 10),
      ),
    ],
    ...createFlag(-8, -108),
  ],
  beerGarden: () => [
    ...createTree(-22, 104),
    ['dark', 'M56 4V-60M-20 -40Q22 -30 56 -58', 1],
    [
      'lamp',
      [
        [-6, -35],
        [8, -35],
        [22, -37],
        [35, -42],
        [47, -48],
      ]
        .map(([x = 0, y = 0]) => traceCircle(x, y, 2.8))
        .join(''),
    ],
    ['dark', 'M0 -10H44M10 -10L4 8M34 -10l6 18M-4 0H48', 2.4],
    ['wall', traceGrid('v-7h5v1.5h2v4h-2v1.5Z', 11, -11, 2, 15)],
  ],
  barrelStore: () => [
    ...createGable(-22, 58, 46, 'brick'),
    ['dark', 'M-36 1v-14a13 13 0 0 1 26 0V1Z'],
    ...(
      [
        [6, -5],
        [29, -5],
        [52, -5],
        [17.5, -25],
        [40.5, -25],
        [29, -45],
      ] as const
    ).flatMap(([x, y]): Layer[] => [
      ['dark', traceCircle(x, y, 12)],
      ['wall', traceCircle(x, y, 9.5)],
      ['brick', `M${x - 4.5} ${y - 8}v16m4.5 1v-18m4.5 1v16`, 0.7],
      ['dark', traceCircle(x, y + 4, 1.5)],
    ]),
  ],
} satisfies Record<string, () => Layer[]>;
