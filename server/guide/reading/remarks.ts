import stem from 'wink-porter2-stemmer';

import type { QualityId } from '../taste/qualities';
import { BARRIER_WORDS } from '../vocabulary/grammar';
import {
  COMPLAINT_OPENINGS,
  ENDORSING_PHRASES,
  FOLLOW_UP_PHRASES,
  NEGATIVE_WORDS,
  ORDER_WORDS,
  PERSONAL_OBJECTS,
  POSITIVE_WORDS,
  PREDICATE_VERBS,
  PREFERENCE_PHRASES,
} from '../vocabulary/sentiment';
import type { TermList } from '../vocabulary/types';
import type { Clause } from './clauses';
import { isCue } from './cues';
import { isNonBeerNoun } from './incidentalWords';
import { isAboutBeer, isFunctionWord, isPraise, type Slot } from './scope';
import type { Mention } from './types';
import { createPhrasePattern, createWordSet } from './words';

/** The most tokens on either side of a term that can be a remark about it. */
const MAX_REMARK_LENGTH = 8;

/** Pouring one of these for someone who dislikes it is worse than missing a wish for it. */
const POLARIZING_QUALITY_IDS: readonly QualityId[] = [
  'bitter',
  'hoppy',
  'pine',
  'tart',
  'smoke',
  'roasty',
  'coffee',
  'dark',
  'strong',
  'heavy',
  'sweet',
  'funk',
  'banana',
  'clove',
  'fizzy',
];

function createStemSet(terms: TermList): Set<string> {
  return new Set([...createWordSet(terms)].map((word) => stem(word)));
}

const negativeStems = createStemSet(NEGATIVE_WORDS);
const positiveStems = createStemSet(POSITIVE_WORDS);
const predicateVerbs = createWordSet(PREDICATE_VERBS);
const personalObjects = createWordSet(PERSONAL_OBJECTS);
const orderWords = createWordSet(ORDER_WORDS);
const barrierWords = createWordSet(BARRIER_WORDS);
const ENDORSEMENT = createPhrasePattern(ENDORSING_PHRASES);
const FOLLOW_UP = createPhrasePattern(FOLLOW_UP_PHRASES);
const COMPLAINT_OPENING = createPhrasePattern(COMPLAINT_OPENINGS);
const PREFERENCE = createPhrasePattern(PREFERENCE_PHRASES);
const PAST_VERDICT = /^(it|they) ((was|were) like|tasted|smelled|felt|made|gave|left)\b/;

function isPolarizingWish({ mention }: Slot): boolean {
  if (mention?.stance !== 'wanted') return false;
  if (mention.kind === 'styles') return mention.role !== 'origin';
  return mention.kind === 'flavor' && POLARIZING_QUALITY_IDS.includes(mention.entry.qualities[0]);
}

function listWords(slots: readonly Slot[]): string[] {
  return slots.flatMap(({ text }) => text.split(' '));
}

function joinWords(slots: readonly Slot[]): string {
  return listWords(slots).join(' ');
}

/** Cuts `slots` at the first sign of another subject, as in "a stout for a miserable night". */
function takeRemark(slots: readonly Slot[]): Slot[] {
  const nearby = slots.slice(0, MAX_REMARK_LENGTH);
  const endIndex = nearby.findIndex(
    ({ text, sense }) =>
      barrierWords.has(text) || (isCue(sense, 'pairing') && !predicateVerbs.has(text)),
  );
  return endIndex < 0 ? nearby : nearby.slice(0, endIndex);
}

function isPositive(slot: Slot): boolean {
  const { text, sense, mention } = slot;
  if (isCue(sense, 'approval', 'acceptance') || text === 'go to') return true;
  if (mention && isPraise(mention)) return true;
  return listWords([slot]).some((word) => positiveStems.has(stem(word)));
}

function isNegative({ text, sense }: Slot): boolean {
  if (sense?.kind === 'flavor') return sense.initialStance === 'avoided';
  return sense ? text === 'gone off' : negativeStems.has(stem(text));
}

function isRequestCue({ text, sense }: Slot): boolean {
  return (
    isCue(sense, 'desire', 'tolerance') ||
    text === 'more' ||
    (isCue(sense, 'reset') && text.includes(' '))
  );
}

function startsRequest(slot: Slot): boolean {
  return slot.text === 'so' || (slot.text !== 'like' && isRequestCue(slot));
}

function continuesSubject({ text, sense, mention }: Slot): boolean {
  if (predicateVerbs.has(text.split(' ')[0] ?? '')) return false;
  if (mention) return isAboutBeer(mention) && mention.stance === 'wanted';
  return (
    isCue(sense, 'beer', 'taste', 'neutral', 'and', 'or') || /^(ones|things|just|all)$/.test(text)
  );
}

/** True for "feel like homework" and "knock me out", false for "to warm me up". */
function isPredicate(slots: readonly Slot[]): boolean {
  const [verb = '', ...rest] = listWords(slots);
  if (predicateVerbs.has(verb)) return rest.length > 0;
  return (
    !slots[0]?.sense &&
    !isFunctionWord(verb) &&
    rest.length > 1 &&
    rest.slice(0, 3).some((word) => personalObjects.has(word))
  );
}

function isNoun({ mention }: Slot): boolean {
  return mention?.kind !== 'flavor' || !mention.isAdjective;
}

/** True for "wouldn't thank you for an IPA". `before` has the nearest token first. */
function followsNegatedVerb(before: readonly Slot[]): boolean {
  const cue = before.find(
    ({ text, sense }) =>
      text !== 'for' && (sense ?? barrierWords.has(text)) && !isCue(sense, 'neutral'),
  );
  return /^(wouldnt|wont|never|zero)$/.test(cue?.text ?? '');
}

function isCriticized(slots: readonly Slot[], index: number): boolean {
  const mention = slots[index]?.mention;
  const before = slots.slice(Math.max(0, index - MAX_REMARK_LENGTH), index).reverse();
  if (before.some(isRequestCue)) return false;

  const rest = slots.slice(index, index + 2 * MAX_REMARK_LENGTH);
  const predicateIndex = rest.findIndex((slot) => !continuesSubject(slot));
  const predicate = predicateIndex < 0 ? [] : takeRemark(rest.slice(predicateIndex));
  const opening = takeRemark(before);
  const remark = [...opening, ...predicate];
  if (remark.some(isPositive)) return false;
  if (predicate.length === 0 && followsNegatedVerb(before)) return true;
  // A negation that governs the term has already been applied, so any other governs the remark.
  if (remark.some(({ sense }) => isCue(sense, 'negation'))) return false;
  if (predicate[0]?.text !== 'to' && predicate.some(isNegative)) return true;
  // "Destroy me with hops" is an order, and "exhausting day so a stout" is about the day.
  const hasOtherObject = opening.some(({ text }) => /^(me|so)$/.test(text) || isNonBeerNoun(text));
  if (opening.some(isNegative) && !hasOtherObject) return true;
  if (COMPLAINT_OPENING.test(joinWords(opening.toReversed()))) return mention?.kind === 'flavor';

  if (ENDORSEMENT.test(joinWords(predicate))) return false;
  // People name a particular beer because they like it far more often than not.
  if (mention?.kind === 'styles' && mention.role === 'beer') return false;
  // "Dark and roasty, tastes like coffee" describes a wish, with or without its comma.
  const isDescription =
    isCue(predicate[0]?.sense, 'taste') && !rest.slice(0, predicateIndex).some(isNoun);
  const isOrder = listWords(before).some((word) => orderWords.has(word));
  return isPredicate(predicate) && !isDescription && !isOrder;
}

/** True for "sour is where I tap out" before "malty is more my speed". */
function isOverruledByPreference({ slots }: Clause, next: Clause | undefined): boolean {
  return (
    next !== undefined &&
    PREFERENCE.test(joinWords(next.slots)) &&
    next.slots.some(({ mention }) => mention?.stance === 'wanted' && isAboutBeer(mention)) &&
    slots.some(({ text, sense }) => !sense && !isFunctionWord(text)) &&
    !slots.some((slot) => isRequestCue(slot) || isPositive(slot))
  );
}

/** Reads "tried a sour once, it was like vinegar" as "sour was like vinegar". */
function resolvePronoun({ slots }: Clause, previous: Clause | undefined): Slot[] {
  const antecedent = previous?.slots.findLast(({ mention }) => mention);
  const isWish = previous?.slots.some((slot) => isRequestCue(slot) || isPositive(slot));
  return antecedent && !isWish && PAST_VERDICT.test(joinWords(slots))
    ? [antecedent, ...slots.slice(1)]
    : slots;
}

/**
 * Returns the polarizing terms that a clause remarks on without asking for them or praising them.
 * The remark need not be understood: "dark beer feels like homework" is no order for one.
 */
export function findCriticizedTerms(clauses: readonly Clause[]): Mention[] {
  const followUpIndex = clauses.findLastIndex(({ slots }) => FOLLOW_UP.test(joinWords(slots)));
  return clauses.flatMap((clause, clauseIndex) => {
    if (clauseIndex <= followUpIndex) return [];
    const slots = resolvePronoun(clause, clauses[clauseIndex - 1]);
    const isOverruled = isOverruledByPreference(clause, clauses[clauseIndex + 1]);
    const index = slots.findIndex(
      (slot, slotIndex) =>
        isPolarizingWish(slot) && (isOverruled || isCriticized(slots, slotIndex)),
    );
    if (index < 0) return [];
    // The terms inside the remark are no wishes either: "IPAs are like chewing a pine tree".
    const remark = takeRemark(slots.slice(index));
    const requestIndex = remark.findIndex(startsRequest);
    return remark
      .slice(0, requestIndex < 0 ? undefined : requestIndex)
      .flatMap(({ mention }) => (mention && isAboutBeer(mention) ? mention : []));
  });
}
