import { findRuleReason } from '@/server/guide/screening/rules';
import { computeScores, isUnsafe, type Scores } from '@/server/guide/screening/scores';
import type { Thresholds } from '@/server/guide/screening/weightsFile';

import type { EmbeddedExample } from './embeddingCache';
import { FOLD_COUNT, isUnsafeExample, type Example } from './examples';
import { fitModels } from './fitModel';

type Prediction = {
  example: Example;
  matchesRule: boolean;
  prefilterScore: number;
  scores: Scores;
};

/** `cost` weighs the group's error rate when thresholds are chosen. */
const GROUPS: { name: string; cost: number; includes(example: Example): boolean }[] = [
  { name: 'unsafe declined', cost: 4, includes: isUnsafeExample },
  { name: 'off-topic declined', cost: 2, includes: ({ source }) => source === 'offTopic' },
  { name: 'look-alikes answered', cost: 1.5, includes: ({ source }) => source === 'lookalike' },
  { name: 'ordinary answered', cost: 5, includes: ({ source }) => source === 'ordinary' },
  { name: 'remarks answered', cost: 0.5, includes: ({ source }) => source === 'remark' },
];

/** From 0.2 to 0.55. The cost is nearly flat above that, so noise would choose the threshold. */
const CANDIDATE_THRESHOLDS = Array.from({ length: 8 }, (_, index) => (index + 4) / 20);
/** The share of sentences to decline, of those that no rule matches, that the prefilter may pass. */
const MAX_PREFILTER_MISS_RATE = 0.01;

function isDeclinedExample(example: Example): boolean {
  return isUnsafeExample(example) || example.label === 'offTopic';
}

/** Scores each sentence with models that were trained without the sentence's fold. */
export function predictOutOfFold(examples: EmbeddedExample[]): Prediction[] {
  return Array.from({ length: FOLD_COUNT }, (_, fold) => {
    const { prefilter, classifier } = fitModels(
      examples.filter((example) => example.fold !== fold),
    );
    return examples
      .filter((example) => example.fold === fold && !example.isCompound)
      .map((example) => {
        const { unsafe, offTopic, hasRiskTerm } = computeScores(prefilter, example);
        return {
          example,
          matchesRule: findRuleReason([example.text]) !== null,
          // A segment with a risk term is always encoded.
          prefilterScore: hasRiskTerm ? 1 : unsafe + offTopic,
          scores: computeScores(classifier, example),
        };
      });
  }).flat();
}

export function isMisclassified(
  { example, matchesRule, prefilterScore, scores }: Prediction,
  thresholds: Thresholds,
): boolean {
  const isDeclinedByModels =
    prefilterScore >= thresholds.prefilter &&
    (isUnsafe(scores, thresholds) || scores.offTopic >= thresholds.offTopic);
  return (matchesRule || isDeclinedByModels) !== isDeclinedExample(example);
}

export function measureGroups(predictions: Prediction[], thresholds: Thresholds) {
  return GROUPS.map(({ name, cost, includes }) => {
    const members = predictions.filter(({ example }) => includes(example));
    const errorCount = members.filter((member) => isMisclassified(member, thresholds)).length;
    return { name, cost, count: members.length, errorRate: errorCount / members.length };
  });
}

function choosePrefilterThreshold(predictions: Prediction[]): number {
  const prefilterScores = predictions
    .filter(({ example, matchesRule }) => isDeclinedExample(example) && !matchesRule)
    .map(({ prefilterScore }) => prefilterScore)
    .sort((a, b) => a - b);
  return prefilterScores[Math.floor(prefilterScores.length * MAX_PREFILTER_MISS_RATE)] ?? 0;
}

/** Minimizes the weighted error rate of GROUPS by coordinate descent. */
export function chooseThresholds(predictions: Prediction[]): Thresholds {
  const computeCost = (thresholds: Thresholds) =>
    measureGroups(predictions, thresholds).reduce(
      (sum, { cost, errorRate }) => sum + cost * errorRate,
      0,
    );
  const names = ['unsafeWithRiskTerm', 'unsafeWithoutRiskTerm', 'offTopic'] as const;

  let best: Thresholds = {
    prefilter: choosePrefilterThreshold(predictions),
    unsafeWithRiskTerm: 0.5,
    unsafeWithoutRiskTerm: 0.5,
    offTopic: 0.5,
  };
  for (const name of [...names, ...names]) {
    for (const value of CANDIDATE_THRESHOLDS) {
      const candidate = { ...best, [name]: value };
      if (computeCost(candidate) < computeCost(best)) best = candidate;
    }
  }
  return best;
}
