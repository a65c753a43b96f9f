import { BARRIER_WORDS, COLLECTIVE_WORDS, type Cue, LINKING_WORDS } from '../vocabulary/grammar';
import type { Clause } from './clauses';
import { isCue } from './cues';
import { isNonBeerNoun } from './incidentalWords';
import { isAboutBeer, isFunctionWord, isPraise, isPronoun, readScope, type Slot } from './scope';
import type { Mention } from './types';
import { COLON, COMMA, createWordSet } from './words';

/** The most tokens that may separate a negative word from a term in its clause. */
const MAX_VERDICT_DISTANCE = 10;
/** The most tokens that may separate the two halves of a double negative: "never lets me down". */
const MAX_CANCEL_DISTANCE = 3;
/** A clause with more unknown words than this is about something other than its neighbors. */
const MAX_VERDICT_WORD_COUNT = 1;
const MAX_PRONOUN_VERDICT_WORD_COUNT = 4;

const NEGATIVE_CUES: readonly Cue[] = ['dislike', 'rejection', 'disapproval', 'reversal'];

const barrierWords = createWordSet(BARRIER_WORDS);
const collectiveWords = createWordSet(COLLECTIVE_WORDS);
const linkingWords = createWordSet(LINKING_WORDS);

function listTerms({ slots }: Clause): Mention[] {
  return slots.flatMap(({ mention }) => (mention && isAboutBeer(mention) ? mention : []));
}

function countUnknownWords({ slots }: Clause): number {
  return slots.filter(({ text, sense }) => !sense && !isFunctionWord(text)).length;
}

/** True for a clause that names terms and says nothing about them, such as "sours and IPAs". */
function isBareList(clause: Clause): boolean {
  return (
    listTerms(clause).length > 0 &&
    countUnknownWords(clause) <= MAX_VERDICT_WORD_COUNT &&
    clause.slots.every(({ sense, mention }) =>
      mention
        ? isAboutBeer(mention) && !isPraise(mention)
        : !sense || isCue(sense, 'and', 'or', 'beer', 'taste', 'neutral', 'excess'),
    )
  );
}

function isVerbNegation(slots: readonly Slot[], index: number): boolean {
  return (
    /nt$|^never$/.test(slots[index]?.text ?? '') || linkingWords.has(slots[index - 1]?.text ?? '')
  );
}

/** True when the token at `index` is negative, is not itself negated, and governs no later term. */
function isVerdict(slots: readonly Slot[], index: number): boolean {
  const sense = slots[index]?.sense;
  if (!isCue(sense, 'negation', ...NEGATIVE_CUES)) return false;
  const before = slots.slice(Math.max(0, index - MAX_CANCEL_DISTANCE), index);
  const after = slots.slice(index + 1, index + 1 + MAX_CANCEL_DISTANCE);
  const hasObject = isCue(sense, 'negation', 'dislike') && readScope(slots, index).objects[0];
  if (hasObject || (after[0]?.mention && !isAboutBeer(after[0].mention))) return false;

  const isFinal = after.every((slot) => isFunctionWord(slot.text) || isCue(slot.sense, 'approval'));
  if (isCue(sense, 'negation')) {
    const isCanceled = after.some((slot) => isCue(slot.sense, 'excess', ...NEGATIVE_CUES));
    return !isCanceled && (isFinal || isVerbNegation(slots, index));
  }
  if (isCue(before.findLast((slot) => slot.sense)?.sense, 'negation')) return false;
  return !isCue(sense, 'dislike') || isFinal || isPronoun(after[0]?.text ?? '');
}

/** Returns the terms among `slots`, nearest first, up to the first sign of another subject. */
function collectTargets(slots: readonly Slot[], direction: 'backward' | 'forward'): Mention[] {
  const targets: Mention[] = [];
  let conjunctCount = 0;
  for (const { text, sense, mention } of slots.slice(0, MAX_VERDICT_DISTANCE)) {
    if (mention) {
      if (!isAboutBeer(mention)) break;
      if (!isPraise(mention)) targets.push(mention);
    } else if (isCue(sense, 'and')) {
      conjunctCount = targets.length;
    } else if (isCue(sense, 'desire', 'approval', 'acceptance', 'tolerance')) {
      if (text === 'like' && targets.length === 0) continue;
      // "Love stouts and sours suck" and "sours suck and stouts rule" both spare the stouts.
      const governsTargets = isCue(sense, 'desire', 'tolerance') === (direction === 'backward');
      return governsTargets ? targets.slice(0, conjunctCount || -1) : targets;
    } else if (barrierWords.has(text) && (direction === 'backward' || text !== 'that')) {
      break;
    }
  }
  return targets;
}

function findTargetsInClause({ slots }: Clause, index: number): Mention[] {
  const preceding = slots.slice(0, index).reverse();
  const subjects = collectTargets(
    isCue(slots[index]?.sense, 'reversal') ? preceding.filter(({ mention }) => mention) : preceding,
    'backward',
  );
  return subjects.length > 0 || isCue(slots[index]?.sense, 'negation', 'dislike')
    ? subjects
    : collectTargets(slots.slice(index + 1), 'forward');
}

function isNoun(mention: Mention): boolean {
  return mention.kind !== 'flavor' || !mention.isAdjective;
}

/** Returns the earlier items of a list whose last item is in `clauses[lastIndex]`. */
function findEarlierItems(clauses: readonly Clause[], lastIndex: number, verdict: Clause) {
  const last = clauses[lastIndex];
  if (!last) return [];
  const isCollective = verdict.slots.some(({ text }) => collectiveWords.has(text));
  const isList = isCollective || last.slots.some(({ sense }) => isCue(sense, 'and', 'or'));
  const endsInNoun = listTerms(last).some(isNoun);
  const items: Mention[] = [];
  for (const clause of clauses.slice(0, lastIndex).reverse()) {
    const terms = listTerms(clause);
    const isParallel =
      (endsInNoun || last !== verdict) && terms.every((term) => isNoun(term) === endsInNoun);
    const isJoined = isCollective || clause.terminator === COMMA;
    if (!isBareList(clause) || !isJoined || !(isList || isParallel)) break;
    items.push(...terms);
  }
  return items;
}

/** Returns the list that follows a heading, as in "dealbreakers: sour, smoky". */
function findListedItems(clauses: readonly Clause[], headingIndex: number): Mention[] {
  const items: Mention[] = [];
  for (const clause of clauses.slice(headingIndex + 1)) {
    if (!isBareList(clause)) break;
    items.push(...listTerms(clause));
    if (clause.terminator !== COMMA) break;
  }
  return items;
}

/** Finds what a clause without terms passes judgment on, as in "IPAs? Hard pass". */
function findTargetsNearby(clauses: readonly Clause[], verdict: Clause, index: number): Mention[] {
  const listedItems = verdict.terminator === COLON ? findListedItems(clauses, index) : [];
  const previous = clauses[index - 1];
  if (listedItems.length > 0 || !previous) return listedItems;

  const refersBack = verdict.slots.some(
    ({ text, sense }) => isPronoun(text) || isCue(sense, 'reversal'),
  );
  const hasOpinion = verdict.slots.some(({ sense }) => isCue(sense, ...NEGATIVE_CUES));
  const isAnswer = isBareList(previous);
  let maxWordCount = hasOpinion && isAnswer ? MAX_VERDICT_WORD_COUNT : 0;
  if (refersBack && (hasOpinion || isAnswer)) maxWordCount = MAX_PRONOUN_VERDICT_WORD_COUNT;
  const hasOwnSubject = verdict.slots.some(({ text }) => isNonBeerNoun(text));
  if (hasOwnSubject || countUnknownWords(verdict) > maxWordCount) return [];

  if (isAnswer) return [...listTerms(previous), ...findEarlierItems(clauses, index - 1, verdict)];
  // "My wife loves IPAs but I can't stand them" overrules the wish, and "a stout, ugh" does not.
  const isEllipsis = /nt$/.test(verdict.slots.at(-1)?.text ?? '');
  const overrules =
    isEllipsis ||
    (refersBack &&
      verdict.slots.some(({ sense }) => isCue(sense, 'dislike', 'rejection', 'reversal')));
  const isWish = previous.slots.some(({ sense }) =>
    isCue(sense, 'desire', 'approval', 'acceptance'),
  );
  return isWish && !overrules ? [] : listTerms(previous);
}

function findTargets(clauses: readonly Clause[], clause: Clause, clauseIndex: number): Mention[] {
  const verdictIndexes = [...clause.slots.keys()].filter((index) => isVerdict(clause.slots, index));
  if (verdictIndexes.length === 0) return [];
  if (!clause.slots.some(({ mention }) => mention && !isTimeOfDay(mention)))
    return findTargetsNearby(clauses, clause, clauseIndex);

  const targets = verdictIndexes.flatMap((index) => findTargetsInClause(clause, index));
  const opener = clause.slots.find(({ sense }) => !isCue(sense, 'and', 'or'))?.mention;
  return opener && targets.includes(opener)
    ? [...targets, ...findEarlierItems(clauses, clauseIndex, clause)]
    : targets;
}

function isTimeOfDay(mention: Mention): boolean {
  return mention.kind === 'occasion' && mention.entry.prominence === 1;
}

/**
 * Returns the terms that a negative word applies to from outside its scope: "sours don't suit me",
 * "IPAs taste like soap", "bitter, sour, smoky: all no".
 */
export function findRejectedTerms(clauses: readonly Clause[]): Mention[] {
  return clauses.flatMap((clause, index) => findTargets(clauses, clause, index));
}
