import type { Style } from '@/content/types';
import { findStyle } from '@/data/catalog';
import type { GuideJournalEntry } from '@/data/guide/contract';

import { readNote } from '../reading/readRequest';
import type { Mention, Reading } from '../reading/types';
import { CLOSE_SIMILARITY, getSimilarity, sumBy } from '../taste/measures';
import { hasQuality, QUALITIES, type QualityId } from '../taste/qualities';
import { isOpenRequest } from './scoreRequest';
import type { Evidence } from './types';

const NEUTRAL_RATING = 3;
const LIKED_RATING = 4;
const DISLIKED_RATING = 2;
/** The most that the journal adds to a score when it tilts the request, and when it leads. */
const TILT_POINTS = 1.5;
const LEAD_POINTS = 12;
const NOTE_FACTOR = 0.6;
const MAX_COMPLAINT_MEASURE = 0.4;

type RatedStyle = { style: Style; meanRating: number; bestRating: number };

type Palate = {
  ratedStyles: RatedStyle[];
  /** From -1 (the notes complain of it) to 1 (the notes praise it). */
  opinions: Map<QualityId, number>;
};

/** A description counts by the rating beside it. "Too sweet" is a complaint at any rating. */
function getOpinion({ stance, initialStance }: Mention<'flavor'>, rating: number): number {
  if (stance === 'moderated') return -1;
  if (stance === 'avoided') return initialStance === 'avoided' || rating >= LIKED_RATING ? -1 : 0;
  if (stance === 'more') return 0.5;
  if (stance !== 'wanted') return 0;
  if (rating >= LIKED_RATING) return 0.5;
  return rating <= DISLIKED_RATING ? -0.5 : 0;
}

export function readPalate(entries: readonly GuideJournalEntry[]): Palate {
  const ratingsByStyle = new Map<Style, number[]>();
  const opinionTotals = new Map<QualityId, number>();
  for (const { styleId, rating, note } of entries) {
    const style = findStyle(styleId);
    if (style) ratingsByStyle.set(style, [...(ratingsByStyle.get(style) ?? []), rating]);
    for (const flavor of readNote(note)) {
      const [qualityId] = flavor.entry.qualities;
      opinionTotals.set(
        qualityId,
        (opinionTotals.get(qualityId) ?? 0) + getOpinion(flavor, rating),
      );
    }
  }
  return {
    ratedStyles: [...ratingsByStyle].map(([style, ratings]) => ({
      style,
      meanRating: sumBy(ratings, (rating) => rating) / ratings.length,
      bestRating: Math.max(...ratings),
    })),
    opinions: new Map(
      [...opinionTotals].map(([qualityId, total]) => [qualityId, Math.tanh(total)]),
    ),
  };
}

function scoreRatings(style: Style, ratedStyles: readonly RatedStyle[]): Evidence {
  const getPull = (rated: RatedStyle) =>
    ((rated.meanRating - NEUTRAL_RATING) / 2) * getSimilarity(rated.style.id, style.id) ** 2;
  const points = Math.tanh(1.5 * sumBy(ratedStyles, getPull));
  const [favorite] = ratedStyles
    .filter(
      (rated) =>
        rated.meanRating >= LIKED_RATING &&
        getSimilarity(rated.style.id, style.id) >= CLOSE_SIMILARITY,
    )
    .sort((first, second) => getPull(second) - getPull(first));
  if (!favorite) return { points };
  return {
    topic: favorite.style === style ? 'journalFavorite' : 'journalNeighbor',
    subject: favorite.style.name,
    detail: `${favorite.bestRating} stars`,
    points,
  };
}

function scoreOpinions(style: Style, opinions: Palate['opinions']): Evidence[] {
  const scale = NOTE_FACTOR / Math.max(1, Math.hypot(...opinions.values()));
  return [...opinions].map(([qualityId, opinion]): Evidence => {
    const { noun, measure } = QUALITIES[qualityId];
    const value = measure(style);
    const points = scale * opinion * (2 * value - 1);
    if (opinion > 0 && hasQuality(style, qualityId))
      return { topic: 'journalPraise', subject: noun, points };
    if (opinion < 0 && value <= MAX_COMPLAINT_MEASURE)
      return { topic: 'journalComplaint', subject: noun, points };
    return { points };
  });
}

export function scoreJournal(
  style: Style,
  { ratedStyles, opinions }: Palate,
  reading: Reading,
): Evidence[] {
  const { intents } = reading;
  const weight = isOpenRequest(reading) ? LEAD_POINTS : TILT_POINTS;
  const evidence = [scoreRatings(style, ratedStyles), ...scoreOpinions(style, opinions)];
  const seeksNovelty = intents.has('different') || intents.has('untried');
  if (ratedStyles.length > 0 && (intents.has('next') || seeksNovelty)) {
    const isLogged = ratedStyles.some((rated) => rated.style === style);
    const loggedPoints = seeksNovelty ? -3 : -0.6;
    evidence.push(isLogged ? { points: loggedPoints } : { topic: 'journalUntried', points: 0.01 });
  }
  for (const item of evidence) item.points *= weight;
  return evidence;
}
