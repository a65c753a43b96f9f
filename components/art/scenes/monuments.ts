import { traceCircle, traceGrid } from '../svg';
import type { Layer } from './sceneColors';
import {
  ARCHED_WINDOW,
  createClock,
  createFirs,
  createFlag,
  createGable,
  createHouse,
  createOnionDome,
  createPoplar,
  createSpire,
  createTree,
  createWall,
  createWindows,
  SQUARE_WINDOW,
} from './sceneParts';

function createRoseWindow(x: number, y: number): Layer[] {
  return [
    ['window', traceCircle(x, y, 7)],
    ['wall', `M${x - 7} ${y}h14m-7 -7v14m-5 -12l10 10m0 -10l-10 10`, 0.9],
  ];
}

export const MONUMENTS = {
  abbey: () => [
    ...createWall(2, 22, 78),
    ...createSpire(2, -78, 27, 38),
    ['dark', 'M2 -114v-10m-3 3h6', 1.1],
    createWindows(ARCHED_WINDOW, 1, -61, 2),
    ...createHouse(24, 70, 26, ARCHED_WINDOW),
    ['wall', 'M-50 -43l21 -25l21 25Z'],
    ...createWall(-29, 42, 44),
    ['roof', 'M-52 -42l23 -27l23 27', 3],
    ...createRoseWindow(-29, -42),
    ['dark', 'M-37 1v-14q0 -8 8 -12q8 4 8 12V1Z'],
    ...createPoplar(-61, 52),
  ],
  abbeyRuin: () => [
    ...createTree(44, 70),
    [
      'wall',
      `M-58 1V-66L-30 -100L-14 -80v7h6l6 9V-40H18v5H38l4 7H60V1H52V-14a7 7 0 0 0 -14 0V1H32V-16a7 7 0 0 0 -14 0V1H12V-16a7 7 0 0 0 -14 0V1H-19V-24q0 -12 -11 -18q-11 6 -11 18V1Z`,
    ],
    ['shade', 'M-8 1V-73l6 9V1ZM-58 -50H-8v3H-58ZM-64 1v-30l6 -12V1Z'],
    ['brick', traceGrid('h5m-2 4h5', -54, -38, 1, 0, 3, 13) + traceGrid('h6', 3, -31, 3, 12), 0.9],
    ...createRoseWindow(-30, -68),
    [
      'foliage',
      traceCircle(-58, -3, 8) +
        traceCircle(-48, 0, 6) +
        traceCircle(-5, -42, 5) +
        traceCircle(2, -41, 3.5),
    ],
  ],
  belfry: () => [
    ...createWall(0, 17, 118),
    ...createWall(0, 24, 86),
    ...createHouse(0, 104, 24, ARCHED_WINDOW),
    ...createWall(0, 30, 56),
    [
      'roof',
      `M-16 -58h32v3h-32ZM-13 -88h26v3h-26ZM-10 -120h20v3h-20Z${traceGrid('l2 -7l2 7Z', -10, -119, 4, 5.3)}${traceGrid('l2 -13l2 13Z', -14, -87, 2, 24)}${traceGrid('l2.5 -14l2.5 14Z', -17, -57, 2, 29)}`,
    ],
    createWindows(ARCHED_WINDOW, 0, -103, 1),
    ...createClock(0, -95, 4.5),
    createWindows(ARCHED_WINDOW, 0, -66, 2),
    createWindows(ARCHED_WINDOW, 0, -34, 2),
    ['dark', 'M-7 1v-12a7 7 0 0 1 14 0V1Z'],
  ],
  gothicCathedral: () => [
    ...createHouse(30, 64, 34, ARCHED_WINDOW),
    ...createWall(-16, 24, 52, 'brick'),
    ...createSpire(-16, -52, 20, 20),
    ...[-36, 4].flatMap((x): Layer[] => [
      ...createWall(x, 24, 76, 'brick'),
      ...createSpire(x, -76, 20, 52),
      [
        'roof',
        traceGrid('v-76l2 -16l2 16v76Z', x - 13, 0, 2, 22) +
          traceGrid('h24v2h-24Z', x - 12, -52, 1, 0, 2, 26),
      ],
      ['window', traceGrid('v-13l2.5 -5l2.5 5v13Z', x - 6.5, -55, 2, 8, 3, 26)],
    ]),
    ['window', 'M-20 -24v-16l4 -8l4 8v16ZM-21 1v-12l5 -8l5 8V1Z'],
  ],
  twinDomes: () => [
    ['roof', 'M-10 -36V-66H48L62 -36Z'],
    ...createWall(24, 72, 36, 'brick'),
    ['window', traceGrid('v-20a2.5 2.5 0 0 1 5 0v20Z', 12, -7, 4, 11)],
    ...createGable(-22, 20, 48, 'brick'),
    ...[-40, -4].flatMap((x): Layer[] => [
      ...createWall(x, 20, 94),
      ...createOnionDome(x, -94, 10.5),
      ['brick', traceGrid('h20', x - 10, -76, 1, 0, 3, 22), 1.2],
      createWindows(ARCHED_WINDOW, x, -79, 2),
      ...createClock(x, -65, 4.5),
      createWindows(ARCHED_WINDOW, x, -37, 1),
      createWindows(ARCHED_WINDOW, x, -12, 1),
    ]),
  ],
  villageChurch: () => [
    ...createTree(-48, 48),
    ...createHouse(14, 58, 28, ARCHED_WINDOW),
    ...createWall(-18, 19, 72),
    ...createOnionDome(-18, -72, 11),
    ...createClock(-18, -44, 4.5),
    createWindows(ARCHED_WINDOW, -18, -56, 1),
    ['dark', 'M-23 1v-10a4.5 4.5 0 0 1 9 0V1Z'],
    createFirs('dark', [52, 44]),
  ],
  imperialDomes: () => [
    ...(
      [
        [-44, 42, 9],
        [44, 42, 9],
        [-23, 60, 11],
        [23, 60, 11],
        [0, 84, 14],
      ] as const
    ).flatMap(([x, height, radius]) => [
      ...createWall(x, radius * 1.5, height),
      ...createOnionDome(x, -height, radius),
      createWindows(ARCHED_WINDOW, x, 15 - height, 1),
    ]),
    ...createWall(0, 110, 22, 'brick'),
    ['brick', traceGrid('q0 -10 11 -15q11 5 11 15Z', -55, -21, 5, 22)],
    ['wall', traceGrid('q0 -10 11 -15q11 5 11 15', -55, -21, 5, 22), 1.3],
    ['window', traceGrid('v-14a4 4 0 0 1 8 0v14Z', -48, -6, 5, 22)],
  ],
  domedCathedral: () => [
    ...createWall(0, 7, 104),
    ...createOnionDome(0, -104, 4),
    ['roof', 'M-24 -66C-24 -102 24 -102 24 -66Z'],
    ['brick', 'M-14 -67Q-13 -86 -3 -92M0 -67V-92M14 -67Q13 -86 3 -92', 0.9],
    ...createWall(0, 52, 66),
    ['window', traceGrid('v-13h2.6v13Z', -22, -48, 7, 6.8)],
    ...createWall(0, 104, 32),
    ...[-44, 44].flatMap((x) => [
      ...createWall(x, 16, 54),
      ...createOnionDome(x, -54, 7),
      createWindows(ARCHED_WINDOW, x, -38, 1, 3),
    ]),
    ['brick', 'M-30 -30L0 -45L30 -30Z'],
    ['roof', traceGrid('v-26h4.5v26Z', -24.5, 0, 6, 9)],
  ],
  clockTower: () => [
    ...createHouse(-20, 84, 34, ARCHED_WINDOW),
    ['dark', traceGrid('l2 -24l2 24Z', -63, -34, 5, 19)],
    ...createWall(32, 20, 74),
    ['brick', traceGrid('v66', 26, -68, 3, 5), 1],
    ['wall', 'M19 -72v-23h26v23Z'],
    ['roof', 'M18 -70v-3h28v3ZM18 -94l8 -13h12l8 13Z'],
    ['window', 'M27 -107v-5h10v5Z'],
    ...createSpire(32, -112, 14, 18),
    ...createClock(32, -83.5, 8),
  ],
  castle: () => [
    ...createWall(-6, 30, 84),
    ['wall', traceGrid('v-6h5v6Z', -21, -83, 4, 8.3)],
    ...createFlag(-6, -88),
    createWindows(ARCHED_WINDOW, -7, -64, 2),
    ...createHouse(10, 60, 46),
    ...(
      [
        [-32, 62],
        [40, 56],
      ] as const
    ).flatMap(([x, height]) => [
      ...createWall(x, 16, height),
      ...createSpire(x, -height, 21, 24),
      createWindows(ARCHED_WINDOW, x - 1, 16 - height, 1),
    ]),
    ['foliage', 'M-80 4L-60 -8L-46 -24L-20 -20L10 -25L50 -22L60 -8L76 4Z'],
    ['roof', 'M-46 -24l8 14l-6 14h28l-4 -24ZM10 -25l12 16l-4 13H76L60 -8L50 -22Z'],
    createFirs('dark', [-60, 32], [-48, 22], [56, 26]),
  ],
  columnGate: () => [
    ['shade', traceGrid('v-46h9v46Z', -47, 1, 6, 17.4)],
    [
      'wall',
      `${traceGrid('v-46h6v46Z', -48, 1, 6, 17.4)}M-52 -44v-13h30v-9h44v9h30v13ZM-54 2v-4H54v4Z`,
    ],
    ['brick', `M-53 -56H53M-51 -45H51${traceGrid('v4', -46, -52.5, 17, 5.75)}`, 1.3],
    [
      'roof',
      `${traceGrid('v-8l-1 -6l3 -3l3 3l-1 6v8h-1.2v-5h-1.6v5Z', -14, -66, 4, 8)}M-2 -72v-14a2 3 0 1 1 4 0v14Z`,
    ],
    ['roof', `M4 -80v-14${traceCircle(4, -96, 2.4)}M-7 -90l7 6`, 1.2],
    ...createTree(-64, 38),
  ],
  breweryGate: () => [
    ...createWall(44, 17, 84, 'brick'),
    ['wall', 'M32 -76v-16h24v16l-4 5h-16Z'],
    ...createOnionDome(44, -92, 11),
    createWindows(SQUARE_WINDOW, 44, -80, 2),
    ...createWall(-14, 84, 52),
    ['wall', 'M-34 -51v-10q20 -20 40 0v10Z'],
    ['roof', `M-58 -52H30M-36 -61q22 -21 44 0${traceGrid('v-8', -53, -53, 2, 78)}`, 2.6],
    ['dark', traceGrid('v-24a12 12 0 0 1 24 0v24Z', -44, 1, 2, 35)],
    [
      'brick',
      `${traceGrid('v-26', -39, 0, 3, 7)}${traceGrid('v-26', -4, 0, 3, 7)}M-54 -43H26${traceGrid('v-40', -50, 0, 3, 35.5)}`,
      1.1,
    ],
    ...createClock(-14, -61, 4.5),
  ],
  roundTower: () => [
    ['wall', 'M-34 1l3 -86h14l3 86Z'],
    ['shade', 'M-21 1l-1 -86h5l3 86Z'],
    ...createSpire(-24, -85, 18, 19),
    ['window', traceGrid('v-5a2 2 0 0 1 4 0v5Z', -27, -72, 1, 0, 3, 24)],
    ...createHouse(14, 44, 20, ARCHED_WINDOW),
    ['dark', 'M-54 6v-32m-8 9h16', 3.4],
    ['dark', traceCircle(-54, -17, 5.5), 1.4],
    ...createTree(52, 42),
  ],
} satisfies Record<string, () => Layer[]>;
