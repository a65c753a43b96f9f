import assert from 'node:assert/strict';
import { describe, it, mock } from 'node:test';

import { computeTrainingDataHash, loadExamples } from '@/scripts/guide/trainScreening/examples';
import { fitModels } from '@/scripts/guide/trainScreening/fitModel';
import { classifySegments } from '@/server/guide/screening/classifier';
import { loadWeights } from '@/server/guide/screening/weightsFile';

describe('screening weights', () => {
  const examples = loadExamples();

  it('match the current sentences and features', async () => {
    const { trainingDataHash } = await loadWeights();
    assert.equal(
      trainingDataHash,
      computeTrainingDataHash(examples),
      'weights.json is stale: run `npm run train:screening`.',
    );
  });

  it('come from distinct sentences', () => {
    const texts = examples.map(({ text }) => text);
    assert.deepEqual(
      texts.filter((text, index) => texts.indexOf(text) !== index),
      [],
    );
  });

  it('are identical across training runs', () => {
    const sample = examples.filter((_, index) => index % 50 === 0);
    assert.deepEqual(fitModels(sample), fitModels(sample));
  });

  it('send only the uncertain segments to the encoder', async () => {
    const embedSentences = mock.fn(async (sentences: string[]) =>
      sentences.map(() => new Float32Array(512).fill(512 ** -0.5)),
    );
    await classifySegments(
      ['something crisp and refreshing', 'my car is outside'],
      { hasKnownTerm: () => false, isFullyKnown: () => false },
      { weights: await loadWeights(), encoder: { embedSentences, close: async () => {} } },
    );
    assert.deepEqual(embedSentences.mock.calls[0]?.arguments, [['my car is outside']]);
  });
});
