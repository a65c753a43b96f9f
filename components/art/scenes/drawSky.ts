import type { ColorScheme } from '@/constants/palette';

import {
  drawGroup,
  fillGradient,
  fillPath,
  formatPolarPoint,
  repeatShape,
  strokePath,
  traceCircle,
  traceSpeckles,
} from '../svg';
import type { SceneColors, TimeOfDay } from './sceneColors';

const CLOUD_PATH = 'M-28 0a7 7 0 0 1 9 -7a11 11 0 0 1 20 -5a8 8 0 0 1 13 5q12 -1 14 7Z';
const BIRDS_PATH = 'M0 0q4 -3 6 1q2 -4 6 -1M16 -8q3 -2 5 1q2 -3 5 -1M20 5q2 -2 4 1q2 -3 4 -1';

function drawSunlight(timeOfDay: TimeOfDay, { sun, cloud }: SceneColors, drift: number): string[] {
  switch (timeOfDay) {
    case 'dawn':
      return [
        drawGroup(
          { x: 200, y: 112 },
          fillPath(
            sun,
            repeatShape(
              18,
              (index) =>
                `M0 0L${formatPolarPoint(260, index * 20 - 5)} ${formatPolarPoint(260, index * 20 + 5)}Z`,
            ),
            0.3,
          ),
        ),
        fillPath(sun, traceCircle(200, 104, 66)),
      ];
    case 'noon':
      return [
        fillPath(sun, traceCircle(200, 92, 82), 0.3),
        fillPath(sun, traceCircle(200, 92, 68), 0.9),
        drawGroup({ x: 40 + drift * 2, y: 42 }, fillPath(cloud, CLOUD_PATH)),
        drawGroup(
          { x: 372 - drift, y: 52, scale: 1.2, mirrored: true },
          fillPath(cloud, CLOUD_PATH),
        ),
        drawGroup({ x: 280 + drift, y: 24, scale: 0.6 }, fillPath(cloud, CLOUD_PATH)),
      ];
    case 'sunset':
      return [
        ...[150, 116].map((radius) => fillPath(sun, traceCircle(200, 120, radius), 0.17)),
        fillPath(sun, traceCircle(200, 120, 84), 0.85),
        strokePath(
          cloud,
          5,
          `M${10 + drift} 38h62m-40 5h70M${300 - drift} 52h70m-30 -5h56M${96 + drift} 70h44`,
          0.55,
        ),
      ];
    case 'twilight':
      return [
        ...[96, 78].map((radius) => fillPath(sun, traceCircle(200, 86, radius), 0.14)),
        fillPath(sun, traceCircle(200, 86, 62), 0.92),
      ];
  }
}

/** `variant` is any non-negative integer. It shifts the clouds, birds and stars. */
export function drawSky(
  timeOfDay: TimeOfDay,
  colors: SceneColors,
  scheme: ColorScheme,
  variant: number,
): string {
  const drift = (variant * 13) % 36;
  const hasStars = scheme === 'dark' || timeOfDay === 'twilight';
  return [
    fillGradient(
      {
        id: 'sky',
        top: 0,
        bottom: 140,
        stops: [
          [0, colors.skyTop],
          [1, colors.skyBottom],
        ],
      },
      'M0 0H400V200H0Z',
    ),
    hasStars
      ? fillPath('#FFF6DC', traceSpeckles(30 + (variant % 9), [0, 3, 400, 76], 0.95), 0.8)
      : '',
    ...drawSunlight(timeOfDay, colors, drift),
    hasStars
      ? ''
      : drawGroup(
          { x: variant % 2 ? 96 + drift / 2 : 262 + drift / 2, y: 34 },
          strokePath(colors.roof, 0.9, BIRDS_PATH),
        ),
  ].join('');
}
