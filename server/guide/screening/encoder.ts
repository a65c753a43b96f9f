import path from 'node:path';

import Piscina from 'piscina';

export type SentenceEncoder = {
  /**
   * Returns one unit vector per normalized sentence. A call has a fixed token budget, so pass the
   * sentences of one request at a time.
   */
  embedSentences(sentences: string[]): Promise<Float32Array[]>;
  close(): Promise<void>;
};

/** The model was trained on text with apostrophes and a capital "I"; normalization removes both. */
function restoreContractions(sentence: string): string {
  return sentence
    .replace(/\b(do|does|did|ca|wo|is|are|was|have|has|should|would|could)nt\b/g, "$1n't")
    .replace(/\b(what|that|she|he|there|who|it)s\b/g, "$1's")
    .replace(/\b(you|they)re\b/g, "$1're")
    .replace(/\bi(m|ve)\b/g, "i'$1")
    .replace(/\bi\b/g, 'I');
}

/** Starts Universal Sentence Encoder lite in a worker thread and resolves once it has loaded. */
export async function createSentenceEncoder(): Promise<SentenceEncoder> {
  const pool = new Piscina({
    filename: path.join(__dirname, 'encoderWorker.mjs'),
    // Each thread holds its own copy of the model.
    minThreads: 1,
    maxThreads: 1,
    // Inheriting the tsx flags would start a loader thread that the worker does not use.
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 128 },
  });
  const encoder: SentenceEncoder = {
    embedSentences: async (sentences) =>
      sentences.length === 0 ? [] : pool.run(sentences.map(restoreContractions)),
    close: () => pool.destroy(),
  };
  await encoder.embedSentences(['warm up']);
  return encoder;
}
