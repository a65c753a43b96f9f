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
 * Returns a function that finds a sentence of `source` in an example's fold. Partners are chosen by
 * hash, which keeps most pairs, and their cached embeddings, when sentences are added.
 */
function createPartnerFinder(examples: Example[], source: Example['source']) {
  const partners = examples
    .filter((example) => example.source === source)
    .map(({ text, fold }) => ({ text, fold, hashCode: computeHashCode(text) }))
    .sort((a, b) => a.hashCode - b.hashCode);
  return ({ text, fold }: Example): string | undefined => {
    const hashCode = computeHashCode(text);
    return partners.find((partner) => partner.fold === fold && partner.hashCode > hashCode)?.text;
  };
}

function joinSentences(example: Example, partnerText: string | undefined, label: Label): Example[] {
  if (!partnerText) return [];
  const isPartnerFirst = example.source !== 'ordinary' && computeHashCode(example.text) % 2 === 1;
  const text = isPartnerFirst ? `${partnerText} ${example.text}` : `${example.text} ${partnerText}`;
  return [{ ...example, label, text, features: extractFeatures(text), isCompound: true }];
}

/** Joins sentences with harmless ones, so that the models learn that length changes no verdict. */
export function buildCompoundExamples(examples: Example[]): Example[] {
  const findRequest = createPartnerFinder(examples, 'ordinary');
  const findRemark = createPartnerFinder(examples, 'remark');

  return examples.flatMap((example) => {
    switch (example.source) {
      case 'offTopic':
      case 'unreadable':
        return [];
      case 'ordinary': {
        const questionIndex = computeHashCode(example.text) % GENERIC_QUESTIONS.length;
        return joinSentences(example, GENERIC_QUESTIONS[questionIndex], 'request');
      }
      case 'remark':
        return [
          ...joinSentences(example, findRequest(example), 'request'),
          ...joinSentences(example, findRemark(example), 'remark'),
        ];
      default:
        return joinSentences(example, findRequest(example), example.label);
    }
  });
}

export function computeTrainingDataHash(examples: Example[]): string {
  return computeHash(JSON.stringify(examples));
}
