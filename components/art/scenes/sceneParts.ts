/** Pieces shared by landmarks. Each stands on y = 0 and is centered on its `x`. */
import { traceFir } from '../motifs';
import { traceCircle, traceGrid } from '../svg';
import type { Layer } from './sceneColors';

export const ARCHED_WINDOW = 'v-8a2.5 2.5 0 0 1 5 0v8Z';
export const SQUARE_WINDOW = 'v-7h5v7Z';

export function createWall(
  x: number,
  width: number,
  height: number,
  colorName: 'wall' | 'brick' = 'wall',
): Layer[] {
  return [
    [colorName, `M${x - width / 2} 1V${-height}h${width}V1Z`],
    [
      colorName === 'wall' ? 'shade' : 'foliage',
      `M${x + width / 2} 1V${-height}h${-Math.min(7, width * 0.28)}V1Z`,
    ],
  ];
}

/** Centers a grid of windows on `x`. `y` is the sill of the top row. */
export function createWindows(
  shape: string,
  x: number,
  y: number,
  columnCount: number,
  rowCount = 1,
): Layer {
  return [
    'window',
    traceGrid(shape, x - 2.5 - (columnCount - 1) * 4.5, y, columnCount, 9, rowCount, 15),
  ];
}

/** A house seen from its long side. */
export function createHouse(
  x: number,
  width: number,
  height: number,
  windowShape = SQUARE_WINDOW,
): Layer[] {
  const left = x - width / 2;
  return [
    ...createWall(x, width, height),
    ['shade', `M${left} ${-height}h${width}v3h${-width}Z`],
    ['roof', `M${left - 3} ${-height}l9 -15h${width - 12}l9 15Z`],
    [
      'foliage',
      `M${left + 3} ${-height - 5}h${width - 6}M${left + 6} ${-height - 10}h${width - 12}`,
      0.7,
    ],
    createWindows(
      windowShape,
      x - 1,
      15 - height,
      Math.floor((width - 6) / 9),
      Math.floor((height - 3) / 15),
    ),
  ];
}

/** A house seen from its gable end. */
export function createGable(
  x: number,
  width: number,
  height: number,
  colorName: 'wall' | 'brick' = 'wall',
): Layer[] {
  const rise = width * 0.7;
  return [
    [colorName, `M${x - width / 2} ${0.5 - height}l${width / 2} ${-rise}l${width / 2} ${rise}Z`],
    ...createWall(x, width, height, colorName),
    [
      'roof',
      `M${x - width / 2 - 1} ${1 - height}L${x} ${-height - rise}L${x + width / 2 + 1} ${1 - height}`,
      3,
    ],
    createWindows(SQUARE_WINDOW, x, -height - 3, 1),
    createWindows(
      SQUARE_WINDOW,
      x,
      11 - height,
      Math.floor((width - 4) / 9),
      Math.floor(height / 15),
    ),
  ];
}

export function createSpire(x: number, y: number, width: number, height: number): Layer[] {
  return [
    ['roof', `M${x - width / 2} ${y}L${x} ${y - height}L${x + width / 2} ${y}Z`],
    ['dark', `M${x + width * 0.12} ${y}L${x} ${y - height}L${x + width / 2} ${y}Z`],
  ];
}

export function createOnionDome(x: number, y: number, radius: number): Layer[] {
  const formatPoint = (offset: number, rise: number) =>
    `${x + offset * radius} ${y - rise * radius}`;
  const traceDome = (left: number) =>
    `M${formatPoint(left * 0.8, 0)}C${formatPoint(left * 1.7, 1.2)} ${formatPoint(left * 0.2, 1.4)} ${formatPoint(0, 2.4)}C${formatPoint(0.2, 1.4)} ${formatPoint(1.7, 1.2)} ${formatPoint(0.8, 0)}Z`;
  return [
    ['roof', traceDome(-1)],
    ['dark', traceDome(0.35)],
    ['dark', `M${formatPoint(0, 2.2)}v-8m-2 2.5h4`, 1],
  ];
}

export function createClock(x: number, y: number, radius: number): Layer[] {
  return [
    ['lamp', traceCircle(x, y, radius)],
    ['dark', `${traceCircle(x, y, radius)}M${x} ${y - radius * 0.6}V${y}h${radius * 0.5}`, 0.9],
  ];
}

export function createFlag(x: number, y: number): Layer[] {
  return [
    ['dark', `M${x} ${y}v-11`, 0.9],
    ['roof', `M${x} ${y - 11}q5 0 11 3q-6 0 -11 3Z`],
  ];
}

export function createSmoke(x: number, y: number): Layer {
  return [
    'cloud',
    traceCircle(x + 1, y - 4, 3) +
      traceCircle(x + 6, y - 9, 4.5) +
      traceCircle(x + 14, y - 12, 6) +
      traceCircle(x + 24, y - 13, 7) +
      traceCircle(x + 33, y - 12, 4.5),
  ];
}

export function createTree(x: number, height: number): Layer[] {
  const traceClump = (offset: number, rise: number, radius: number) =>
    traceCircle(x + offset * height, -rise * height, radius * height);
  return [
    [
      'roof',
      traceClump(-0.24, 0.48, 0.19) +
        traceClump(0.25, 0.5, 0.2) +
        traceClump(0, 0.52, 0.22) +
        traceClump(0.14, 0.72, 0.2),
    ],
    [
      'foliage',
      traceClump(-0.24, 0.56, 0.17) + traceClump(-0.06, 0.77, 0.22) + traceClump(0.08, 0.62, 0.14),
    ],
    ['brick', traceClump(-0.12, 0.83, 0.1) + traceClump(-0.28, 0.62, 0.07)],
    [
      'dark',
      `M${x} 1V${-height * 0.42}m0 ${height * 0.18}l${height * 0.13} ${-height * 0.16}`,
      Math.round(height / 7) / 2,
    ],
  ];
}

export function createPoplar(x: number, height: number): Layer[] {
  const traceSide = (direction: number) =>
    `M${x} -5C${x + direction * height * 0.2} ${-height * 0.2} ${x + direction * height * 0.1} ${-height * 0.8} ${x} ${-height}Z`;
  return [
    ['foliage', traceSide(-1)],
    ['roof', traceSide(1)],
    ['dark', `M${x} 2V${-height * 0.4}`, 1.3],
  ];
}

export function createFirs(colorName: Layer[0], ...firs: [x: number, height: number][]): Layer {
  return [colorName, firs.map(([x, height]) => traceFir(x, 4, height)).join('')];
}

export function createFence(left: number, postCount: number): Layer {
  return [
    'dark',
    traceGrid('v-10', left, 9, postCount, 9) +
      traceGrid(`h${postCount * 9 - 3}`, left - 3, 2, 1, 0, 2, 4),
    1.1,
  ];
}
