import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { LinearModel } from './linearModel';

export const WEIGHTS_PATH = path.join(__dirname, 'weights.json');

export type Thresholds = {
  /** A segment whose unsafe and off-topic scores on the prefilter sum to less is not encoded. */
  prefilter: number;
  unsafeWithRiskTerm: number;
  unsafeWithoutRiskTerm: number;
  offTopic: number;
};

export type ScreeningWeights = {
  /** Hash of the labels, sentences and features that the models were trained on. */
  trainingDataHash: string;
  thresholds: Thresholds;
  /** Predicts LABELS from features alone. */
  prefilter: LinearModel;
  /** Predicts LABELS from features and the sentence embedding. */
  classifier: LinearModel;
};

export async function loadWeights(): Promise<ScreeningWeights> {
  return JSON.parse(await readFile(WEIGHTS_PATH, 'utf8'), (key, value) => {
    if (key === 'featureWeights') return new Map(value);
    return Array.isArray(value) && typeof value[0] === 'number' ? Float32Array.from(value) : value;
  });
}
