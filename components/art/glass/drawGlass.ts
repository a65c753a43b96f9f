import type { ColorScheme } from '@/constants/palette';
import type { Style } from '@/content/types';
import { mixColors } from '@/data/beerColor';

import {
  drawClipped,
  drawDocument,
  drawGroup,
  fillGradient,
  fillPath,
  strokePath,
  traceEllipse,
  traceSpeckles,
} from '../svg';
import { GLASS_HEIGHT, GLASS_SHAPES, traceProfile, type GlassShape } from './glassShapes';
import { getPour, type Pour } from './pour';

const WHITE = '#FFFFFF';
const FOAM_SHADOW = '#A9793A';

const GLASS_COLORS = {
  light: { outline: '#43362B', body: '#FBF8F0' },
  dark: { outline: '#E6DCC8', body: '#7B766B' },
};

type GlassOptions = {
  scheme: ColorScheme;
  outlineWidth: number;
  /** Inline SVG elements on one web page share a namespace for gradient and clip path ids. */
  idPrefix?: string;
};

function drawBeer(shape: GlassShape, pour: Pour, idPrefix: string): string {
  const { bowl, rimY, rimRadius, bowlBottomY } = shape;
  const surfaceY = Math.round(rimY + (bowlBottomY - rimY) * pour.headRatio);
  const depth = bowlBottomY - surfaceY;
  const surface = `M-36 ${surfaceY}q9 -1.4 18 0t18 0.6t18 -0.6t18 0`;
  const glowColor = mixColors(pour.bottomColor, '#FFE08A', 0.55);
  const glowOpacity = 0.02 + pour.clarity ** 2 * 0.22;
  return [
    fillGradient(
      {
        id: `${idPrefix}beer`,
        top: surfaceY,
        bottom: bowlBottomY,
        stops: [
          [0, pour.topColor],
          [1, pour.bottomColor],
        ],
      },
      traceProfile(bowl),
    ),
    fillPath(glowColor, traceProfile(bowl, -0.5, 0.42), glowOpacity),
    pour.bubbleCount > 0
      ? fillPath(
          '#FFF8DC',
          traceSpeckles(
            pour.bubbleCount,
            [-rimRadius * 0.55, surfaceY + 3, rimRadius * 1.25, depth - 6],
            0.95,
          ),
          0.7,
        )
      : '',
    strokePath(pour.foamColor, 3.4, surface, 0.35),
    fillPath(pour.foamColor, `${surface}V0H-36Z`),
    fillPath(
      FOAM_SHADOW,
      traceSpeckles(9, [-rimRadius, rimY + 2, rimRadius * 2, surfaceY - rimY - 3], 0.8),
      0.25,
    ),
    fillPath('#4A1E00', traceProfile(bowl, 0.72, 1), 0.13),
  ].join('');
}

/** Traces the foam above the rim, from the rim's left end to its right end. */
function traceCrown({ rimY, rimRadius }: GlassShape, pour: Pour): string {
  const formatPoint = (ratio: number, height: number) =>
    `${ratio * rimRadius} ${rimY - height * (0.6 + rimRadius / 40)}`;
  const points: [ratio: number, height: number][] = pour.hasBillowingHead
    ? [
        [-1.22, 3],
        [-1, 7.5],
        [-0.66, 6],
        [-0.55, 10.5],
        [-0.1, 11],
        [0.08, 8],
        [0.28, 10],
        [0.6, 9],
        [0.68, 5.8],
        [1, 7],
        [1.2, 3],
        [1, 0],
      ]
    : [
        [-1, 3.4],
        [-0.5, 4],
        [0, 4],
        [0.5, 4],
        [1, 3.4],
        [1, 0],
      ];
  return `M${formatPoint(-1, 0)}C${points.map((point) => formatPoint(...point)).join(' ')}`;
}

/** Draws `style` in its glass, standing on the origin. Without a style, the glass is empty. */
export function drawGlass(
  style: Style | undefined,
  { scheme, outlineWidth, idPrefix = '' }: GlassOptions,
): string {
  const shape = GLASS_SHAPES[style?.glass ?? 'nonic'];
  const { bowl, rimY, rimRadius, bowlBottomY, handlePath, facetPath } = shape;
  const { outline, body } = GLASS_COLORS[scheme];
  const pour = style && getPour(style);
  const bowlPath = traceProfile(bowl);
  const drawOutlined = (color: string, pathData: string, opacity?: number) =>
    fillPath(color, pathData, opacity) + strokePath(outline, outlineWidth, pathData);

  return drawGroup(
    { y: -GLASS_HEIGHT },
    fillPath('#000000', traceEllipse(1, GLASS_HEIGHT + 0.4, rimRadius * 0.5 + 15, 2.6), 0.16),
    handlePath ? drawOutlined(body, handlePath, 0.85) : '',
    drawOutlined(body, traceProfile(shape.base), 0.9),
    fillPath(outline, traceProfile(shape.base, 0.4, 1), 0.14),
    drawClipped(
      `${idPrefix}bowl`,
      bowlPath,
      pour ? drawBeer(shape, pour, idPrefix) : fillPath(body, bowlPath, 0.5),
      facetPath ? fillPath(WHITE, facetPath, 0.13) + strokePath(WHITE, 0.7, facetPath, 0.35) : '',
      fillGradient(
        {
          id: `${idPrefix}highlight`,
          top: rimY,
          bottom: bowlBottomY,
          stops: [
            [0.1, WHITE, 0.1],
            [0.35, WHITE, 0.55],
            [0.95, WHITE, 0],
          ],
        },
        traceProfile(bowl, -0.82, -0.66) + traceProfile(bowl, 0.82, 0.87),
      ),
    ),
    strokePath(outline, outlineWidth, bowlPath),
    pour ? drawOutlined(pour.foamColor, traceCrown(shape, pour)) : '',
    pour
      ? strokePath(
          pour.foamColor,
          outlineWidth * 1.2,
          `M${outlineWidth - rimRadius} ${rimY}H${rimRadius - outlineWidth}`,
          0.7,
        )
      : '',
  );
}

/** Draws the glass alone, centered in a document of the given size in glass units. */
export function drawGlassDocument(
  style: Style | undefined,
  width: number,
  height: number,
  options: GlassOptions,
): string {
  const handleOffset = style && GLASS_SHAPES[style.glass].handlePath ? 7 : 0;
  return drawDocument(
    width,
    height,
    drawGroup(
      { x: width / 2 - handleOffset, y: (height + GLASS_HEIGHT) / 2 },
      drawGlass(style, options),
    ),
  );
}
