import { repeatShape, traceGrid } from '../svg';
import type { Layer } from './sceneColors';
import {
  createFlag,
  createGable,
  createHouse,
  createSpire,
  createWall,
  createWindows,
  ARCHED_WINDOW,
} from './sceneParts';

function createMast(x: number, height: number): Layer[] {
  const sailHeight = (height - 16) / 3;
  const traceSails = (widthRatio: number) =>
    repeatShape(3, (index) => {
      const halfWidth = 9 + index * 3.5;
      const width = halfWidth * 2 * widthRatio;
      return `M${x - halfWidth} ${4 - height + index * sailHeight}h${width}q7 ${sailHeight / 2} 2 ${sailHeight - 2}q${-width / 2} ${-4 * widthRatio} ${-width} 0q4 ${-sailHeight / 2} -2 ${2 - sailHeight}Z`;
    });
  return [
    ['dark', `M${x} 0V${-height}`, 1.6],
    ['wall', traceSails(1)],
    ['shade', traceSails(0.25)],
    ['roof', traceSails(1), 0.6],
    ...createFlag(x, -height),
  ];
}

function createSailboat(x: number, y: number, height: number): Layer[] {
  const beam = height * 0.42;
  return [
    ['wall', `M${x - 1} ${y - 8}v${-height}q${-beam * 0.8} ${height / 2} ${-beam} ${height}Z`],
    [
      'foliage',
      `M${x + 1} ${y - 8}v${-height * 0.85}q${beam * 0.8} ${height * 0.4} ${beam} ${height * 0.85}Z`,
    ],
    ['dark', `M${x - beam - 2} ${y - 5}h${beam * 2 + 7}l-8 7h${5 - beam * 2}Z`],
    ['dark', `M${x} ${y - 4}v${-height - 6}`, 1.1],
  ];
}

function createPalm(x: number, height: number, lean: number): Layer[] {
  const traceFronds = (direction: number) =>
    (
      [
        [26, 8],
        [25, -8],
        [12, -19],
        [16, 19],
      ] as const
    )
      .map(
        ([reach, drop]) =>
          `M${x + lean} ${-height}q${direction * reach * 0.6} ${drop / 2 - 12} ${direction * reach} ${drop}q${-direction * reach * 0.45} ${-drop / 2 - 3} ${-direction * reach} ${-drop}Z`,
      )
      .join('');
  return [
    ['dark', `M${x} 6q0 ${-height / 2} ${lean} ${-height - 6}`, 2.8],
    ['foliage', traceFronds(-1)],
    ['roof', traceFronds(1)],
  ];
}

export const WATER_LANDMARKS = {
  tallShip: () => [
    ['dark', 'M-54 -12L-30 -78L2 -100L32 -82L70 -16L46 -6', 0.6],
    ['wall', 'M42 -62L66 -18L50 -16Z'],
    ...createMast(-30, 78),
    ...createMast(32, 82),
    ...createMast(2, 100),
    ['dark', 'M-56 -14h18v6H36L58 -14Q52 4 40 11H-46Q-54 2 -56 -14Z'],
    ['shade', 'M-50 -3H48', 1.2],
    ['lamp', traceGrid('h3v3h-3Z', -38, 1, 8, 10)],
  ],
  docks: () => [
    ...createGable(-46, 36, 60, 'brick'),
    ...createGable(-9, 36, 48),
    ['dark', 'M22 0L28 -50h6L40 0M24 -16H38L26 -32H36M31 -50V-68L62 -88L31 -48L18 -56L31 -68', 1.7],
    ['dark', 'M62 -88v34l-6 7m6 -7l6 7', 0.8],
    ['foliage', 'M55 -47h14v12h-14ZM44 0v-10h12v10Z'],
    ['roof', `M-80 0H64v5H-80Z${traceGrid('v14h3.5v-14Z', -70, -2, 8, 18)}`],
  ],
  lighthouse: () => [
    ...createHouse(18, 42, 32),
    ['wall', 'M-26 -10l6 -72h16l6 72Z'],
    ['shade', 'M-6 -10l-3 -72h5l6 72Z'],
    ['roof', 'M-24.5 -28l1 -12h23l1 12ZM-22.3 -54l1 -12h18.6l1 12Z'],
    ['lamp', 'M-18 -84v-12h12v12Z'],
    ['dark', 'M-23 -83h22M-18 -84v-12m6 0v12m6 0v-12', 1.5],
    ...createSpire(-12, -96, 19, 11),
    ['foliage', 'M-80 12L-62 -4L-46 -6L-34 -17L0 -14L42 -14L52 0L68 12Z'],
    ['dark', 'M-34 -17l8 16l-8 13h26l-6 -16ZM26 -14h16L52 0L68 12H30l6 -12Z'],
  ],
  sailboats: () => [...createSailboat(38, -6, 36), ...createSailboat(-18, 8, 76)],
  palms: () => [
    ['shade', 'M-84 18Q-60 -4 -10 0T70 18Z'],
    ...createPalm(-34, 94, 10),
    ...createPalm(-2, 62, 18),
    ['wall', 'M-56 8C-64 -14 -60 -30 -56 -38C-50 -30 -45 -14 -50 8Z'],
    ['roof', 'M-56 -35L-53 7', 1.4],
  ],
  suspensionBridge: () => [
    [
      'roof',
      repeatShape(
        19,
        (index) => `M${(index - 9) * 10} -20v${-84 * (1 - Math.abs(index - 9) / 11) ** 2}`,
      ),
      0.7,
    ],
    ['roof', 'M-110 -20Q-55 -20 0 -104Q55 -20 110 -20', 1.8],
    [
      'roof',
      `M-10 8L-8 -108h4.5V8ZM10 8L8 -108h-4.5V8Z${traceGrid('h10v5h-10Z', -5, -105, 1, 0, 4, 21)}`,
    ],
    ['dark', 'M-110 -21H124v5H-110ZM-14 4h28v7h-28Z'],
  ],
  archBridge: () => [
    [
      'roof',
      repeatShape(11, (index) => `M${(index - 5) * 9} -26V${-78 + (index - 5) ** 2 * 1.4}`),
      0.9,
    ],
    ['roof', 'M-56 -24Q0 -132 56 -24M-54 2Q0 -138 54 2', 2.6],
    ['dark', 'M-90 -28H124v5H-90Z'],
    ...[-60, 60].flatMap((x) => [
      ...createWall(x, 17, 46),
      createWindows(ARCHED_WINDOW, x - 1, -30, 1, 2),
    ]),
  ],
  stoneBridge: () => [
    ...createWall(-40, 26, 70),
    ...createSpire(-40, -70, 32, 32),
    createWindows(ARCHED_WINDOW, -41, -52, 2, 2),
    ['brick', `M-84 8V-24Q20 -36 124 -18V8h-14${'v-6a15 17 0 0 0 -30 0v6h-9'.repeat(5)}Z`],
    ['wall', 'M-84 -24Q20 -36 124 -18', 2.6],
    ['dark', traceGrid('v-15', -4, -30, 3, 28), 1.1],
    ['lamp', traceGrid('l-1.5 -5l3 -2l3 2l-1.5 5Z', -5.5, -44, 3, 28)],
  ],
} satisfies Record<string, () => Layer[]>;
