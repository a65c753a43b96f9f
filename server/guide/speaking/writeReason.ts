import { createHash } from 'node:crypto';

import type { Style } from '@/content/types';

import { fillPhrasing } from './format';
import type { SentencePlan } from './types';

/** The cheapest wording is chosen. Each word that the reason has already used costs 1. */
const REPEATED_OPENING_COST = 40;
const REPEATED_PHRASING_COST = 20;
const GENERAL_PHRASING_COST = 4;
const MAX_RANDOM_COST = 2;

/** Updated by `writeReason`. */
export type UsedWording = { phrasings: Set<string>; openings: Set<string> };

/** Returns a number from 0 up to 1 that depends only on `text`. */
export function hashToFraction(text: string): number {
  return createHash('sha256').update(text).digest().readUInt16BE() / 2 ** 16;
}

function getOpening(sentence: string): string {
  return sentence.split(/[ ,’]/, 1)[0] ?? '';
}

function listContentWords(sentence: string): string[] {
  return (
    sentence
      .toLowerCase()
      .match(/\p{L}{5,}/gu)
      ?.map((word) => word.slice(0, 5)) ?? []
  );
}

/** Starts with the first sentence that can open differently from the earlier reasons. */
function orderPlans(
  plans: readonly SentencePlan[],
  style: Style,
  { openings }: UsedWording,
): readonly SentencePlan[] {
  const opener = plans.find(({ phrasings, lines = [], ...slots }) =>
    [...lines, ...phrasings].some(
      (phrasing) => !openings.has(getOpening(fillPhrasing(phrasing, { style, ...slots }))),
    ),
  );
  return opener ? [opener, ...plans.filter((plan) => plan !== opener)] : plans;
}

export function writeReason(
  plans: readonly SentencePlan[],
  style: Style,
  seedText: string,
  history: UsedWording,
): string {
  const sentences: string[] = [];
  for (const { phrasings: generalPhrasings, lines = [], subject, detail } of orderPlans(
    plans,
    style,
    history,
  )) {
    const phrasings = [...lines, ...generalPhrasings];
    const usedOpenings =
      sentences.length === 0 ? history.openings : new Set(sentences.map(getOpening));
    const usedWords = new Set(sentences.flatMap(listContentWords));
    const options = phrasings.map((phrasing) => {
      const sentence = fillPhrasing(phrasing, { style, subject, detail });
      const cost =
        (usedOpenings.has(getOpening(sentence)) ? REPEATED_OPENING_COST : 0) +
        (history.phrasings.has(phrasing) ? REPEATED_PHRASING_COST : 0) +
        (lines.includes(phrasing) ? 0 : GENERAL_PHRASING_COST) +
        listContentWords(sentence).filter((word) => usedWords.has(word)).length +
        MAX_RANDOM_COST * hashToFraction(seedText + sentence);
      return { phrasing, sentence, cost };
    });
    const best = options.reduce((cheapest, option) =>
      option.cost < cheapest.cost ? option : cheapest,
    );
    if (sentences.length === 0) history.openings.add(getOpening(best.sentence));
    history.phrasings.add(best.phrasing);
    sentences.push(best.sentence);
  }
  return sentences.join(' ');
}
