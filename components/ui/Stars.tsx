import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const STAR_COUNT = 5;
const STAR_BOX_SIZE = 24;
// Both paths are relative to the star's top point.
const STAR_PATH =
  'l2.9 6.9 7.5 0.65 -5.7 4.9 1.7 7.35 -6.4 -3.9 -6.4 3.9 1.7 -7.35 -5.7 -4.9 7.5 -0.65z';
const LEFT_HALF_PATH = 'v15.9 l-6.4 3.9 1.7 -7.35 -5.7 -4.9 7.5 -0.65z';

type StarsProps = {
  rating: number;
  size: number;
  /** The horizontal space for each star. Defaults to `size`. */
  cellWidth?: number;
};

/** Five decorative stars, drawn as two paths so that list rows stay cheap. */
export function Stars({ rating, size, cellWidth = size }: StarsProps) {
  const { colors } = useTheme();
  const cellBoxWidth = (STAR_BOX_SIZE * cellWidth) / size;
  let outlinePath = '';
  let fillPath = '';
  for (let index = 0; index < STAR_COUNT; index++) {
    const moveToTop = `M${(index + 0.5) * cellBoxWidth} 2`;
    outlinePath += moveToTop + STAR_PATH;
    if (rating > index) fillPath += moveToTop + (rating >= index + 1 ? STAR_PATH : LEFT_HALF_PATH);
  }

  return (
    <Svg
      width={cellWidth * STAR_COUNT}
      height={size}
      viewBox={`0 0 ${cellBoxWidth * STAR_COUNT} ${STAR_BOX_SIZE}`}
      aria-hidden
    >
      <Path
        d={outlinePath}
        fill="none"
        stroke={colors.star}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
      {fillPath !== '' && <Path d={fillPath} fill={colors.star} />}
    </Svg>
  );
}
