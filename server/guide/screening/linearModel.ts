/** Multinomial logistic regression over binary features and, optionally, an embedding. */
export type LinearModel = {
  /** One entry per class. */
  bias: Float32Array;
  /** For each feature, one entry per class. */
  featureWeights: Map<string, Float32Array>;
  /** For each class, one entry per embedding dimension. Empty for a model without an embedding. */
  embeddingWeights: Float32Array[];
};

export type ModelInput = { features: string[]; embedding?: Float32Array };

function computeSoftmax(logits: Float32Array): Float32Array {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map((value) => value / total);
}

export function computeDotProduct(left: Float32Array, right: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < left.length; index += 1) sum += left[index]! * right[index]!;
  return sum;
}

/** Adds `scale` times `source` to `target`, which has the same length, in place. */
export function addScaledVector(target: Float32Array, source: Float32Array, scale: number): void {
  for (let index = 0; index < target.length; index += 1) target[index]! += scale * source[index]!;
}

export function predictProbabilities(
  model: LinearModel,
  { features, embedding }: ModelInput,
): Float32Array {
  const logits = model.bias.map((bias, classIndex) => {
    const weights = model.embeddingWeights[classIndex];
    return weights && embedding ? bias + computeDotProduct(weights, embedding) : bias;
  });
  for (const feature of features) {
    const weights = model.featureWeights.get(feature);
    if (weights) addScaledVector(logits, weights, 1);
  }
  return computeSoftmax(logits);
}
