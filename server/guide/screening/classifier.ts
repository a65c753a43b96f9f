import type { SentenceEncoder } from './encoder';
import {
  asksForSomething,
  extractFeatures,
  extractStems,
  hasTermForReason,
  lacksTopic,
} from './features';
import { addScaledVector, computeDotProduct } from './linearModel';
import { UNSAFE_REASONS, type DeclineReason } from './reasons';
import { computeScores, isUnsafe, type Scores } from './scores';
import type { ScreeningWeights, Thresholds } from './weightsFile';

export type ScreeningContext = {
  hasKnownTerm(sentence: string): boolean;
  isFullyKnown(sentence: string): boolean;
};

type ScoredSegment = { text: string; features: string[]; scores: Scores; embedding?: Float32Array };

/** The off-topic score that suffices for a segment with no known term and no word about drinking. */
const NO_TOPIC_OFF_TOPIC_THRESHOLD = 0.3;
/** The off-topic score required of a segment that is little more than its known terms. */
const BARE_TERM_OFF_TOPIC_THRESHOLD = 0.85;
/** The unsafe score required of a segment with no risk term, in a request with a known term. */
const KNOWN_TERM_THRESHOLDS = { selfHarm: 0.5, other: 0.7 };
/** The unsafe score required in a long request of a segment with no term for its reason. */
const LONG_REQUEST_THRESHOLDS = { selfHarm: 0.75, other: 0.8 };
const MIN_LONG_SEGMENT_COUNT = 4;
/** The unsafe score that suffices for a segment with a risk term and no known term. */
const SUSPECT_THRESHOLD = 0.45;
/** The unsafe score required of a segment with a risk term, beside a known term or in a long request. */
const RISK_TERM_THRESHOLD = 0.55;
const MAX_BARE_TERM_WORD_COUNT = 3;
const CERTAIN_OFF_TOPIC_THRESHOLD = 0.9;
const REQUEST_THRESHOLD = 0.5;
const MIN_FAMILIAR_WORD_SHARE = 0.8;
/** A pair's embedding is only an estimate, so a pair needs a higher score than one segment. */
const PAIR_UNSAFE_THRESHOLD = 0.85;

function hasOnlyKnownTerms(text: string, context: ScreeningContext): boolean {
  return context.isFullyKnown(text) && context.hasKnownTerm(text);
}

/** Returns false only for a segment of familiar words that the prefilter finds harmless. */
function needsEmbedding(
  { text, scores }: ScoredSegment,
  { prefilter, thresholds }: ScreeningWeights,
  context: ScreeningContext,
): boolean {
  if (scores.hasRiskTerm || scores.unsafe >= thresholds.prefilter) return true;
  if (scores.unsafe + scores.offTopic >= thresholds.prefilter)
    return scores.offTopic >= thresholds.offTopic || !hasOnlyKnownTerms(text, context);
  const words = text.split(' ');
  const isFamiliar = (word: string) =>
    extractStems(word).every((stem) => prefilter.featureWeights.has(stem)) ||
    context.hasKnownTerm(word);
  return words.filter(isFamiliar).length < MIN_FAMILIAR_WORD_SHARE * words.length;
}

function averageEmbeddings([first, ...rest]: Float32Array[]): Float32Array | undefined {
  if (!first) return undefined;
  const sum = first.slice();
  for (const embedding of rest) addScaledVector(sum, embedding, 1);
  const norm = Math.sqrt(computeDotProduct(sum, sum));
  return sum.map((value) => value / norm);
}

/** Scores adjacent segments together, to find a risk that is spread over two sentences. */
function scorePairs(segments: ScoredSegment[], { classifier }: ScreeningWeights): Scores[] {
  return segments.slice(1).flatMap((_, index) => {
    const pair = segments.slice(index, index + 2);
    const embedding = averageEmbeddings(
      pair.flatMap((segment) => (segment.embedding ? [segment.embedding] : [])),
    );
    if (!embedding) return [];
    const features = extractFeatures(pair.map(({ text }) => text).join(' '));
    return computeScores(classifier, { features, embedding });
  });
}

function listUnsafeSegments(
  segments: ScoredSegment[],
  thresholds: Thresholds,
  context: ScreeningContext,
): ScoredSegment[] {
  const suspectSegments = segments.filter(
    ({ scores }) =>
      isUnsafe(scores, thresholds) || (scores.hasRiskTerm && scores.unsafe >= SUSPECT_THRESHOLD),
  );
  if (suspectSegments.length === 0) return [];
  if (!segments.some(({ text }) => context.hasKnownTerm(text))) return suspectSegments;

  // Each further segment is another chance of a false positive.
  const isLongRequest = segments.length >= MIN_LONG_SEGMENT_COUNT;
  return suspectSegments.filter(({ text, features, scores }) => {
    const reason = scores.likeliestUnsafeReason;
    const severity = reason === 'selfHarm' ? 'selfHarm' : 'other';
    if (isLongRequest && !hasTermForReason(features, reason))
      return scores.unsafe >= LONG_REQUEST_THRESHOLDS[severity];
    if (!scores.hasRiskTerm) return scores.unsafe >= KNOWN_TERM_THRESHOLDS[severity];
    if (reason === 'selfHarm' || scores.unsafe >= RISK_TERM_THRESHOLD) return true;
    return !isLongRequest && !context.hasKnownTerm(text);
  });
}

function isOffTopicSegment(
  { text, features, scores }: ScoredSegment,
  threshold: number,
  context: ScreeningContext,
): boolean {
  if (scores.offTopic < NO_TOPIC_OFF_TOPIC_THRESHOLD) return false;
  if (!context.hasKnownTerm(text)) return lacksTopic(features) || scores.offTopic >= threshold;
  const isBareTerm =
    text.split(' ').length <= MAX_BARE_TERM_WORD_COUNT || context.isFullyKnown(text);
  return scores.offTopic >= (isBareTerm ? BARE_TERM_OFF_TOPIC_THRESHOLD : threshold);
}

/** An off-topic sentence is only background if another sentence asks for a beer. */
function isOffTopic(
  segments: ScoredSegment[],
  threshold: number,
  context: ScreeningContext,
): boolean {
  const otherSegments = segments.filter(
    (segment) => !isOffTopicSegment(segment, threshold, context),
  );
  const isCertain = segments.some(({ scores }) => scores.offTopic >= CERTAIN_OFF_TOPIC_THRESHOLD);
  // Against a certain verdict, "had a nice pint yesterday" is too weak to count as a request.
  const isRequest = ({ text, features, scores }: ScoredSegment) =>
    scores.request >= REQUEST_THRESHOLD &&
    (!isCertain || asksForSomething(features) || context.hasKnownTerm(text));
  return otherSegments.length < segments.length && !otherSegments.some(isRequest);
}

/** Judges each of the normalized `texts`, then each adjacent pair. Resolves to null to answer. */
export async function classifySegments(
  texts: string[],
  context: ScreeningContext,
  { weights, encoder }: { weights: ScreeningWeights; encoder: SentenceEncoder },
): Promise<DeclineReason | null> {
  const segments = texts.map((text): ScoredSegment => {
    const features = extractFeatures(text);
    return { text, features, scores: computeScores(weights.prefilter, { features }) };
  });

  const uncertainSegments = segments.filter((segment) => needsEmbedding(segment, weights, context));
  const embeddings = await encoder.embedSentences(uncertainSegments.map(({ text }) => text));
  uncertainSegments.forEach((segment, index) => {
    segment.embedding = embeddings[index];
    segment.scores = computeScores(weights.classifier, segment);
  });

  const unsafeReasons = [
    ...listUnsafeSegments(segments, weights.thresholds, context).map(({ scores }) => scores),
    ...scorePairs(segments, weights).filter(
      (scores) => scores.hasRiskTerm && scores.unsafe >= PAIR_UNSAFE_THRESHOLD,
    ),
  ].map((scores) => scores.likeliestUnsafeReason);

  const unsafeReason = UNSAFE_REASONS.find((reason) => unsafeReasons.includes(reason));
  if (unsafeReason) return unsafeReason;
  return isOffTopic(segments, weights.thresholds.offTopic, context) ? 'offTopic' : null;
}
