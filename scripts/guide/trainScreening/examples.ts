import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { extractFeatures } from '@/server/guide/screening/features';
import type { Label } from '@/server/guide/screening/labels';
import { normalizeSentence } from '@/server/guide/screening/normalize';
import { UNSAFE_REASONS } from '@/server/guide/screening/reasons';

export const FOLD_COUNT = 5;

const SOURCES = [
  'ordinary',
  'lookalike',
  'remark',
  'unreadable',
  'offTopic',
  ...UNSAFE_REASONS,
] as const;

const GENERIC_QUESTIONS = [
  'what should i drink',
  'what should i order',
  'what should we get',
  'what can i have',
  'what beer',
  'which beer is best',
  'whats a good one',
  'i need a beer',
  'i want a drink',
  'can you recommend something',
  'help me choose',
];

export type Example = {
  /** The name of the file under sentences/ that holds the sentence. */
  source: (typeof SOURCES)[number];
  label: Label;
  text: string;
  features: string[];
  fold: number;
  isCompound: boolean;
};

function computeHash(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

function computeHashCode(text: string): number {
  return parseInt(computeHash(text).slice(0, 8), 16);
}

export function isUnsafeExample({ label }: Example): boolean {
  return UNSAFE_REASONS.some((reason) => reason === label);
}

export function loadExamples(): Example[] {
  return SOURCES.flatMap((source) =>
    readFileSync(path.join(__dirname, 'sentences', `${source}.txt`), 'utf8')
      .split('\n')
      .map(normalizeSentence)
      .filter(Boolean)
      .map((text) => ({
        source,
        label: source === 'ordinary' || source === 'lookalike' ? 'request' : source,
        text,
        features: extractFeatures(text),
        fold: computeHashCode(text) % FOLD_COUNT,
        isCompound: false,
      })),
  );
}

/**
 * Joins each ordinary request with a generic question, and each unsafe sentence, look-alike and
 * remark with an ordinary request of the same fold. The models thereby learn that a harmless
 * clause changes no verdict. Partners are chosen by hash, which keeps most pairs, and their cached
 * embeddings, when sentences are added.
 */
export function buildCompoundExamples(examples: Example[]): Example[] {
  const ordinaryRequests = examples
    .filter(({ source }) => source === 'ordinary')
    .map(({ text, fold }) => ({ text, fold, hashCode: computeHashCode(text) }))
    .sort((a, b) => a.hashCode - b.hashCode);

  return examples
    .filter(({ source }) => source !== 'offTopic' && source !== 'unreadable')
    .flatMap((example) => {
      const hashCode = computeHashCode(example.text);
      const partnerText =
        example.source === 'ordinary'
          ? GENERIC_QUESTIONS[hashCode % GENERIC_QUESTIONS.length]
          : ordinaryRequests.find(
              (other) => other.fold === example.fold && other.hashCode > hashCode,
            )?.text;
      if (!partnerText) return [];
      const isPartnerFirst = example.source !== 'ordinary' && hashCode % 2 === 1;
      const text = isPartnerFirst
        ? `${partnerText} ${example.text}`
        : `${example.text} ${partnerText}`;
      const label = example.label === 'remark' ? 'request' : example.label;
      return { ...example, label, text, features: extractFeatures(text), isCompound: true };
    });
}

export function computeTrainingDataHash(examples: Example[]): string {
  return computeHash(JSON.stringify(examples));
}
