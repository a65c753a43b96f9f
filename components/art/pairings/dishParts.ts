import { drawGroup, fillPath, strokePath, traceEllipse, traceGrid } from '../svg';

export const CREAM = '#FFF9EA';
export const HERB_GREEN = '#4C8034';
export const TOMATO_RED = '#D8402C';

type Placement = [x: number, y: number, angle?: number];

export function drawCopies(placements: Placement[], ...children: string[]): string {
  return placements.map(([x, y, angle]) => drawGroup({ x, y, angle }, ...children)).join('');
}

export function drawLemonWedge(x: number, y: number): string {
  return drawGroup(
    { x, y, angle: -12 },
    fillPath('#EDBE1E', 'M-14 -10a14 12 0 0 0 28 0Z'),
    fillPath('#FBEA8E', 'M-11.5 -10a11.5 9.5 0 0 0 23 0Z'),
    strokePath(CREAM, 0.9, 'M-7 -3L0 -10V-1M0 -10L7 -3'),
  );
}

export function drawPlate(): string {
  return (
    fillPath('#D5C9B0', traceEllipse(0, -11, 66, 14)) +
    fillPath(CREAM, traceEllipse(0, -14, 68, 14)) +
    strokePath('#5C8CA0', 0.9, traceEllipse(0, -14, 62, 11.5))
  );
}

export function drawBoard(): string {
  return (
    fillPath('#96602E', 'M-68 -7H68v5q0 3 -3 3H-65q-3 0 -3 -3Z') +
    fillPath('#D9A866', 'M-56 -26H56L68 -7H-68Z') +
    strokePath('#BC8846', 0.8, 'M-56 -11h40m14 0h56M-50 -20h24m40 0h36')
  );
}

/** The surface of the contents is centered on y = -42. */
export function drawBowl(color: string, contentsColor: string): string {
  return [
    fillPath(color, 'M-54 -42C-54 -18 -38 -7 -22 -4V0H22V-4C38 -7 54 -18 54 -42Z'),
    fillPath('#000000', 'M54 -42C54 -18 38 -7 22 -4V0H-22V-4Q36 -6 40 -42Z', 0.15),
    strokePath(CREAM, 1.2, 'M-48 -27Q0 -8 48 -27', 0.8),
    fillPath(CREAM, traceEllipse(0, -42, 54, 14)),
    fillPath(contentsColor, traceEllipse(0, -42, 50, 11.5)),
  ].join('');
}

export function drawSteam(y: number): string {
  return strokePath('#FFFFFF', 2.2, traceGrid('q-6 -7 0 -13t0 -13', -18, y, 3, 18), 0.6);
}
