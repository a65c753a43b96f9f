import type { GlassId } from '@/content/glasses';

import { traceGrid } from '../svg';

/** A glass is centered on x = 0 and stands on y = GLASS_HEIGHT. */
export const GLASS_HEIGHT = 100;

type Point = { x: number; y: number };

/** The right half of an outline, top to bottom: a start point, then three points per cubic curve. */
type Profile = Point[];

export type GlassShape = {
  bowl: Profile;
  /** The solid glass below the bowl: a stem and foot, or a thick bottom. */
  base: Profile;
  rimY: number;
  rimRadius: number;
  bowlBottomY: number;
  handlePath?: string;
  facetPath?: string;
};

function parseProfile(points: string): Profile {
  return points.split(',').map((point) => {
    const [x = 0, y = 0] = point.split(' ').map(Number);
    return { x, y };
  });
}

function createShape(bowlPoints: string, basePoints: string): GlassShape {
  const bowl = parseProfile(bowlPoints);
  const yValues = bowl.map(({ y }) => y);
  return {
    bowl,
    base: parseProfile(basePoints),
    rimY: Math.min(...yValues),
    rimRadius: bowl[0]?.x ?? 0,
    bowlBottomY: Math.max(...yValues),
  };
}

/** Traces the area between two horizontally scaled copies of `profile`; by default, all of it. */
export function traceProfile(profile: Profile, leftScale = -1, rightScale = 1): string {
  const traceSide = (points: Profile, scale: number) => {
    const [start, ...curvePoints] = points.map(({ x, y }) => `${x * scale} ${y}`);
    return `${start}C${curvePoints.join(' ')}`;
  };
  return `M${traceSide(profile, rightScale)}L${traceSide([...profile].reverse(), leftScale)}Z`;
}

export const GLASS_SHAPES: Record<GlassId, GlassShape> = {
  pilsner: createShape(
    '16 7,16.5 28,12 56,7.5 80,6.8 84,4 86,0 86',
    '6.5 82,4 87,2.4 89,3.2 93,4.5 97,16 96.5,16 100',
  ),
  nonic: createShape(
    '22 14,22 17,21.7 19,21.7 21,21.7 25,24 26,24 30,24 34,21.3 36,21 40,20 58,18 78,16.4 94',
    '16.4 94,16 98,16.4 100,13.5 100',
  ),
  shaker: createShape('23.5 16,21 41,18.5 66,16 91', '16 91,15.2 98,16 100,13 100'),
  weizen: createShape(
    '15.5 7,18.5 15,19.5 25,18 36,16.3 49,11 60,10.5 74,10.3 82,11.3 87,12 91',
    '12 91,12.6 95,15.5 100,12 100',
  ),
  stange: createShape('13.5 12,13.5 40,13.5 70,13.5 94', '13.5 94,13.5 98,14 100,11.5 100'),
  mug: {
    ...createShape('22 24,25 44,25 72,21.5 91', '21.5 91,22 94,25.5 100,20 100'),
    handlePath:
      'M23.3 35C36 32 42 37 42 49V62C42 75 34 81 23 81L23.7 74C31 74 35.5 70 35.5 61V50C35.5 42 32 40 24 42Z',
    facetPath: traceGrid('v7a4 4 0 0 0 8 0v-7a4 4 0 0 0 -8 0Z', -19.6, 52, 4, 10.4, 2, 20),
  },
  tulip: createShape(
    '18.5 12,15.5 17,15.3 23,18 30,21 37,24.5 43,24.5 52,24.5 66,12 74,0 75',
    '7 73,2.4 77,2 82,2.4 91,3 97,18 96,18 100',
  ),
  goblet: createShape(
    '29 20,32 45,23 65,0 67',
    '8 65,4 68,2.8 71,2.8 75,2.8 77,5.2 77.5,5.2 80,5.2 82.5,2.8 83,2.8 85,2.8 89,3 91,5 93,9 96.5,21 96,21 100',
  ),
  snifter: createShape(
    '18.5 26,22 37,29.5 47,29.5 60,29.5 74,14 82,0 82',
    '8 80,3 84,2.6 87,3 91,4 97,19 96,19 100',
  ),
  flute: createShape(
    '11 6,13.5 20,14.5 38,12.5 52,11 63,6 70,0 71',
    '4.5 69,1.8 74,1.6 82,2 92,2.6 97,15 96.5,15 100',
  ),
};
