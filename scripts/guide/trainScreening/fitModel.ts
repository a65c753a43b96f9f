import { LABELS } from '@/server/guide/screening/labels';
import {
  addScaledVector,
  predictProbabilities,
  type LinearModel,
} from '@/server/guide/screening/linearModel';

import type { EmbeddedExample } from './embeddingCache';
import type { Example } from './examples';

const SEED = 1516;
const EMBEDDING_SIZE = 512;
const EPOCH_COUNT = 14;
/** Dropping features at random stops the model from relying on one word of a sentence. */
const FEATURE_DROPOUT_RATE = 0.25;
const WEIGHT_DECAY_PER_EPOCH = 0.15;
const LEARNING_RATES = { bias: 0.01, word: 0.08, concept: 0.06, embedding: 0.8 };
/** Most classes have a negligible gradient for any one example, and skipping them saves time. */
const MIN_EMBEDDING_STEP = 0.001;

/** Returns a Park-Miller generator of numbers between 0 and 1. */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

function shuffleItems<Item>(items: Item[], getRandom: () => number): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ item }) => item);
}

/** Keeps every stem and concept, and the pairs that occur in at least two sentences. */
function selectFeatures(examples: Example[]): string[] {
  const counts = new Map<string, number>();
  for (const { features } of examples.filter(({ isCompound }) => !isCompound)) {
    for (const feature of features) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return [...counts]
    .filter(([feature, count]) => count > 1 || !feature.includes(' '))
    .map(([feature]) => feature)
    .sort();
}

/** Minimizes cross-entropy by stochastic gradient descent with a linearly falling learning rate. */
function fitModel(
  examples: EmbeddedExample[],
  { usesEmbedding }: { usesEmbedding: boolean },
): LinearModel {
  const getRandom = createRandom(SEED);
  const model: LinearModel = {
    bias: new Float32Array(LABELS.length),
    featureWeights: new Map(
      selectFeatures(examples).map((feature) => [feature, new Float32Array(LABELS.length)]),
    ),
    embeddingWeights: usesEmbedding ? LABELS.map(() => new Float32Array(EMBEDDING_SIZE)) : [],
  };

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    const rateScale = 1 - epoch / EPOCH_COUNT;
    for (const { label, embedding, features: allFeatures } of shuffleItems(examples, getRandom)) {
      const features = allFeatures.filter(() => getRandom() >= FEATURE_DROPOUT_RATE);
      const classIndex = LABELS.indexOf(label);
      const steps = predictProbabilities(model, { features, embedding }).map(
        (probability, index) => rateScale * (Number(index === classIndex) - probability),
      );

      addScaledVector(model.bias, steps, LEARNING_RATES.bias);
      for (const feature of features) {
        const weights = model.featureWeights.get(feature);
        const learningRate = feature.startsWith('@') ? LEARNING_RATES.concept : LEARNING_RATES.word;
        if (weights) addScaledVector(weights, steps, learningRate);
      }
      steps.forEach((step, index) => {
        const weights = model.embeddingWeights[index];
        if (weights && embedding && Math.abs(step) >= MIN_EMBEDDING_STEP)
          addScaledVector(weights, embedding, LEARNING_RATES.embedding * step);
      });
    }
    for (const weights of [...model.featureWeights.values(), ...model.embeddingWeights]) {
      addScaledVector(weights, weights, -WEIGHT_DECAY_PER_EPOCH * rateScale);
    }
  }
  return model;
}

export function fitModels(examples: EmbeddedExample[]): {
  prefilter: LinearModel;
  classifier: LinearModel;
} {
  return {
    prefilter: fitModel(examples, { usesEmbedding: false }),
    classifier: fitModel(examples, { usesEmbedding: true }),
  };
}
