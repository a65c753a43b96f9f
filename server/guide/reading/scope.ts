import { FILLER_WORDS, LINKING_WORDS, PRONOUNS } from '../vocabulary/grammar';
import { isCue } from './cues';
import type { Mention, Token } from './types';
import { createWordSet } from './words';

/** Bounds the search on either side of a cue, which keeps reading linear in the text's length. */
const MAX_SCOPE_LENGTH = 24;
/** How many unknown content words may separate a cue from its object. */
const MAX_GAP = 3;

const fillerWords = createWordSet(FILLER_WORDS);
const pronouns = createWordSet(PRONOUNS);
const functionWords = createWordSet([FILLER_WORDS, LINKING_WORDS, PRONOUNS].join());

/** A token with the mention that cues update. Only terms have one. */
export type Slot = Token & { mention: Mention | undefined };

export function isPronoun(word: string): boolean {
  return pronouns.has(word);
}

export function isFunctionWord(word: string): boolean {
  return functionWords.has(word);
}

export function isAboutBeer({ kind }: Mention): boolean {
  return kind === 'flavor' || kind === 'styles' || kind === 'drink';
}

/** Nobody asks for less of these, so "not bitter and refreshing" negates only the first term. */
export function isPraise(mention: Mention): boolean {
  return (
    mention.kind === 'flavor' &&
    ['refreshing', 'easygoing', 'smooth', 'crisp', 'flavorful', 'lowAlcohol'].includes(
      mention.entry.qualities[0],
    )
  );
}

function getFollowing(slots: readonly Slot[], index: number): Slot[] {
  return slots.slice(index + 1, index + 1 + MAX_SCOPE_LENGTH);
}

export function getPreceding(slots: readonly Slot[], index: number): Slot[] {
  return slots.slice(Math.max(0, index - MAX_SCOPE_LENGTH), index).reverse();
}

/** True for the rest of "no IPAs, sours or stouts", false for that of "not bitter, fruity". */
function continuesList(
  rest: readonly Slot[],
  objects: readonly Mention[],
  isDislike: boolean,
): boolean {
  const items: Mention[] = [];
  let hasOr = false;
  let isOrder = false;
  for (const { text, sense, mention } of rest) {
    if (mention && isAboutBeer(mention) && !isPraise(mention)) items.push(mention);
    else if (isCue(sense, 'or')) hasOr = true;
    else if (
      text === 'just' ||
      !(isCue(sense, 'comma', 'and', 'beer', 'taste', 'neutral') || fillerWords.has(text))
    ) {
      if (isCue(sense, 'acceptance')) return false;
      isOrder = isCue(sense, 'approval') || text === 'instead' || text === 'maybe';
      const hasOwnVerb = /^(is|are|sounds|would) /.test(text);
      if (isOrder && (hasOwnVerb || (!hasOr && items.length === 1))) return false;
      break;
    }
  }
  if (items.length === 0) return false;
  const list = [...objects, ...items];
  const isNounList = list.every((item) => item.kind !== 'flavor' || !item.isAdjective);
  // "No IPAs, stouts" lists two dislikes, while "no IPAs, lager please" places an order.
  const isPluralStyle = items[0]?.kind === 'styles' && /s$/.test(rest[0]?.text ?? '');
  return (
    hasOr ||
    (isDislike && !isOrder && (list.length >= 3 || isCue(rest[1]?.sense, 'beer', 'neutral'))) ||
    (isNounList &&
      (list.length >= 3 || isPluralStyle || list.every(({ kind }) => kind === 'flavor')))
  );
}

export type Scope = { objects: Mention[]; gap: number; namesBeer: boolean };

/** Finds the terms that the cue at `index` governs, reading forward to the end of its clause. */
export function readScope(slots: readonly Slot[], index: number): Scope {
  const following = getFollowing(slots, index);
  const scope: Scope = { objects: [], gap: 0, namesBeer: false };
  const cue = slots[index];
  const isDislike = isCue(cue?.sense, 'dislike', 'exception') || cue?.text === 'no';
  let hasPronoun = false;
  for (const [offset, { text, sense, mention }] of following.entries()) {
    const hasObject = scope.objects.length > 0;
    if (mention) {
      const isInScope = isAboutBeer(mention)
        ? !(hasObject && isPraise(mention))
        : !hasObject && scope.gap === 0;
      // In "not too bitter IPA" the style is what is being ordered.
      const isHeadNoun = mention.kind === 'styles' && isCue(following[offset - 2]?.sense, 'excess');
      if (!isInScope || isHeadNoun) break;
      scope.objects.push(mention);
      if (!isAboutBeer(mention)) break;
    } else if (isCue(sense, 'comma')) {
      if (!hasObject || !continuesList(following.slice(offset + 1), scope.objects, isDislike))
        break;
    } else if (isCue(sense, 'desire', 'with', 'more') || text === 'just') {
      const isExample = text === 'like' || isCue(following[offset - 1]?.sense, 'or');
      // In "never got along with sours" the preposition belongs to the negated verb.
      const isParticle = isCue(sense, 'with') && !hasObject && /nt$|^never$/.test(cue?.text ?? '');
      if (!isExample && !isParticle && (hasObject || hasPronoun || scope.gap > 0)) break;
    } else if (isCue(sense, 'beer')) {
      scope.namesBeer = true;
    } else if (
      sense &&
      !isCue(sense, 'and', 'or', 'taste', 'excess', 'neutral', 'sufficiency', 'disapproval')
    ) {
      break;
    } else if (pronouns.has(text)) {
      hasPronoun = true;
    } else if (!sense && !fillerWords.has(text) && ++scope.gap > MAX_GAP) {
      break;
    }
  }
  return scope;
}

/** Finds the nearest run of terms before `index`, as in "sours and IPAs? Not for me". */
export function findSubjects(slots: readonly Slot[], index: number): Mention[] {
  const subjects: Mention[] = [];
  let boundaryCount = 0;
  let conjunctCount = 0;
  for (const { sense, mention } of getPreceding(slots, index)) {
    if (mention) {
      if (!isAboutBeer(mention)) break;
      subjects.push(mention);
    } else if (subjects.length === 0) {
      if (isCue(sense, 'stop', 'comma') && ++boundaryCount > 1) break;
    } else if (isCue(sense, 'and')) {
      conjunctCount = subjects.length;
    } else if (isCue(sense, 'desire')) {
      // What the person has just asked for is not the subject: "I love stouts and sours suck".
      return boundaryCount > 0 ? [] : subjects.slice(0, conjunctCount || undefined);
    } else if (isCue(sense, 'stop', 'comma', 'reset')) {
      break;
    }
  }
  return subjects;
}

/** Finds the style that a pronoun just before `index` stands for: "I find them too bitter". */
export function findAntecedents(slots: readonly Slot[], index: number): Mention[] {
  const preceding = getPreceding(slots, index);
  const nearby = preceding.slice(0, MAX_GAP + 1);
  const refersBack =
    nearby.some(({ text }) => /^(them|they|theyre)$/.test(text)) &&
    !nearby.some(({ sense }) => isCue(sense, 'negation', 'dislike'));
  const antecedent = preceding.find(({ mention }) => mention?.kind === 'styles')?.mention;
  return refersBack && antecedent ? [antecedent] : [];
}

/** Finds the flavor right after a degree word, as in "less bitter" or "too much roast". */
export function findGradedFlavors(slots: readonly Slot[], index: number): Mention[] {
  const flavors: Mention[] = [];
  for (const { text, sense, mention } of getFollowing(slots, index)) {
    if (mention?.kind === 'flavor' && !(flavors.length > 0 && isPraise(mention)))
      flavors.push(mention);
    else if (!(flavors.length > 0 ? isCue(sense, 'and', 'or') : fillerWords.has(text))) break;
  }
  return flavors;
}
