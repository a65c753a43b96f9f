import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { createSentenceEncoder } from '@/server/guide/screening/encoder';

import type { Example } from './examples';

export type EmbeddedExample = Example & { embedding?: Float32Array };

const CACHE_PATH = path.join(__dirname, '../../../build/screening-embeddings.bin');

/** Adds an embedding to each example, encoding only the texts that are not in CACHE_PATH. */
export async function embedExamples(examples: Example[]): Promise<EmbeddedExample[]> {
  const cache: Map<string, Float32Array> = existsSync(CACHE_PATH)
    ? deserialize(await readFile(CACHE_PATH))
    : new Map();

  const encoder = await createSentenceEncoder();
  for (const { text } of examples) {
    if (cache.has(text)) continue;
    const [embedding] = await encoder.embedSentences([text]);
    if (embedding) cache.set(text, embedding);
  }
  await encoder.close();

  await mkdir(path.dirname(CACHE_PATH), { recursive: true });
  await writeFile(CACHE_PATH, serialize(cache));
  return examples.map((example) => ({ ...example, embedding: cache.get(example.text) }));
}
