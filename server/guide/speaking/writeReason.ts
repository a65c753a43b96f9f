import { createHash } from 'node:crypto';

import type { Style } from '@/content/types';

import { fillPhrasing } from './format';
import type { SentencePlan } from './types';

/** The cheapest wording is chosen. Each word that the reason has already used costs 1. */
const REPEATED_OPENING_COST = 40;
const REPEATED_PHRASING_COST = 20;
const REPEATED_TASTE_COST = 8;
const REPEATED_NAME_COST = 5;
const GENERAL_PHRASING_COST = 4;
const MAX_RANDOM_COST = 2;
const MIN_SENTENCE_COUNT = 2;

const TASTE_WORD =
  /\b(?:bitter|sweet|tart|sour|roast|smok|hop|malt|fruit|spic|citrus|caramel|chocolate|coffee|funk|crisp|cream|toast|clean|banana|dry)/g;

type Wording = { phrasing: string; sentence: string };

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

/** The style's name is skipped, since "English Bitter" says nothing of bitterness. */
function listTasteWords(sentence: string, style: Style): string[] {
  return sentence.replaceAll(style.name, '').toLowerCase().match(TASTE_WORD) ?? [];
}

/** In the first sentence of a reason, an opening "It" becomes the style's name. */
function listOpeningForms(phrasing: string): string[] {
  const pronoun = /^(It’s|Its|It) /.exec(phrasing)?.[1];
  if (!pronoun) return [phrasing];
  const rest = phrasing.slice(pronoun.length);
  if (pronoun === 'Its') return [`The {style}’s${rest}`];
  const predicate = pronoun === 'It’s' ? ` is${rest}` : rest;
  return ['{style}', '{aStyle}'].map((name) => name + predicate);
}

function listWordings(plan: SentencePlan, style: Style, isOpening: boolean): Wording[] {
  const { phrasings, lines = [], subject, detail } = plan;
  return [...lines, ...phrasings].flatMap((phrasing) =>
    (isOpening ? listOpeningForms(phrasing) : [phrasing]).map((form) => ({
      phrasing,
      sentence: fillPhrasing(form, { style, subject, detail }),
    })),
  );
}

/** Starts with the first sentence that can open differently from the earlier reasons. */
function orderPlans(
  plans: readonly SentencePlan[],
  style: Style,
  { openings }: UsedWording,
): readonly SentencePlan[] {
  const opener = plans.find((plan) =>
    listWordings(plan, style, true).some(({ sentence }) => !openings.has(getOpening(sentence))),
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
  for (const plan of orderPlans(plans, style, history)) {
    const isOpening = sentences.length === 0;
    const usedOpenings = isOpening ? history.openings : new Set(sentences.map(getOpening));
    const usedWords = new Set(sentences.flatMap(listContentWords));
    const usedTastes = new Set(sentences.flatMap((sentence) => listTasteWords(sentence, style)));
    const isNamed = sentences.some((sentence) => sentence.includes(style.name));
    const options = listWordings(plan, style, isOpening).map(({ phrasing, sentence }) => {
      const isRepetitive = listTasteWords(sentence, style).some((word) => usedTastes.has(word));
      const cost =
        (usedOpenings.has(getOpening(sentence)) ? REPEATED_OPENING_COST : 0) +
        (history.phrasings.has(phrasing) ? REPEATED_PHRASING_COST : 0) +
        (isRepetitive ? REPEATED_TASTE_COST : 0) +
        (isNamed && sentence.includes(style.name) ? REPEATED_NAME_COST : 0) +
        (plan.lines?.includes(phrasing) ? 0 : GENERAL_PHRASING_COST) +
        listContentWords(sentence).filter((word) => usedWords.has(word)).length +
        MAX_RANDOM_COST * hashToFraction(seedText + sentence);
      return { phrasing, sentence, cost, isRepetitive };
    });
    const best = options.reduce((cheapest, option) =>
      option.cost < cheapest.cost ? option : cheapest,
    );
    if (best.isRepetitive && !plan.isRequired && sentences.length >= MIN_SENTENCE_COUNT) continue;
    if (isOpening) history.openings.add(getOpening(best.sentence));
    history.phrasings.add(best.phrasing);
    sentences.push(best.sentence);
  }
  return sentences.join(' ');
}
