import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { WEIGHTS_PATH, type ScreeningWeights } from '@/server/guide/screening/weightsFile';

import {
  chooseThresholds,
  isMisclassified,
  measureGroups,
  predictOutOfFold,
} from './trainScreening/crossValidation';
import { embedExamples } from './trainScreening/embeddingCache';
import {
  buildCompoundExamples,
  computeTrainingDataHash,
  loadExamples,
} from './trainScreening/examples';
import { fitModels } from './trainScreening/fitModel';

const WEIGHT_DECIMAL_PLACES = 2;

function serializeWeights(weights: ScreeningWeights): string {
  return JSON.stringify(weights, (_key, value) => {
    if (value instanceof Map || value instanceof Float32Array) return [...value];
    return typeof value === 'number' ? Number(value.toFixed(WEIGHT_DECIMAL_PLACES)) : value;
  });
}

async function trainScreening(): Promise<void> {
  const { values: options } = parseArgs({ options: { 'list-errors': { type: 'boolean' } } });
  const sentences = loadExamples();
  const examples = await embedExamples([...sentences, ...buildCompoundExamples(sentences)]);

  const predictions = predictOutOfFold(examples);
  const thresholds = chooseThresholds(predictions);
  const trainingDataHash = computeTrainingDataHash(sentences);
  await writeFile(
    WEIGHTS_PATH,
    `${serializeWeights({ trainingDataHash, thresholds, ...fitModels(examples) })}\n`,
  );

  if (options['list-errors']) {
    const errors = predictions.filter((prediction) => isMisclassified(prediction, thresholds));
    for (const { example, matchesRule, scores } of errors) {
      const cause = matchesRule
        ? 'rule'
        : `${scores.unsafe.toFixed(2)} ${scores.offTopic.toFixed(2)}`;
      console.log(`${example.source}\t${cause}\t${example.text}`);
    }
  }
  console.log(`Trained on ${sentences.length} sentences. Thresholds:`, thresholds);
  for (const { name, count, errorRate } of measureGroups(predictions, thresholds)) {
    console.log(`${name}: ${(100 * (1 - errorRate)).toFixed(1)}% of ${count} (cross-validated)`);
  }
}

void trainScreening();
