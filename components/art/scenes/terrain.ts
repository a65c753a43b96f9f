/** Full-width layers of a scene, in the coordinates of the 400 by 200 picture. */
import { traceFir, traceWaves } from '../motifs';
import { repeatShape, scatterShapes, traceCircle, traceGrid } from '../svg';
import type { Layer } from './sceneColors';

const FOOTHILLS: Layer = ['far', 'M0 122Q50 106 110 126T230 130T330 120T400 118V156H0Z'];

export const BACKDROPS = {
  alps: () => [
    [
      'distant',
      'M0 84L30 52L58 80L76 70L122 34L160 84L200 100L246 76L282 42L312 76L336 62L366 36L400 76V156H0Z',
    ],
    [
      'ripple',
      'M122 34L99 52l13 -2l3 10l9 -9l17 8ZM282 42L263 60l12 -3l6 8l5 -9l13 5ZM366 36L346 53l12 -2l5 8l6 -8l14 5ZM30 52L16 67l10 -3l5 6l4 -6l10 3Z',
    ],
    [
      'far',
      'M122 34l38 50l40 16l-50 30l-20 -44l6 -14l-12 -21ZM282 42l30 34l22 54l-38 -24l-2 -30l-8 -20ZM366 36l34 40v50l-26 -36l3 -18l-8 -21Z',
    ],
    FOOTHILLS,
  ],
  volcano: () => [
    ['distant', 'M0 110L50 92L96 108L170 116Q236 92 272 42l9 -4l10 6Q330 98 400 108V156H0Z'],
    [
      'ripple',
      'M272 42l9 -4l10 6q10 14 22 25l-14 -4l-2 12l-11 -13l-8 14l-6 -14l-20 5q12 -14 20 -27Z',
    ],
    FOOTHILLS,
    ['far', repeatShape(30, (index) => traceFir(index * 14, 136, 22 + ((index * 7) % 11)))],
  ],
  hills: () => [
    ['distant', 'M0 104Q60 70 130 102T260 100T400 92V156H0Z'],
    FOOTHILLS,
    [
      'far',
      [128, 137, 262, 272, 281]
        .map((x) => traceCircle(x, x < 200 ? 129 : 119, 5 + (x % 3)))
        .join(''),
    ],
  ],
  highlands: () => [
    [
      'distant',
      'M0 78Q24 50 48 62T104 58Q124 44 146 76T220 104Q256 52 286 56T340 76T400 60V156H0Z',
    ],
    ['far', 'M0 100Q40 84 84 108T190 146Q250 132 300 108T400 98V156H0Z'],
  ],
  forest: () => [
    ['distant', 'M0 90Q80 60 170 102T400 80V156H0Z'],
    [
      'far',
      `${repeatShape(27, (index) => traceFir(index * 15.5, 150, 44 + ((index * 13) % 23)))}M0 138H400V156H0Z`,
    ],
  ],
  plain: () => [
    ['distant', 'M0 128H22l10 -14H84l12 14H250l10 -10h36l8 10H400V156H0Z'],
    ['far', 'M0 138Q100 130 200 140T400 136V156H0Z'],
  ],
  rooftops: () => [
    [
      'distant',
      `M-14 156V110${'h12l8 -12l8 12h8v-14l5 -26l5 26v20h12v-12h6v-6h4v6h14l8 10v-4h20l9 -12l9 12h14'.repeat(3)}V156Z`,
    ],
    ['far', `M0 156V130${'l9 -12l9 12h6v-10h4v-5h3v5h14l7 10h8l7 -9l7 9h6'.repeat(5)}V156Z`],
    ['distant', traceGrid('h2.5v4h-2.5Zm5 0h2.5v4h-2.5Z', 5, 132, 16, 28, 2, 9)],
  ],
  sea: () => [
    ['distant', 'M0 102Q30 94 60 108T136 130H0ZM400 110Q360 106 336 120T280 130H400Z'],
    ['water', 'M0 129H400V156H0Z'],
    [
      'ripple',
      scatterShapes(18, [0, 133, 390, 16], (x, y, size) => `M${x} ${y}h${size * 16}`),
      0.7,
    ],
  ],
} satisfies Record<string, () => Layer[]>;

const GROUND_PATH = 'M0 151H400V200H0Z';

function createWater(): Layer[] {
  return [
    ['water', GROUND_PATH],
    [
      'ripple',
      repeatShape(14, (index) =>
        traceWaves(index * 29, 156.5 + ((index * 5) % 12), 1 + (index % 2)),
      ),
      0.8,
    ],
  ];
}

export const GROUNDS = {
  meadow: () => [
    ['ground', 'M0 148Q100 144 200 150T400 147V200H0Z'],
    ['shade', 'M0 164Q120 150 220 160T400 158V200H0Z'],
    [
      'foliage',
      scatterShapes(22, [0, 156, 400, 13], (x, y) => `M${x - 2} ${y - 3}l2 3v-4m0 4l2 -3`),
      0.7,
    ],
  ],
  field: () => [
    ['shade', GROUND_PATH],
    [
      'brick',
      repeatShape(
        25,
        (index) => `M${200 + (index - 12) * 17} 151L${196 + (index - 12) * 34} 176h9Z`,
      ),
    ],
  ],
  cobbles: () => [
    ['ground', GROUND_PATH],
    ['shade', traceGrid('h7m0 5h8', 0, 156, 27, 15, 2, 10), 2.4],
  ],
  openWater: createWater,
  river: () => [...createWater(), ['brick', 'M0 151.5H400', 1.6]],
} satisfies Record<string, () => Layer[]>;

/** What the glass stands on. */
export const SURFACES = {
  planks: () => [
    ['tableShade', 'M0 170H400V200H0Z'],
    [
      'dark',
      repeatShape(
        11,
        (index) => `M${200 + (index - 5.5) * 40} 171L${200 + (index - 5.5) * 58} 200`,
      ),
      0.8,
    ],
    ['table', 'M0 170H400', 1.6],
  ],
  stone: () => [
    ['table', 'M0 170H400V200H0Z'],
    ['tableShade', 'M0 187H400V200H0Z'],
    ['dark', `M0 187H400${traceGrid('v13', 20, 187, 10, 40)}`, 0.9],
    ['tableShade', 'M0 170H400', 1.2],
  ],
  checkeredCloth: () => [
    ['table', 'M0 170H400V200H0Z'],
    [
      'tableShade',
      repeatShape(4, (row) =>
        repeatShape(11, (column) => {
          const formatCorner = (columnOffset: number, rowOffset: number) =>
            `${200 + (column * 2 - 11 + (row % 2) + columnOffset) * (20 + (row + rowOffset) * 2.5)} ${170 + (row + rowOffset) * 7.5}`;
          return `M${formatCorner(0, 0)}L${formatCorner(1, 0)} ${formatCorner(1, 1)} ${formatCorner(0, 1)}Z`;
        }),
      ),
    ],
  ],
} satisfies Record<string, () => Layer[]>;
