import { drawSymmetric, fillPath, strokePath, traceGrid } from './svg';

/** Traces a fir tree that stands on (`x`, `y`). */
export function traceFir(x: number, y: number, height: number): string {
  const rightSide = [
    [0.17, 0.66],
    [0.08, 0.67],
    [0.25, 0.38],
    [0.13, 0.4],
    [0.33, 0.1],
    [0.04, 0.12],
    [0.04, 0],
  ] as const;
  const formatSide = (direction: number) =>
    rightSide.map(([offset, rise]) => `${x + direction * offset * height} ${y - rise * height}`);
  return `M${x} ${y - height}L${[...formatSide(1), ...formatSide(-1).reverse()].join(' ')}Z`;
}

/** Traces `count` ripples, each 12 wide. */
export function traceWaves(x: number, y: number, count: number): string {
  return `M${x} ${y}${'q3 -3 6 0t6 0'.repeat(count)}`;
}

/** Draws an ear of grain, 84 high, on a stalk that rises from the origin. */
export function drawGrainEar(color: string): string {
  return (
    strokePath(color, 1.5, 'M0 0V-62') +
    fillPath(color, 'M0 -61q-6 -7 0 -15q6 8 0 15Z') +
    drawSymmetric(
      fillPath(color, traceGrid('q-1 -10 8.5 -13q1 10 -8.5 13Z', 1, -56, 1, 0, 4, 9)),
      strokePath(color, 0.7, `${traceGrid('l3.5 -11', 9, -68, 1, 0, 4, 9)}M0 -75v-9`),
    )
  );
}
