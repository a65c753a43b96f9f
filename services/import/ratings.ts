import { isMissingValue, memoizeByCell } from './cells';
import { mapInTimeSlices } from '../timeSlices';
import { type ChoiceQuestion, RATING_SCALES, type RatingScale, type SkipReason } from './types';

const STAR_SCALE = 5;
const MIN_STARS = 0.5;
const MAX_RATING_LENGTH = 40;

const NUMERIC_RATING =
  /^(\d*\.?\d+(?:e[+-]?\d+)?) ?(?:(%)|(?:\/|out of|of|von|van|op|uit|sur|de|sobre) ?(\d+(?:\.0)?))? ?(?:([★⭐*]|stars?|sterne?|ster(?:ren)?|[ée]toiles?|estrellas?)|points?|pts|punkte|punten|puntos)?$/;
const STAR_RATING = /^([★⭐*]*)(\.5)?(☆*)$/;
const HEADER_SCALE = /(?:\/ ?|of |[01] ?[-–] ?)([1-9]\d?)\D*$|(?:^|[^\d.,])(5|10|20|50|100)\D*$/;

/** `scale` is set when the cell states its own, as "4/5", "85%" and "★★★★" do. */
type RatingCell = { value: number; scale?: number };

export function parseRatingCell(cell: string): RatingCell | undefined {
  if (cell === '' || cell.length > MAX_RATING_LENGTH) return undefined;
  const text = cell
    .replace(/ ?½| 1\/2/, '.5')
    .normalize('NFKC')
    .replace(/\uFE0F/g, '')
    .replace(',', '.')
    .toLowerCase()
    .trim();

  const starMatch = STAR_RATING.exec(text.replaceAll(' ', ''));
  if (starMatch) {
    const [, fullStars = '', halfStar, emptyStars = ''] = starMatch;
    const value = fullStars.length + (halfStar ? 0.5 : 0);
    if (value === 0) return undefined;
    const starCount = Math.ceil(value) + emptyStars.length;
    return { value, scale: starCount === 10 ? 10 : STAR_SCALE };
  }

  const [, number, percentSign, denominator, starUnit] = NUMERIC_RATING.exec(text) ?? [];
  if (!number || Number(denominator) === 0) return undefined;
  const value = Number(number);
  if (percentSign) return { value, scale: 100 };
  if (denominator) return { value, scale: Number(denominator) };
  return { value, scale: starUnit ? STAR_SCALE : undefined };
}

export type RatingColumn = {
  scale: number;
  question?: ChoiceQuestion<'ratingScale'>;
  /** `sourceText` is set when `rating` was rounded or converted from another scale. */
  readRating(
    cell: string,
  ): { rating: number | null; sourceText?: string } | { skipReason: SkipReason };
};

type RatingSource = {
  header: string;
  /** Untappd rates out of 5 and writes 0 for a check-in without a rating. */
  isUntappd: boolean;
};

function findStatedScale({ header, isUntappd }: RatingSource): number | undefined {
  if (isUntappd) return STAR_SCALE;
  if (header.includes('%')) return 100;
  const match = HEADER_SCALE.exec(header);
  return match ? Number(match[1] ?? match[2]) : undefined;
}

/** Settles the scale of a whole column, or asks for it when a few ratings exceed the rest. */
export async function analyzeRatingColumn(
  cells: readonly string[],
  answer: RatingScale | undefined,
  source: RatingSource,
): Promise<RatingColumn> {
  const parseCell = memoizeByCell(parseRatingCell);
  const smallestScales = await mapInTimeSlices(cells, (cell) => {
    const parsed = parseCell(cell);
    if (!parsed || parsed.scale) return undefined;
    return RATING_SCALES.find((scale) => parsed.value <= scale);
  });
  const knownScales = smallestScales.filter((scale) => scale !== undefined);
  const findScaleHolding = (share: number) =>
    RATING_SCALES.find(
      (scale) => knownScales.filter((known) => known <= scale).length >= knownScales.length * share,
    ) ?? STAR_SCALE;

  const statedScale = findStatedScale(source);
  const suggestion = findScaleHolding(0.5);
  const largestScale = findScaleHolding(1);
  const isAmbiguous = !statedScale && largestScale !== suggestion;
  const example = isAmbiguous ? cells[smallestScales.indexOf(largestScale)]?.trim() : undefined;
  const columnScale = answer ?? statedScale ?? suggestion;

  return {
    scale: columnScale,
    question: example
      ? { kind: 'ratingScale', answer, suggestion, choices: RATING_SCALES, example }
      : undefined,
    readRating: memoizeByCell((cell) => {
      if (isMissingValue(cell) || cell.trim() === '☆☆☆☆☆') return { rating: null };
      const parsed = parseCell(cell);
      if (!parsed) return { skipReason: 'unreadableRating' };
      const { value, scale = columnScale } = parsed;
      if (value === 0 && source.isUntappd) return { rating: null };
      if (value > scale) return { skipReason: 'ratingAboveScale' };

      const rating = Math.max(MIN_STARS, Math.round((value * STAR_SCALE * 2) / scale) / 2);
      if (scale !== STAR_SCALE) return { rating, sourceText: `${value}/${scale}` };
      return { rating, sourceText: rating === value ? undefined : String(value) };
    }),
  };
}
