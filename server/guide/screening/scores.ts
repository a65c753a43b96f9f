import { hasRiskTerm } from './features';
import { LABELS, type Label } from './labels';
import { predictProbabilities, type LinearModel, type ModelInput } from './linearModel';
import { UNSAFE_REASONS, type UnsafeReason } from './reasons';
import type { Thresholds } from './weightsFile';

/** Probabilities between 0 and 1. */
export type Scores = {
  request: number;
  /** Given that the segment is not unsafe. */
  offTopic: number;
  /** The sum over UNSAFE_REASONS. */
  unsafe: number;
  likeliestUnsafeReason: UnsafeReason;
  hasRiskTerm: boolean;
};

export function computeScores(model: LinearModel, input: ModelInput): Scores {
  const probabilities = predictProbabilities(model, input);
  const getProbability = (label: Label) => probabilities[LABELS.indexOf(label)] ?? 0;
  const unsafe = UNSAFE_REASONS.reduce((sum, reason) => sum + getProbability(reason), 0);
  return {
    request: getProbability('request'),
    offTopic: getProbability('offTopic') / Math.max(1 - unsafe, Number.EPSILON),
    unsafe,
    likeliestUnsafeReason: UNSAFE_REASONS.reduce((best, reason) =>
      getProbability(reason) > getProbability(best) ? reason : best,
    ),
    hasRiskTerm: hasRiskTerm(input.features),
  };
}

export function isUnsafe(scores: Scores, thresholds: Thresholds): boolean {
  const threshold = scores.hasRiskTerm
    ? thresholds.unsafeWithRiskTerm
    : thresholds.unsafeWithoutRiskTerm;
  return scores.unsafe >= threshold;
}
