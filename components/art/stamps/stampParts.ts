import { drawGroup, formatPolarPoint, repeatShape } from '../svg';

export type StampColors = {
  ink: string;
  /** The opaque fill of the stamp, also used to cut detail out of solid ink. */
  paper: string;
  name: string;
  banner: string;
  onBanner: string;
};

/** `text` is not escaped, because SvgXml does not decode entities. It must not contain "<". */
export function drawText(text: string, y: number, fontSize: number, color: string): string {
  return `<text y="${y}" font-size="${fontSize}" fill="${color}" text-anchor="middle">${text}</text>`;
}

/** Approximate advance widths of Source Serif capitals, in em. */
const LETTER_WIDTHS: Record<string, number> = {
  ' ': 0.2,
  I: 0.38,
  S: 0.54,
  L: 0.58,
  E: 0.6,
  P: 0.6,
  T: 0.62,
  M: 0.9,
  W: 0.98,
};
const DEFAULT_LETTER_WIDTH = 0.69;

type ArcTextOptions = {
  /** Distance from the origin to the baseline. Negative values set the text along the bottom. */
  radius: number;
  fontSize: number;
  /** Extra space between letters, in em. */
  tracking: number;
};

export function drawArcText(
  text: string,
  color: string,
  { radius, fontSize, tracking }: ArcTextOptions,
): string {
  const degreesPerEm = (fontSize / radius) * (180 / Math.PI);
  let totalAngle = 0;
  const letters = [...text].map((letter) => {
    const letterAngle = ((LETTER_WIDTHS[letter] ?? DEFAULT_LETTER_WIDTH) + tracking) * degreesPerEm;
    totalAngle += letterAngle;
    return letter === ' '
      ? ''
      : drawGroup(
          { angle: totalAngle - letterAngle / 2 },
          drawText(letter, -radius, fontSize, color),
        );
  });
  return drawGroup({ angle: -totalAngle / 2 }, ...letters);
}

/** Traces `count` radial lines over `sweep` degrees, centered on straight up. Odd lines are shorter. */
export function traceRays(
  innerRadius: number,
  outerRadius: number,
  count: number,
  sweep: number,
): string {
  return repeatShape(count, (index) => {
    const angle = sweep * (index / (count - 1) - 0.5);
    const endRadius = outerRadius - (index % 2) * (outerRadius - innerRadius) * 0.35;
    return `M${formatPolarPoint(innerRadius, angle)}L${formatPolarPoint(endRadius, angle)}`;
  });
}

export function traceSparkle(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y} `;
  return `M${x} ${y - radius}${curve}${x + radius} ${y}${curve}${x} ${y + radius}${curve}${x - radius} ${y}${curve}${x} ${y - radius}Z`;
}
