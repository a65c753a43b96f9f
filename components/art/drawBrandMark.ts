import {
  drawDocument,
  drawGroup,
  drawSymmetric,
  fillPath,
  strokePath,
  traceCircle,
  traceScallopedCircle,
} from './svg';

const CENTER_BRACTS =
  'M0 -24C7 -19 11 -8 0 1C-11 -8 -7 -19 0 -24Z' +
  'M0 4.5Q5.4 0.4 7.8 -4.8Q9.6 -2.8 12 -1.5C12 7 7 13 0 17C-7 13 -12 7 -12 -1.5Q-9.6 -2.8 -7.8 -4.8Q-5.4 0.4 0 4.5Z' +
  'M0 20.2Q4.6 17.6 7.9 14L10 15.5C9.5 22 5.5 27 0 30.5C-5.5 27 -9.5 22 -10 15.5L-7.9 14Q-4.6 17.6 0 20.2Z' +
  'M0 33.7Q2.7 32 4.9 30.1L7 31Q5.4 36.6 0 40.5Q-5.4 36.6 -7 31L-4.9 30.1Q-2.7 32 0 33.7Z';

const SIDE_BRACTS =
  'M4.2 -24.4C16 -25 25 -14 25 -1C18 -1 12.4 -4 9.2 -8C10.4 -14 8.4 -20 4.2 -24.4Z' +
  'M14.7 -0.2Q18.4 1.4 22.6 1.7Q23.2 10 20 16.2Q14 15.4 9.8 11.8Q14.3 6.4 14.7 -0.2Z' +
  'M12.6 16.9Q14.8 17.9 17.4 18.5Q16.6 25.4 12.6 29.7Q9.4 29.2 7 28Q11.7 23.2 12.6 16.9Z';

/** Draws a hop cone about 50 wide and 76 high, centered on the origin. */
export function drawHopCone(color: string): string {
  return drawGroup(
    { y: -3 },
    fillPath(color, CENTER_BRACTS),
    drawSymmetric(fillPath(color, SIDE_BRACTS)),
    strokePath(color, 3.2, 'M0 -28Q0 -33 5 -35'),
  );
}

export function drawBrandMark(color: string, outlineColor = color): string {
  return drawDocument(
    100,
    100,
    drawGroup(
      { x: 50, y: 50, angle: -9 },
      strokePath(outlineColor, 2.8, traceScallopedCircle(44.5, 3.4, 20)),
      strokePath(outlineColor, 1.2, traceCircle(0, 0, 39)),
      drawGroup({ y: 0.5, scale: 0.82 }, drawHopCone(color)),
    ),
  );
}
