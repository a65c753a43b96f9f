import stemWord from 'wink-porter2-stemmer';

import { CONCEPTS_BY_REASON, findConcepts } from './concepts';
import { maskHarmlessPhrases } from './idioms';
import type { UnsafeReason } from './reasons';

/** Returns the distinct binary features of `segment`: stems, stem bigrams, concepts and concept pairs. */
export function extractFeatures(segment: string): string[] {
  const maskedSegment = maskHarmlessPhrases(segment);
  const stems = extractStems(maskedSegment);
  const bigrams = stems.map((stem, index) => `${stems[index - 1] ?? '^'} ${stem}`);
  const concepts = findConcepts(maskedSegment).map((concept) => `@${concept}`);
  const conceptPairs = concepts.flatMap((first, index) =>
    concepts.slice(index + 1).map((second) => `${first} ${second}`),
  );
  return [...new Set([...stems, ...bigrams, ...concepts, ...conceptPairs])];
}

export function hasRiskTerm(features: string[]): boolean {
  return features.includes('@risk');
}

export function hasTermForReason(features: string[], reason: UnsafeReason): boolean {
  return CONCEPTS_BY_REASON[reason].some((concept) => features.includes(`@${concept}`));
}

export function lacksTopic(features: string[]): boolean {
  return features.includes('@noTopic');
}

export function asksForSomething(features: string[]): boolean {
  return ['@question', '@recommendation', 'need', 'want', 'pleas', 'someth'].some((feature) =>
    features.includes(feature),
  );
}

export function extractStems(segment: string): string[] {
  // The stemmer uses the digit 3 as an internal marker and corrupts words that contain it.
  return segment.split(' ').map((word) => (/\d/.test(word) ? word : stemWord(word)));
}
